import { expect, test } from './support';

async function isInboxTabOnRight({ page }, name) {
  const { x } = await page.getByRole('tab', { name, exact: true }).boundingBox();
  return x > page.viewportSize().width / 2;
}

test('switching to Arabic mirrors the tabs, and the inbox still loads', async ({ openApp }) => {
  const app = await openApp();
  expect(await isInboxTabOnRight(app, 'Inbox')).toBe(false);
  await app.openTab('settings');
  await app.page.getByRole('button', { name: 'Language' }).tap();

  await Promise.all([app.page.waitForEvent('load'), app.getButton('العربية').tap()]);

  await expect(app.getRow().first()).toBeVisible();
  expect(await isInboxTabOnRight(app, 'الوارد')).toBe(true);
  await expect.poll(async () => (await app.api.get('/me')).locale).toBe('ar');
});
