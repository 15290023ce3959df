import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createActions,
  createMessage,
  createReply,
  LATER_TIMESTAMP,
} from '../../../../../test/conversationFactories';
import {
  getInput,
  openActions,
  renderConversation,
  SEND_ROUTE,
  sendText,
} from '../../../../../test/conversationScreen';
import { createErrorResponse } from '../../../../../test/fakeServer';
import { pressButton } from '../../../../../test/userActions';

const question = createMessage({ actions: createActions('reply', 'react') });
const reply = createReply({ actions: createActions('reply', 'edit', 'correct', 'delete') });

const renderChat = (options) => renderConversation({ messages: [question, reply], ...options });

async function editReply(text) {
  openActions(reply.text);
  await pressButton('Edit');
  fireEvent.changeText(getInput(), text);
  await pressButton('Save');
}

it('offers the unexpired actions of the message, and Copy', async () => {
  const actions = [
    ...createActions('reply', 'correct'),
    { type: 'edit', expiresAt: '2020-01-01T00:00:00Z' },
  ];
  await renderConversation({ messages: [{ ...reply, actions }] });

  const rows = openActions(reply.text);

  expect(rows.getAllByText(/./).map(({ props }) => props.children)).toEqual([
    'Reply',
    'Copy',
    'Correct',
  ]);
  expect(screen.queryByLabelText('React with 👍')).not.toBeOnTheScreen();
});

it('shows a reaction at once and takes it back when it is refused', async () => {
  let respond;
  await renderChat({
    routes: { 'PUT /messages/:id/reaction': () => new Promise((resolve) => (respond = resolve)) },
  });
  openActions(question.text);

  await pressButton('React with 👍');
  expect(await screen.findByTestId('reactions')).toHaveTextContent('👍');
  respond(createErrorResponse(422, 'action_unsupported'));

  await screen.findByText('This channel doesn’t support that.');
  expect(screen.queryByTestId('reactions')).not.toBeOnTheScreen();
});

it('marks an edited message and brings back the text that was being typed', async () => {
  const edited = { ...reply, editedAt: LATER_TIMESTAMP, updatedAt: LATER_TIMESTAMP };
  await renderChat({ routes: { 'PATCH /messages/:id': ({ body }) => ({ ...edited, ...body }) } });
  fireEvent.changeText(getInput(), 'Unfinished');

  await editReply('Yes, for $5.');

  await waitFor(() => expect(getInput()).toHaveDisplayValue('Unfinished'));
  expect(screen.getByText('Yes, for $5.')).toBeOnTheScreen();
  expect(screen.getByText(/edited/)).toBeOnTheScreen();
});

it('leaves the message unchanged when the channel refuses the edit', async () => {
  await renderChat({ routes: { 'PATCH /messages/:id': createErrorResponse(422, 'edit_refused') } });

  await editReply('Yes, for $5.');

  await screen.findByText('This channel no longer allows editing this message');
  expect(screen.getAllByTestId('message')[0]).toHaveTextContent(/Yes, for free\./);
});

it.each([
  ['Reply', { replyToId: reply.id }],
  ['Correct', { replyToId: reply.id, isCorrection: true }],
])(
  'sends the text after %s with a reference to the message',
  async (actionName, expectedFields) => {
    const { getBodies } = await renderChat();
    openActions(reply.text);
    await pressButton(actionName);

    await sendText('Only in Erbil.');

    const expectedBody = {
      clientId: expect.any(String),
      text: 'Only in Erbil.',
      ...expectedFields,
    };
    await waitFor(() => expect(getBodies(SEND_ROUTE)).toEqual([expectedBody]));
  },
);

it('keeps a changed correction as text when the user starts a reply instead', async () => {
  await renderChat();
  openActions(reply.text);
  await pressButton('Correct');
  fireEvent.changeText(getInput(), 'Only in Erbil.');

  openActions(question.text);
  await pressButton('Reply');

  expect(getInput()).toHaveDisplayValue('Only in Erbil.');
});

it('deletes a sent message after confirmation', async () => {
  const deleted = { ...reply, text: '', deletedAt: LATER_TIMESTAMP, updatedAt: LATER_TIMESTAMP };
  await renderChat({ routes: { 'DELETE /messages/:id': deleted } });
  openActions(reply.text);
  await pressButton('Delete');
  expect(screen.getByText('Delete this message?')).toBeOnTheScreen();

  await pressButton('Delete');

  expect(await screen.findByText('Deleted message')).toBeOnTheScreen();
});

it('removes a message that could not be sent', async () => {
  await renderChat({ routes: { [SEND_ROUTE]: createErrorResponse(500, 'internal') } });
  await sendText('Tomorrow');
  await screen.findByText('Not sent');
  openActions('Tomorrow');
  await pressButton('Remove');

  await pressButton('Remove');

  expect(screen.getAllByTestId('message')).toHaveLength(2);
});

it('lets a manager save a reply as knowledge, under the reply’s language', async () => {
  const { navigations } = await renderChat({
    role: 'manager',
    routes: { 'POST /knowledge/match': { language: 'tr' } },
  });
  openActions(reply.text);

  await pressButton('Save as knowledge');

  const initialValues = {
    title: question.text,
    questions: [question.text],
    answers: { tr: reply.text },
  };
  await waitFor(() =>
    expect(navigations).toEqual([{ name: 'KnowledgeEntry', params: { initialValues } }]),
  );
});
