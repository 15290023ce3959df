import { CHANNEL_TYPES } from '../../src/screens/settings/channelCredentials';
import { createOrganization, test } from '../support';

/** The app on its Settings tab, with shorthands that take translation keys. */
async function openSettings({ openApp, saveScreenshot }, options = { role: 'admin' }) {
  const app = await openApp(options);
  await app.openTab('settings');
  const tapButton = (key) => app.getButton(app.t(key)).last().tap();
  return {
    ...app,
    tapButton,
    tapText: (key) => app.getText(app.t(key)).last().tap(),
    goBack: () => tapButton('actions.back'),
    closeSheet: () => app.getButton(app.t('actions.close')).tap({ position: { x: 20, y: 20 } }),
    captureScreen: (name) => saveScreenshot(app, name),
  };
}

test('an agent’s settings', async ({ openApp, saveScreenshot }) => {
  const app = await openSettings({ openApp, saveScreenshot }, { pushPermission: 'denied' });
  await app.getText(app.t('settings:telegram.title')).waitFor();
  await app.captureScreen('agent');

  await app.tapText('settings:telegram.title');
  await app.captureScreen('telegram-alerts');
  await app.closeSheet();

  await app.tapText('settings:signOut.action');
  await app.captureScreen('sign-out');
  await app.closeSheet();

  await app.getText(app.user.email).tap();
  await app.captureScreen('profile');
});

test('the organization', async ({ openApp, saveScreenshot }) => {
  const app = await openSettings({ openApp, saveScreenshot });
  await app.getText(app.t('settings:ai.threshold')).waitFor();
  await app.captureScreen('admin');
  await app.getText(app.t('settings:signOut.action')).scrollIntoViewIfNeeded();
  await app.captureScreen('admin-end');

  await app.tapText('settings:organization.details');
  await app.getButton(app.t('settings:organization.country')).waitFor();
  await app.captureScreen('organization');
  await app.goBack();

  await app.tapText('settings:followUps.title');
  await app.captureScreen('follow-ups');
});

test('saved replies', async ({ openApp, saveScreenshot }) => {
  const app = await openSettings(
    { openApp, saveScreenshot },
    { email: await createOrganization() },
  );
  await app.tapText('settings:savedReplies.title');
  await app.captureScreen('saved-replies-empty');

  await app.api.post('/saved-replies', { title: 'سڵاو', text: 'سڵاو {name}، چۆن یارمەتیت بدەین؟' });
  await app.getText('سڵاو').waitFor();
  await app.tapButton('settings:savedReplies.add');
  await app.getField(app.t('settings:savedReplies.titleField')).fill('Catalogue');
  await app
    .getField(app.t('settings:savedReplies.text'))
    .fill('Hello {name}, here are our prices.');
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tapButton('settings:savedReplies.addDocument');
  const file = { name: 'prices.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4') };
  await (await fileChooser).setFiles(file);
  await app.getText(file.name).waitFor();
  await app.captureScreen('saved-reply-form');

  await app.tapButton('actions.save');
  await app.getText('Catalogue').waitFor();
  await app.captureScreen('saved-replies');
});

test('users', async ({ openApp, saveScreenshot }) => {
  const app = await openSettings({ openApp, saveScreenshot });
  await app.tapText('settings:users.title');
  await app.captureScreen('users');

  await app.tapText('roles.manager');
  await app.captureScreen('user-menu');
  await app.closeSheet();

  await app.tapButton('settings:users.invite');
  await app.captureScreen('invite');
});

test('working hours', async ({ openApp, saveScreenshot }) => {
  const app = await openSettings(
    { openApp, saveScreenshot },
    { email: await createOrganization() },
  );
  await app.tapText('settings:hours.title');
  await app.captureScreen('hours-always-open');

  await app.page.getByRole('switch', { name: app.t('settings:hours.alwaysOpen') }).tap();
  await app.page.locator('[aria-expanded]').first().tap();
  await app.tapButton('settings:hours.addRange');
  await app.captureScreen('hours');
});

test('connected channels', async ({ openApp, saveScreenshot }) => {
  const app = await openSettings({ openApp, saveScreenshot });
  const list = await app.api.get('/channels');
  Object.assign(list.items[1], { status: 'error', lastError: 'credentials_expired' });
  Object.assign(list.items[3], { status: 'disconnected' });
  await app.page.route('**/channels', (route) => route.fulfill({ json: list }));
  await app.tapText('channels:title');
  await app.getText(app.t('channels:statuses.error')).waitFor();
  await app.captureScreen('channels');

  await app.page.getByRole('img', { name: app.t('channelTypes.whatsapp_cloud') }).tap();
  await app.captureScreen('channel-menu');

  await app.tapText('channels:webhook.title');
  await app.captureScreen('channel-webhook');
});

test('connecting a channel', async ({ openApp, saveScreenshot }) => {
  const app = await openSettings(
    { openApp, saveScreenshot },
    { email: await createOrganization() },
  );
  await app.tapText('channels:title');
  await app.captureScreen('channels-empty');

  for (const type of CHANNEL_TYPES) {
    await app.tapText(`channelTypes.${type}`);
    await app.captureScreen(`connect-${type}`);
    await app.goBack();
  }

  await app.tapText('channelTypes.whatsapp_qr');
  await app.tapButton('channels:pairing.title');
  await app.page.getByRole('img', { name: app.t('channels:pairing.qrCode') }).waitFor();
  await app.captureScreen('pairing-qr');

  await app.tapButton('channels:pairing.typedCode');
  await app.getField(app.t('channels:pairing.phone')).fill('0750 123 4567');
  await app.tapButton('channels:pairing.getCode');
  await app
    .getButton(app.t('channels:copy', { name: app.t('channels:pairing.typedCode') }))
    .waitFor();
  await app.captureScreen('pairing-code');

  await app.goBack();
  await app.captureScreen('channel-unlinked');
});
