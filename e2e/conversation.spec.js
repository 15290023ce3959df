import {
  createCustomer,
  createSession,
  dragBy,
  expect,
  longPress,
  test,
  waitForValue,
} from './support';

const UNKNOWN_QUESTION = 'Can you tune my grandfather’s violin?';
const DELIVERED_STATUS_PATTERN = /^(Sent|Delivered|Read)$/;

const getBubble = (app, text) => app.page.getByTestId('message').filter({ hasText: text });

/** A new customer writes `text`, and an agent opens the chat. */
async function openChat(openApp, { text = UNKNOWN_QUESTION, ...customerOptions }) {
  const customer = createCustomer(customerOptions);
  await customer.sendMessage(text);
  const { id } = await customer.waitForConversation();
  const app = await openApp();
  await app.openConversation(id);
  await getBubble(app, text).waitFor();

  const getConversation = () => app.api.get(`/conversations/${id}`);
  return {
    app,
    customer,
    getConversation,
    listReceived: async () =>
      (await customer.listMessages()).filter(({ isFromBusiness }) => isFromBusiness),
    async waitForDraft() {
      const draftId = await waitForValue(async () => (await getConversation()).pendingDraftId);
      return app.api.get(`/drafts/${draftId}`);
    },
  };
}

async function sendText(app, text) {
  await app.getField('Message').fill(text);
  await app.getButton('Send').tap();
}

async function sendAndOpenActions(app, text) {
  await sendText(app, text);
  await getBubble(app, text).getByRole('img', { name: DELIVERED_STATUS_PATTERN }).waitFor();
  await longPress(getBubble(app, text).getByText(text));
}

const containing = (fields) => expect.objectContaining(fields);

test('a confident answer is sent with the AI tag and leaves no draft', async ({ openApp }) => {
  const question = 'Can you engrave my initials on a rocking horse?';
  const answer = 'Yes, engraving takes two days.';
  const { api } = await createSession();
  const questions = [
    question,
    'Do you engrave initials?',
    'Is engraving possible on a rocking horse?',
  ];
  await api.post('/knowledge', { title: 'Engraving', questions, answers: { en: answer } });
  await waitForValue(
    async () => (await api.post('/knowledge/match', { text: question })).text === answer,
  );

  const { app, getConversation } = await openChat(openApp, {
    name: 'Hana Confident',
    text: question,
  });

  await expect(getBubble(app, answer).getByTestId('ai-tag')).toBeVisible();
  expect(await getConversation()).toMatchObject({ pendingDraftId: null });
});

test('an unsure answer waits under Awaiting approval until it is approved', async ({ openApp }) => {
  const { app, customer, listReceived, waitForDraft } = await openChat(openApp, {
    name: 'Levan Approval',
  });
  const draft = await waitForDraft();
  await app.getButton('Back').tap();
  await app.page.getByRole('button', { name: /^Awaiting approval/ }).tap();
  await app.getRow(customer.name).tap();
  await expect(app.page.getByTestId('draft-card')).toContainText(
    `${Math.round(draft.confidence * 100)}% confident`,
  );

  await app.getButton('Approve').tap();

  await expect.poll(listReceived).toContainEqual(containing({ text: draft.text }));
  await app.getButton('Back').tap();
  await expect(app.page.getByRole('searchbox')).toBeVisible();
  await expect(app.getRow(customer.name)).toBeHidden();
});

test('a newer customer message supersedes the pending draft', async ({ openApp }) => {
  const { app, customer, waitForDraft } = await openChat(openApp, { name: 'Zana Superseded' });
  const draft = await waitForDraft();

  await customer.sendMessage('Or his cello?');

  await expect(getBubble(app, 'Or his cello?')).toBeVisible();
  expect(await app.api.get(`/drafts/${draft.id}`)).toMatchObject({ state: 'superseded' });
  await expect(app.page.getByTestId('draft-card')).toHaveCount(1);
});

test('taking over assigns the chat and silences the AI', async ({ openApp }) => {
  const { app, customer, getConversation } = await openChat(openApp, { name: 'Emre Takeover' });

  await app.getButton('Take over').tap();
  await app.getButton('Assignee: You').waitFor();
  await customer.sendMessage('Or his cello?');
  // Once a later customer has a draft, the AI has had its turn for the message above.
  await (await openChat(openApp, { name: 'Selin Later' })).waitForDraft();

  expect(await getConversation()).toMatchObject({
    mode: 'human',
    assigneeId: app.user.id,
    pendingDraftId: null,
  });
  await expect(app.page.getByTestId('ai-tag')).toHaveCount(0);
});

