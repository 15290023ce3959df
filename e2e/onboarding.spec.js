import { createOrganization, createPlatformAccount, expect, listMail, test } from './support';
import { requestCode, waitForCode } from './support/signIn';

const TEAMMATE_EMAIL = 'nino.onboarding@zagros.example';

async function connectBot(app, botToken) {
  await app.tapRow('Add your first channel');
  await app.getText('Telegram').tap();
  await app.getField('Bot token').fill(botToken);
  await app.getButton('Connect').tap();
  await app.getText('Connected').waitFor();
  await app.getButton('Back').tap();
}

async function addStarterAnswer(app) {
  await app.tapRow('Teach the AI your answers');
  await app.tapRow('Delivery');
  await app.getField('Answer').fill('We deliver within two days.');
  await app.getButton('Save').tap();
  await app.getText('Added').waitFor();
  await app.getButton('Back').tap();
}

async function inviteTeammate(app) {
  await app.tapRow('Invite your team');
  await app.getField('Work e-mail').fill(TEAMMATE_EMAIL);
  await app.getButton('Send invitation').tap();
}

test('a new admin signs in with the mailed code and completes the setup checklist', async ({
  openApp,
}) => {
  const email = await createOrganization();
  const { botToken } = await createPlatformAccount('telegram', 'onboarding_bot');
  const app = await openApp({ isSignedIn: false });

  await requestCode(app, email);
  await app.getField('Sign-in code').fill(await waitForCode(email));
  await expect(app.getText('0 of 3')).toBeVisible();

  await connectBot(app, botToken);
  await expect(app.getText('1 of 3')).toBeVisible();

  await addStarterAnswer(app);
  await expect(app.getText('2 of 3')).toBeVisible();

  await inviteTeammate(app);
  await expect(app.getText('When a customer writes, the chat appears here.')).toBeVisible();
  await expect(app.getText('Set up Karwan')).toBeHidden();
  await expect.poll(() => listMail(TEAMMATE_EMAIL)).toHaveLength(1);
});
