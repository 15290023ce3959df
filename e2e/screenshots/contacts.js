import { createOrganization, test } from '../support';

const EXTRACT_URL_PATTERN = /\/cards\/extract/;
const UNREAD_CARD = {
  name: '',
  company: '',
  title: '',
  phone: '',
  email: '',
  raw: 'ZT\n+964 770 000 0118',
};

test('a contact', async ({ openApp, saveScreenshot }) => {
  const app = await openApp({ role: 'admin' });
  const { page, t, api } = app;
  await app.openTab('contacts');
  await page.getByTestId('contact-row').first().waitFor();
  await saveScreenshot(app, 'list');

  const { items } = await api.get('/contacts?limit=100');
  const [contact] = items.toSorted(
    (first, second) => second.aiFields.length - first.aiFields.length,
  );
  const duplicate = await api.post('/contacts', { name: contact.name, phone: contact.phone });
  await page.getByRole('searchbox', { name: t('contacts:searchPlaceholder') }).fill(contact.name);
  await page
    .getByTestId('contact-row')
    .filter({ hasText: contact.name })
    .filter({ hasText: t('contacts:fromChat') })
    .tap();
  await app.getButton(t('contacts:merge.action')).first().waitFor();
  await saveScreenshot(app, 'detail');

  const sheets = {
    merge: t('contacts:merge.action'),
    'new-conversation': t('contacts:start.title'),
    erase: t('contacts:erase.action'),
  };
  for (const [name, label] of Object.entries(sheets)) {
    await app.getButton(label).first().tap();
    await saveScreenshot(app, name);
    await page.keyboard.press('Escape');
  }
  await api.delete(`/contacts/${duplicate.id}`);

  await app.getButton(t('actions.edit')).tap();
  await app.getField(t('contacts:fields.phone')).fill('0750');
  await app.getButton(t('actions.save')).tap();
  await app.getText(t('errors:invalid_phone')).waitFor();
  await saveScreenshot(app, 'form-error');
});

test('the list without contacts to show', async ({ openApp, saveScreenshot }) => {
  const app = await openApp();
  const { page, t } = app;
  const heldRoute = new Promise((resolve) => page.route(/\/contacts$/, resolve, { times: 1 }));
  await app.openTab('contacts');
  await saveScreenshot(app, 'loading');

  await (await heldRoute).abort();
  await app.getText(t('loadFailed')).waitFor();
  await saveScreenshot(app, 'error');

  await app.getButton(t('actions.retry')).tap();
  await page.getByTestId('contact-row').first().waitFor();
  await page.context().setOffline(true);
  await page.getByRole('searchbox', { name: t('contacts:searchPlaceholder') }).fill('xyzzy');
  await app.getText(t('search.emptyTitle')).waitFor();
  await saveScreenshot(app, 'offline-no-results');
});

test('adding contacts', async ({ openApp, saveScreenshot }) => {
  const app = await openApp({ email: await createOrganization() });
  const { page, t } = app;
  await app.openTab('contacts');
  await app.getText(t('contacts:empty.title')).waitFor();
  await saveScreenshot(app, 'empty');

  await app.getButton(t('actions.add')).tap();
  await saveScreenshot(app, 'add');

  const fileChooser = page.waitForEvent('filechooser');
  await app.getText(t('contacts:import.action')).tap();
  const buffer = Buffer.from('Name;Phone\nOmar;0750 000 0151\nElif;12\nOmar;0750 000 0151\n');
  await (await fileChooser).setFiles({ name: 'contacts.csv', mimeType: 'text/csv', buffer });
  await app.getText(t('contacts:import.title')).waitFor();
  await saveScreenshot(app, 'import-result');
  await app.getButton(t('actions.done')).tap();

  await app.getButton(t('actions.add')).tap();
  await app.getButton(t('contacts:scan.title')).tap();
  await saveScreenshot(app, 'scan');

  await app.getButton(t('contacts:scan.takePhoto')).tap();
  await app.getText(t('contacts:scan.review')).waitFor({ timeout: 90_000 });
  await saveScreenshot(app, 'scan-result');

  const heldRoute = new Promise((resolve) => page.route(EXTRACT_URL_PATTERN, resolve));
  await app.getButton(t('contacts:scan.again')).tap();
  await app.getButton(t('contacts:scan.takePhoto')).tap();
  const route = await heldRoute;
  await saveScreenshot(app, 'scan-progress');

  await route.fulfill({ json: UNREAD_CARD });
  await app.getText(t('contacts:scan.nothingFound')).waitFor();
  await saveScreenshot(app, 'scan-nothing-found');

  await page.evaluate(() => localStorage.setItem('dev:camera-permission', 'denied'));
  await app.getButton(t('contacts:scan.again')).tap();
  await saveScreenshot(app, 'scan-denied');
});
