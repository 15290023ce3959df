import { createOrganization, test } from '../support';

const LIST_URL_PATTERN = /\/conversations\?/;

test('conversations', async ({ openApp, saveScreenshot }) => {
  const app = await openApp({ role: 'manager' });
  const { page, t } = app;
  await app.getRow().first().waitFor();
  await saveScreenshot(app, 'list');

  const { items } = await app.api.get('/conversations?filter=unassigned');
  await app.swipeRow(items[0].contactName);
  await saveScreenshot(app, 'swipe-actions');

  await app.getButton(t('inbox:actions.delete')).tap();
  await saveScreenshot(app, 'delete');
  await app.getButton(t('actions.cancel')).tap();

  await app.swipeRow(items[0].contactName);
  await app.getButton(t('inbox:actions.assign')).tap();
  await app.getToast().waitFor();
  await saveScreenshot(app, 'assigned');
  await app.api.post(`/conversations/${items[0].id}/assign`, { assigneeId: null });
  await app.getToast().waitFor({ state: 'hidden' });

  await page.getByRole('button', { name: t('inbox:filters.needs_reply') }).tap();
  await app.getRow().first().waitFor();
  await saveScreenshot(app, 'needs-reply');

  await page.context().setOffline(true);
  await saveScreenshot(app, 'offline');

  await page.getByRole('searchbox').fill('xyzzy');
  await app.getText(t('search.emptyTitle')).waitFor();
  await saveScreenshot(app, 'no-results');
});

test('a new organization', async ({ openApp, saveScreenshot }) => {
  const app = await openApp({ email: await createOrganization() });
  const { t } = app;
  await app.getText(t('inbox:setup.title')).waitFor();
  await saveScreenshot(app, 'setup');

  await app.getButton(t('inbox:setup.dismiss')).tap();
  await saveScreenshot(app, 'empty');
});

test('a list that is empty, slow or failing', async ({ openApp, saveScreenshot }) => {
  const app = await openApp();
  const { page, t } = app;
  const selectFilter = (filter) =>
    page
      .getByRole('button', { name: t(`inbox:filters.${filter}`) })
      .first()
      .tap();
  await app.getRow().first().waitFor();

  const emptyList = { json: { items: [], nextCursor: null } };
  await page.route(LIST_URL_PATTERN, (route) => route.fulfill(emptyList), { times: 1 });
  await selectFilter('mine');
  await app.getButton(t('inbox:showAll')).waitFor();
  await saveScreenshot(app, 'empty-filter');

  const heldRoute = new Promise((resolve) => page.route(LIST_URL_PATTERN, resolve));
  await selectFilter('unassigned');
  await saveScreenshot(app, 'loading');

  await (await heldRoute).abort();
  await app.getButton(t('actions.retry')).waitFor();
  await saveScreenshot(app, 'error');
});
