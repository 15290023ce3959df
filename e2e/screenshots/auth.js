import { createOrganization, test } from '../support';

test('sign-in', async ({ openApp, saveScreenshot }) => {
  const app = await openApp({ isSignedIn: false });
  const { t } = app;
  const emailField = app.getField(t('auth:emailLabel'));
  await emailField.waitFor();
  await saveScreenshot(app, 'sign-in');

  await emailField.fill(`dara.${app.locale}@zagros.example`);
  await app.getButton(t('auth:sendCode')).tap();
  await app.page.getByRole('alert').waitFor();
  await saveScreenshot(app, 'unknown-address');

  await emailField.fill(await createOrganization());
  await app.getButton(t('auth:sendCode')).tap();
  await app.getField(t('auth:code.label')).fill('482');
  await saveScreenshot(app, 'code');

  await app.getField(t('auth:code.label')).fill('482000');
  await app.getText(t('errors:code_invalid')).waitFor();
  await saveScreenshot(app, 'wrong-code');
});
