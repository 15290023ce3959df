import { createOrganization, test } from '../support';

function scrollToCard(app, card) {
  return app.getText(app.t(`reports:${card}.title`)).evaluate((title) => title.scrollIntoView());
}

test('a report and its AI activity', async ({ openApp, saveScreenshot }) => {
  const app = await openApp({ role: 'manager' });
  const { t } = app;
  await app.openTab('reports');
  await app.page.getByRole('slider').tap();
  await saveScreenshot(app, 'overview');

  for (const card of ['messages', 'funnel', 'campaigns']) {
    await scrollToCard(app, card);
    await saveScreenshot(app, card);
  }

  await app.getButton(t('reports:range.title')).tap();
  await saveScreenshot(app, 'range');
  await app.getButton(t('reports:range.apply')).tap();

  await app.getText(t('reports:ai.title')).tap();
  const row = app.getText(new RegExp(t('reports:ai.savedToCrm'))).first();
  await row.waitFor();
  await saveScreenshot(app, 'ai-conversations');

  await row.tap();
  await app.getText(t('reports:activity.open')).waitFor();
  await saveScreenshot(app, 'ai-activity');
});

test('a new organization', async ({ openApp, saveScreenshot }) => {
  const app = await openApp({ email: await createOrganization() });
  await app.openTab('reports');
  await app.getText(app.t('reports:revenue.empty')).waitFor();
  await saveScreenshot(app, 'empty');
});
