import { createCustomer, createOrganization, test, waitForValue } from '../support';
import { openKnowledge, tryQuestion } from '../support/knowledge';

const goBack = (app) => app.getButton(app.t('actions.back')).tap();

async function teachExample({ api, locale }, entry) {
  const customer = createCustomer({ name: `Hana Soran ${locale}` });
  await customer.sendMessage('Could a driver bring everything to Soran?');
  const draftId = await waitForValue(
    async () => (await customer.waitForConversation()).pendingDraftId,
  );
  await api.post(`/drafts/${draftId}/choose-answer`, { entryId: entry.id });
  await waitForValue(async () => (await api.get(`/knowledge/${entry.id}`)).learnedExampleCount);
}

test('entries and tools', async ({ openApp, saveScreenshot }) => {
  const app = await openApp({ role: 'manager' });
  const { t } = app;
  const [entry] = (await app.api.get('/knowledge')).items;
  if (entry.learnedExampleCount === 0) {
    await teachExample(app, entry);
  }
  await openKnowledge(app);
  await saveScreenshot(app, 'list');

  await app.tapRow(entry.title);
  await app.getField(t('knowledge:entry.title')).waitFor();
  await saveScreenshot(app, 'entry');
  await app.tapRow(t('knowledge:learned.title'));
  await app.getText(t('knowledge:learned.hint')).waitFor();
  await saveScreenshot(app, 'learned');
  await goBack(app);
  await goBack(app);

  await app.tapRow(t('knowledge:try.title'));
  await tryQuestion(app, t('knowledge:questionPlaceholder'));
  await app.getText(t('knowledge:try.writeNew')).waitFor();
  await saveScreenshot(app, 'try');
  await goBack(app);

  for (const tool of ['unanswered', 'starters', 'ads']) {
    await app.tapRow(t(`knowledge:${tool}.title`));
    await app.page.getByLabel(t('loading')).waitFor({ state: 'hidden' });
    await saveScreenshot(app, tool);
    await goBack(app);
  }

  await app.tapRow(t('knowledge:import.title'));
  await saveScreenshot(app, 'import');
});

test('a new organization', async ({ openApp, saveScreenshot }) => {
  const app = await openApp({ email: await createOrganization() });
  await openKnowledge(app);
  await saveScreenshot(app, 'empty');

  await app.getButton(app.t('knowledge:entry.new')).tap();
  await app.getButton(app.t('actions.save')).tap();
  await saveScreenshot(app, 'entry-errors');
});
