import { createCustomer, expect, test, waitForValue } from './support';
import { openKnowledge, tryQuestion } from './support/knowledge';

const QUESTION = 'Do you rent wedding tents?';
const ANSWER = 'Yes, wedding tents are $40 a day.';

test('a manager answers an unanswered question, and the next customer gets that answer', async ({
  openApp,
}) => {
  const app = await openApp({ role: 'manager' });
  const firstCustomer = createCustomer({ name: 'Shilan Tents' });
  await firstCustomer.sendMessage(QUESTION);
  await waitForValue(async () => (await firstCustomer.waitForConversation()).pendingDraftId);

  await openKnowledge(app);
  await app.tapRow('Unanswered questions');
  const group = app.page.getByTestId('question-group').filter({ hasText: QUESTION });
  await group.getByRole('button', { name: 'Write an answer' }).tap();
  await app.getField('Answer').fill(ANSWER);
  await app.getButton('Save').tap();
  await expect(group).toHaveCount(0);

  await app.getButton('Back').tap();
  await app.getButton('Try a question').tap();
  await tryQuestion(app, 'Can I rent a wedding tent?');
  await expect(app.getText('Would be sent automatically')).toBeVisible();

  const nextCustomer = createCustomer({ name: 'Levan Tents' });
  await nextCustomer.sendMessage('Hello, can I rent a wedding tent?');
  await expect.poll(async () => (await nextCustomer.listMessages()).at(-1).text).toBe(ANSWER);
});
