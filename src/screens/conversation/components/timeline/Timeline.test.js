import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createMessage,
  createReply,
  LATER_TIMESTAMP,
} from '../../../../../test/conversationFactories';
import { renderConversation, SEND_ROUTE, sendText } from '../../../../../test/conversationScreen';
import { createId, createList, createUser, TIMESTAMP } from '../../../../../test/factories';
import { createErrorResponse } from '../../../../../test/fakeServer';
import { stopApp } from '../../../../../test/testStore';
import { pressButton } from '../../../../../test/userActions';
import { getPalette } from '../bubble/palettes';

// Each render of a bubble asks for its palette, which makes the renders countable.
jest.mock('../bubble/palettes', () => {
  const actual = jest.requireActual('../bubble/palettes');
  return { ...actual, getPalette: jest.fn(actual.getPalette) };
});

const LIST_ROUTE = 'GET /conversations/:id/messages';
const READ_ROUTE = 'POST /conversations/:id/read';

/** Renders a timeline whose `pages` of messages run from the newest to the oldest. */
function renderPages(pages) {
  function listMessages({ params }) {
    const index = Number(params.cursor ?? 0);
    const nextCursor = index + 1 < pages.length ? String(index + 1) : null;
    return params.since ? createList() : createList(pages[index], nextCursor);
  }
  return renderConversation({ routes: { [LIST_ROUTE]: listMessages } });
}

function scrollTimeline(y) {
  const size = { width: 390, height: 600 };
  fireEvent.scroll(screen.getByTestId('timeline'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      layoutMeasurement: size,
      contentSize: { ...size, height: 5000 },
    },
  });
}

it('re-renders only the bubble that an event changed', async () => {
  const messages = [createMessage(), createReply(), createMessage()];
  const reply = messages[1];
  const { emit } = await renderConversation({ messages });
  getPalette.mockClear();

  await emit({
    type: 'message.updated',
    message: { ...reply, status: 'read', updatedAt: LATER_TIMESTAMP },
  });

  expect(await screen.findByLabelText('Read')).toBeOnTheScreen();
  expect(getPalette.mock.calls.map(([{ id }]) => id)).toEqual([reply.id]);
});

it('renders only the new bubble when a message arrives', async () => {
  const { conversation, emit } = await renderConversation({
    messages: [createMessage(), createReply()],
  });
  const message = createMessage({ text: 'Thanks' });
  getPalette.mockClear();

  await emit(
    { type: 'message.new', message },
    { type: 'conversation.updated', conversation: { ...conversation, updatedAt: LATER_TIMESTAMP } },
  );

  expect(await screen.findByText('Thanks')).toBeOnTheScreen();
  expect(getPalette.mock.calls.map(([{ id }]) => id)).toEqual([message.id]);
});

it('ignores an event that is older than the shown message', async () => {
  const reply = createReply({ status: 'read', updatedAt: LATER_TIMESTAMP });
  const { emit } = await renderConversation({ messages: [reply] });

  await emit({
    type: 'message.updated',
    message: { ...reply, status: 'sent', updatedAt: TIMESTAMP },
  });

  expect(screen.getByLabelText('Read')).toBeOnTheScreen();
});

it('catches up on a missed reply and assignment from the server’s own time', async () => {
  const user = createUser();
  const { conversation, messageServer, server, setOnline } = await renderConversation({ user });
  await setOnline(false);
  messageServer.messages.push(createReply({ text: 'On its way', updatedAt: LATER_TIMESTAMP }));
  server.setRoutes({
    'GET /conversations/:id': { ...conversation, assigneeId: user.id, updatedAt: LATER_TIMESTAMP },
  });

  await setOnline(true);

  expect(await screen.findAllByText('On its way')).toHaveLength(1);
  expect(await screen.findByRole('button', { name: 'Assignee: You' })).toBeOnTheScreen();
  expect(server.getRequests(LIST_ROUTE).at(-1).params.since).toBe(TIMESTAMP);
});

it('loads the older page at the top of the list', async () => {
  await renderPages([[createReply()], [createMessage()]]);

  fireEvent(screen.getByTestId('timeline'), 'endReached');

  expect(await screen.findByText('Do you deliver to Erbil?')).toBeOnTheScreen();
});

it('loads older pages until it finds the message of a tapped quote', async () => {
  const question = createMessage();
  const reply = createReply({ replyToId: question.id, replyTo: question });
  await renderPages([[reply], [createMessage({ text: 'Hello?' })], [question]]);

  await pressButton(/Do you deliver/);

  await waitFor(() => expect(screen.getAllByTestId('message')).toHaveLength(3));
});

it('starts each day with one separator', async () => {
  const times = ['2025-03-04T12:00:00', '2025-03-05T12:00:00', '2025-03-05T12:01:00'];
  await renderConversation({
    messages: times.map((time) => createMessage({ createdAt: new Date(time).toISOString() })),
  });

  expect(screen.getAllByText(/Mar 2025/)).toHaveLength(2);
});

it('counts the messages that arrive while the user is more than a screen up', async () => {
  const { emit } = await renderConversation();
  scrollTimeline(500);
  expect(screen.queryByLabelText('Jump to latest')).toBeNull();
  scrollTimeline(700);

  await emit(
    { type: 'message.new', message: createMessage() },
    { type: 'message.new', message: createMessage() },
  );

  expect(await screen.findByLabelText('Jump to latest, 2 new')).toBeOnTheScreen();
});

it('marks a message read only once the app is in the foreground', async () => {
  const { conversation, emit, server, services } = await renderConversation();
  await act(async () => services.appState.emit(false));
  await emit({
    type: 'conversation.updated',
    conversation: { ...conversation, unreadCount: 1, updatedAt: LATER_TIMESTAMP },
  });
  expect(server.getRequests(READ_ROUTE)).toHaveLength(0);

  await act(async () => services.appState.emit(true));

  await waitFor(() => expect(server.getRequests(READ_ROUTE)).toHaveLength(1));
});

it('is readable after a restart without a network', async () => {
  const firstApp = await renderConversation();

  await renderConversation({ ...(await stopApp(firstApp)), isOnline: false });

  expect(screen.getByText('Do you deliver to Erbil?')).toBeOnTheScreen();
});

it('shows a reply written offline as queued, and as sent after the reconnect', async () => {
  const { setOnline } = await renderConversation();
  await setOnline(false);
  await sendText('Tomorrow');
  expect(screen.getByText('Queued')).toBeOnTheScreen();

  await setOnline(true);

  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  expect(screen.getAllByText('Tomorrow')).toHaveLength(1);
});

it('sends a message again from the retry icon after a server error', async () => {
  const { messageServer, server } = await renderConversation({
    routes: { [SEND_ROUTE]: createErrorResponse(500, 'internal') },
  });
  await sendText('Tomorrow');
  await screen.findByText('The server had a problem. Try again.');
  server.setRoutes(messageServer.routes);

  await pressButton('Retry');

  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
});

it('undoes a change that the AI made to the contact', async () => {
  const crmChange = {
    id: createId(),
    type: 'contact_filled',
    field: 'company',
    value: 'Citadel',
    undone: false,
  };
  await renderConversation({
    messages: [createMessage({ kind: 'event', text: '', crmChange })],
    routes: { [`POST /crm-changes/${crmChange.id}/undo`]: undefined },
  });
  expect(screen.getByText('Company from chat: Citadel')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(await screen.findByText('Undone')).toBeOnTheScreen();
});
