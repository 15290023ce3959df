export async function openKnowledge(app) {
  await app.openTab('settings');
  await app.tapRow(app.t('settings:ai.knowledge'));
  await app.getButton(app.t('knowledge:try.title')).waitFor();
}

export async function tryQuestion(app, question) {
  await app.getField(app.t('knowledge:try.question')).fill(question);
  await app.getButton(app.t('knowledge:try.ask')).tap();
}
