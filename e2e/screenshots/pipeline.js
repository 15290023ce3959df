import { createOrganization, test } from '../support';
import { liftDeal } from '../support/board';

test('the board and a deal', async ({ openApp, saveScreenshot }) => {
  const app = await openApp({ role: 'manager' });
  const { page, t, api } = app;
  const [firstStage] = (await api.get('/stages')).items;
  const [deal] = (await api.get(`/deals?outcome=open&stageId=${firstStage.id}`)).items;
  const card = page.getByTestId('deal-card').first();
  await app.openTab('pipeline');
  await card.waitFor();
  await saveScreenshot(app, 'board');

  const drag = await liftDeal(app, deal.title);
  await drag.moveToEndEdge(70);
  await saveScreenshot(app, 'drag');
  await drag.moveToEndEdge(180);
  await drag.dropDeal();

  await card.tap();
  await app.getText(t('pipeline:detail.history')).waitFor();
  await saveScreenshot(app, 'deal');

  await app.getButton(t('pipeline:fields.stage')).tap();
  await saveScreenshot(app, 'stage-picker');
  await page.keyboard.press('Escape');

  await app.getButton(t('pipeline:outcomes.won')).tap();
  await saveScreenshot(app, 'confirm-won');
  await app.getButton(t('actions.cancel')).tap();
  await app.getButton(t('actions.back')).tap();

  await app.getButton(t('pipeline:outcomes.won')).tap();
  await saveScreenshot(app, 'won-deals');

  await app.getButton(t('pipeline:newDeal')).tap();
  await app.getButton(t('actions.save')).tap();
  await saveScreenshot(app, 'form-errors');

  await app.getButton(t('contacts:detail.title')).tap();
  await page.getByTestId('contact-row').first().waitFor();
  await saveScreenshot(app, 'contact-picker');
});

test('an empty pipeline and its stages', async ({ openApp, saveScreenshot }) => {
  const app = await openApp({ email: await createOrganization() });
  const { page, t } = app;
  await app.openTab('pipeline');
  await app.getButton(t('pipeline:addDeal')).waitFor();
  await saveScreenshot(app, 'empty');

  await app.getButton(t('actions.more')).tap();
  await app.getButton(t('pipeline:stages.title')).tap();
  await saveScreenshot(app, 'stages');

  await page.getByTestId('stage-row').getByText(t('stages.proposal')).tap();
  await saveScreenshot(app, 'edit-stage');

  await app.getButton(t('pipeline:stages.remove')).tap();
  await saveScreenshot(app, 'remove-stage');
});
