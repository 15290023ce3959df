import {
  createCustomer,
  createOrganization,
  createPlatformAccount,
  createSession,
  expect,
  listMail,
  test,
} from './support';

const AWAY_MESSAGE = 'We are closed now and open at nine.';

async function openSetting(app, name) {
  await app.openTab('settings');
  await app.getText(name).tap();
}

test('an admin connects a Telegram bot after a mistyped token', async ({ openApp }) => {
  const { botToken } = await createPlatformAccount('telegram', 'erbil_shop_bot');
  const app = await openApp({ email: await createOrganization() });
  await openSetting(app, 'Channels');
  await app.getText('Connect a channel').tap();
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

test.describe('at night', () => {
  let api;
  let originalSettings;

  test.beforeEach(async () => {
    ({ api } = await createSession());
    const { workingHours, awayMessages } = await api.get('/organization');
    originalSettings = { workingHours, awayMessages };
    // The shop opens only three days from now, so it is closed in every time zone.
    const weekday = (new Date().getUTCDay() + 3) % 7;
    await api.patch('/organization', {
      workingHours: [{ weekday, opensAt: '09:00', closesAt: '18:00' }],
      awayMessages: { en: AWAY_MESSAGE },
    });
  });

  test.afterEach(() => api.patch('/organization', originalSettings));

  test('an unknown question gets one away message and waits under Needs reply with its draft', async ({
    openApp,
  }) => {
    const customer = createCustomer({ name: 'Shilan Night' });
    const countAwayMessages = async () =>
      (await customer.listMessages()).filter(({ text }) => text === AWAY_MESSAGE).length;
    await customer.sendMessage('Can you tune my piano?');
    await expect.poll(countAwayMessages).toBe(1);
    await customer.sendMessage('It is a very old piano');
    await customer.waitForConversation('a very old piano');

    const app = await openApp();
    await app.page.getByRole('button', { name: 'Needs reply' }).tap();
    await app.page.getByRole('searchbox').fill(customer.name);
    await expect(app.getRow(customer.name)).toContainText('Awaiting approval');
    await app.getRow(customer.name).tap();

    await expect(app.getButton('Approve')).toBeVisible();
    await expect(app.page.getByText(AWAY_MESSAGE)).toHaveCount(1);
    expect(await countAwayMessages()).toBe(1);
  });
});