test('editing a Telegram message changes the customer’s copy', async ({ openApp }) => {
  const { app, listReceived } = await openChat(openApp, { name: 'Dilan Edited' });
  await sendAndOpenActions(app, 'It costs $40.');
  await expect(app.getButton('Edit')).toBeVisible();
  await expect(app.getButton('React with 👍')).toBeHidden();

  await app.getButton('Edit').tap();
  await app.getField('Message').fill('It costs $45.');
  await app.getButton('Save').tap();

  await expect(getBubble(app, 'It costs $45.')).toContainText('edited');
  expect(await listReceived()).toContainEqual(
    containing({ text: 'It costs $45.', isEdited: true }),
  );
});

test('a Messenger message offers Correct in place of Edit', async ({ openApp }) => {
  const { app } = await openChat(openApp, { name: 'Nika Corrected', channelType: 'messenger' });

  await sendAndOpenActions(app, 'It costs $40.');

  await expect(app.getButton('Correct')).toBeVisible();
  await expect(app.getButton('Edit')).toBeHidden();
});

test('a reaction on Instagram shows on the bubble and reaches the customer', async ({
  openApp,
}) => {
  const { app, customer, waitForDraft } = await openChat(openApp, {
    name: 'Shad Reacted',
    channelType: 'instagram',
  });
  await waitForDraft();
  await app.page.getByTestId('draft-card').waitFor();
  const bubble = getBubble(app, UNKNOWN_QUESTION);

  await longPress(bubble.getByText(UNKNOWN_QUESTION));
  await app.getButton('React with 👍').tap();

  await expect(bubble.getByTestId('reactions')).toHaveText('👍');
  await expect.poll(customer.listMessages).toContainEqual(containing({ businessReaction: '👍' }));
});

test('a reply written offline is queued, and sent once after the reconnect', async ({
  openApp,
}) => {
  const { app, listReceived } = await openChat(openApp, { name: 'Giorgi Offline' });
  await app.page.context().setOffline(true);
  await sendText(app, 'Bring it tomorrow.');
  const bubble = getBubble(app, 'Bring it tomorrow.');
  await expect(bubble).toContainText('Queued');

  await app.page.context().setOffline(false);

  await expect(bubble.getByRole('img', { name: 'Sent' })).toBeVisible();
  expect((await listReceived()).filter(({ text }) => text === 'Bring it tomorrow.')).toHaveLength(
    1,
  );
});

test('swiping a message quotes it in the reply', async ({ openApp }) => {
  const { app, customer, listReceived } = await openChat(openApp, { name: 'Roza Quote' });
  await app.page.getByTestId('draft-card').waitFor();

  await dragBy(getBubble(app, UNKNOWN_QUESTION), { dx: 120 });
  await sendText(app, 'We can.');

  const [question] = await customer.listMessages();
  await expect
    .poll(listReceived)
    .toContainEqual(containing({ text: 'We can.', replyToId: question.id }));
});

test('picked photos and a recorded voice note reach the customer', async ({ openApp }) => {
  const { app, listReceived } = await openChat(openApp, { name: 'Baran Media' });
  const { page } = app;
  await page.context().grantPermissions(['microphone']);
  const buffer = await page.screenshot();
  const photos = ['sofa.png', 'chair.png'].map((name) => ({ name, mimeType: 'image/png', buffer }));
  page.once('filechooser', (chooser) => chooser.setFiles(photos));

  await app.getButton('Attach').tap();
  await app.getButton('Photos and videos').tap();
  await app.getButton('Send').tap();
  await app.getButton('Record a voice message').tap();
  await expect(page.getByRole('timer')).not.toHaveText(/^0:0[0-3]$/);
  await app.getButton('Send').tap();

  const listFileKinds = async () =>
    (await listReceived()).flatMap(({ files = [] }) => files.map(({ kind }) => kind));
  await expect.poll(listFileKinds).toEqual(['image', 'image', 'voice']);
  await app.getButton('Play').tap();
  await expect(app.getButton('Pause')).toBeVisible();
});
