/** Taps the button whose name contains `text`: rows and tiles also hold counts and previews. */
export function tapRow({ page }, text) {
  return page.getByRole('button', { name: text }).first().tap();
}

export async function openKnowledge(app) {
  await app.openTab('settings');
  await tapRow(app, app.t('settings:ai.knowledge'));
  await app.getButton(app.t('knowledge:try.title')).waitFor();
}

export async function tryQuestion(app, question) {
  await app.getField(app.t('knowledge:try.question')).fill(question);
  await app.getButton(app.t('knowledge:try.ask')).tap();
}
