import { createOrganization, createPlatformAccount, expect, listMail, test } from './support';

async function openSetting(app, name) {
  await app.openTab('settings');
  await app.getText(name).tap();
}

test('an admin connects a Telegram bot after a mistyped token', async ({ openApp }) => {
  const { botToken } = await createPlatformAccount('telegram', 'erbil_shop_bot');
  const app = await openApp({ email: await createOrganization() });
  await openSetting(app, 'Channels');
  await app.getText('Telegram').tap();

  await app.getField('Bot token').fill(`${botToken}x`);
  await app.getButton('Connect').tap();
  await expect(app.getText(app.t('errors:credentials_invalid'))).toBeVisible();
  await app.getField('Bot token').fill(botToken);
  await app.getButton('Connect').tap();

  await expect(app.getText('Connected')).toBeVisible();
  expect((await app.api.get('/channels')).items).toMatchObject([
    { type: 'telegram', autoSend: true },
  ]);
});

test('an invited manager gets a mail and signs in with that role', async ({ openApp }) => {
  const email = 'elif.invited@zagros.example';
  const app = await openApp({ email: await createOrganization() });
  await openSetting(app, 'Users and roles');
  await app.getText('Invite a teammate').tap();

  await app.getField('Work e-mail').fill(email);
  await app.getButton('Role').tap();
  await app.getText('Manager').tap();
  await app.getButton('Send invitation').tap();

  await expect(app.getText('Invited')).toBeVisible();
  expect(await listMail(email)).toHaveLength(1);
  const inviteeApp = await openApp({ email });
  await inviteeApp.openTab('settings');
  await expect(inviteeApp.getText('Manager')).toBeVisible();
});
