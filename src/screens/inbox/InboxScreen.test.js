import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createChannel, createConversation, createList, createUser } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/render';
import { stopApp } from '../../../test/testStore';
import { pressButton } from '../../../test/userActions';
import { queueMessage } from '../../redux/outbox';
import { InboxScreen } from './InboxScreen';

const LATER = '2027-01-09T10:00:00Z';

function renderInbox(conversations, { routes, ...options } = {}) {
  return renderScreen(InboxScreen, {
    ...options,
    routes: { 'GET /conversations': createList(conversations), ...routes },
  });
}

const findRow = () => screen.findByTestId('conversation-row');
const getLastListParams = (server) => server.getRequests('GET /conversations').at(-1).params;

async function runRowAction(actionName) {
  fireEvent(await findRow(), 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('rows', () => {
  test('a row shows the contact, channel, snippet, unread count and approval state', async () => {
    await renderInbox([createConversation({ unreadCount: 2, pendingDraftId: 'draft' })]);

    const row = within(await findRow());

    expect(row.getByLabelText('Telegram', { includeHiddenElements: true })).toBeTruthy();
    ['Daniel Morris', 'Do you deliver to Erbil?', '2', 'Unassigned', 'Awaiting approval'].forEach(
      (text) => expect(row.getByText(text)).toBeOnTheScreen(),
    );
  });

  test('a row names the teammate who handles it', async () => {
    const teammate = createUser({ displayName: 'Aram Karim' });

    await renderInbox([createConversation({ assigneeId: teammate.id })], {
      routes: { 'GET /users': createList([teammate]) },
    });

    expect(await screen.findByText('Aram Karim')).toBeOnTheScreen();
  });

  test('a message without text is described by its type', async () => {
    await renderInbox([createConversation({ lastSnippet: '', lastContentType: 'voice' })]);

    expect(await screen.findByText('Voice message')).toBeOnTheScreen();
  });

  test('a row says so when a queued reply could not be sent', async () => {
    const conversation = createConversation();
    const routes = {
      'POST /conversations/:id/messages': createErrorResponse(409, 'window_closed'),
    };
    const { store } = await renderInbox([conversation], { routes });

    await act(async () =>
      store.dispatch(queueMessage({ conversationId: conversation.id, text: 'Yes' })),
    );

    expect(await within(await findRow()).findByText('Not sent')).toBeOnTheScreen();
  });

  test('a tap opens the conversation', async () => {
    const conversation = createConversation();
    const { navigations } = await renderInbox([conversation]);

    fireEvent.press(await findRow());

    expect(navigations).toEqual([
      { name: 'Conversation', params: { conversationId: conversation.id } },
    ]);
  });

  test('the next page loads at the end of the list', async () => {
    const pages = {
      first: createList([createConversation()], 'second'),
      second: createList([createConversation({ contactName: 'Omar Haddad' })]),
    };

    await renderInbox([], {
      routes: { 'GET /conversations': ({ params }) => pages[params.cursor ?? 'first'] },
    });

    expect(await screen.findByText('Omar Haddad')).toBeOnTheScreen();
  });

  test('Retry loads the list after a failure', async () => {
    const { server } = await renderInbox([], {
      routes: { 'GET /conversations': createErrorResponse(500, 'internal') },
    });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    server.setRoutes({ 'GET /conversations': createList([createConversation()]) });

    fireEvent.press(retryButton);

    expect(await findRow()).toBeOnTheScreen();
  });
});

describe('row actions', () => {
  const conversation = createConversation({ unreadCount: 3 });

  test('Assign to me shows the user on the row, and a toast', async () => {
    const assign = ({ body }) => ({ ...conversation, ...body, updatedAt: LATER });
    await renderInbox([conversation], { routes: { 'POST /conversations/:id/assign': assign } });

    await runRowAction('assign');

    expect(await screen.findByText('Assigned to you')).toBeOnTheScreen();
    expect(await screen.findByText('You')).toBeOnTheScreen();
  });

  test('a refused assignment is rolled back with its reason', async () => {
    const routes = { 'POST /conversations/:id/assign': createErrorResponse(403, 'forbidden') };
    await renderInbox([conversation], { routes });

    await runRowAction('assign');

    expect(await screen.findByText(/Your role doesn’t allow this/)).toBeOnTheScreen();
    expect(await within(await findRow()).findByText('Unassigned')).toBeOnTheScreen();
  });

  test('Mark as read clears the count before the server answers', async () => {
    await renderInbox([conversation], {
      routes: { 'POST /conversations/:id/read': () => new Promise(() => {}) },
    });

    await runRowAction('markRead');

    await waitFor(() => expect(screen.queryByText('3')).not.toBeOnTheScreen());
  });

  test('Delete removes the chat only after confirmation', async () => {
    const routes = {
      'DELETE /conversations/:id': { ...conversation, deleted: true, updatedAt: LATER },
    };
    const { server } = await renderInbox([conversation], { routes });
    await runRowAction('delete');
    expect(server.getRequests('DELETE /conversations/:id')).toEqual([]);

    await pressButton('Delete chat');

    expect(await screen.findByText('No conversations yet.')).toBeOnTheScreen();
  });

  test('Undo brings a deleted chat back', async () => {
    const routes = {
      'DELETE /conversations/:id': { ...conversation, deleted: true },
      'POST /conversations/:id/restore': { ...conversation, updatedAt: LATER },
    };
    await renderInbox([conversation], { routes });
    await runRowAction('delete');
    await pressButton('Delete chat');
    await screen.findByText('No conversations yet.');

    await pressButton('Undo');

    expect(await findRow()).toBeOnTheScreen();
  });

  test('no action is offered while offline', async () => {
    const { setOnline } = await renderInbox([conversation]);
    await findRow();

    await setOnline(false);

    expect(await findRow()).toHaveProp('accessibilityActions', []);
  });
});

describe('filters and search', () => {
  /** An inbox with one conversation, which no filter or search matches. */
  function renderUnmatchedInbox(routes) {
    const listConversations = ({ params: { filter, channelId, q } }) =>
      createList(filter === 'all' && !channelId && !q ? [createConversation()] : []);
    return renderScreen(InboxScreen, {
      routes: { 'GET /conversations': listConversations, ...routes },
    });
  }

  test('a filter chip shows its count and requests its list', async () => {
    const { server } = await renderUnmatchedInbox({
      'GET /conversations/counts': { needsReply: 100 },
    });

    await pressButton('Needs reply 99+');

    expect(await screen.findByText('No customer is waiting for a reply')).toBeOnTheScreen();
    expect(getLastListParams(server)).toMatchObject({ filter: 'needs_reply' });
  });

  test('each channel has a filter', async () => {
    const channel = createChannel();
    const { server } = await renderUnmatchedInbox({ 'GET /channels': createList([channel]) });

    await pressButton('Order bot');

    expect(await screen.findByText('No chats on this channel yet')).toBeOnTheScreen();
    expect(getLastListParams(server)).toMatchObject({ channelId: channel.id });
  });

  test('a search without matches says so', async () => {
    const { server } = await renderUnmatchedInbox();

    fireEvent.changeText(screen.getByRole('searchbox'), ' sofa ');

    expect(await screen.findByText('No results')).toBeOnTheScreen();
    expect(getLastListParams(server)).toMatchObject({ q: 'sofa' });
  });
});

describe('after a cold start with no network', () => {
  const ibrahim = createConversation({ contactName: 'İbrahim', pendingDraftId: 'draft' });

  async function restartOffline() {
    const firstRun = await renderInbox([ibrahim, createConversation()]);
    await screen.findByText('İbrahim');
    const context = await renderInbox([], { ...(await stopApp(firstRun)), isOnline: false });
    await screen.findByText('Daniel Morris');
    return context;
  }

  async function expectOnlyIbrahim() {
    await waitFor(() =>
      expect(screen.getByTestId('conversation-row')).toHaveTextContent(/İbrahim/),
    );
  }

  test('the cached inbox shows under the banner, and is replaced on reconnect', async () => {
    const { setOnline } = await restartOffline();
    expect(screen.getByText('Offline')).toBeOnTheScreen();

    await setOnline(true);

    expect(await screen.findByText('No conversations yet.')).toBeOnTheScreen();
  });

  test('search matches equivalent letters', async () => {
    await restartOffline();

    fireEvent.changeText(screen.getByRole('searchbox'), 'ibrahim');

    await expectOnlyIbrahim();
  });

  test('search covers the messages of cached threads', async () => {
    const { store } = await restartOffline();
    const message = { id: 'message', conversationId: ibrahim.id, text: 'IŞIK var mı?' };
    const data = { pages: [createList([message])], pageParams: [null] };
    await store.dispatch((_dispatch, _getState, { offlineStorage }) =>
      offlineStorage.writeEntry({ key: 'thread', group: 'listMessages', maxEntries: 1, data }),
    );

    fireEvent.changeText(screen.getByRole('searchbox'), 'ışık');

    await expectOnlyIbrahim();
  });

  test('a filter that was never opened is answered from the cache', async () => {
    await restartOffline();

    fireEvent.press(screen.getByLabelText('Awaiting approval'));

    await expectOnlyIbrahim();
  });
});

describe('an empty organization', () => {
  const routes = { 'GET /knowledge/summary': { entryCount: 0 } };

  test('an agent is told what is missing, without the admin’s controls', async () => {
    await renderInbox([], { role: 'agent', routes });

    expect(await screen.findByText('Connect a channel in Settings.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /channel/ })).not.toBeOnTheScreen();
  });

  test.each([
    ['Connect a channel', 'Channels'],
    ['Add your first channel', 'Channels'],
    ['Teach the AI your answers', 'StarterTopics'],
    ['Invite your team', 'InviteUser'],
  ])('"%s" takes an admin to %s', async (label, name) => {
    const { navigations } = await renderInbox([], { role: 'admin', routes });

    await pressButton(label);

    expect(navigations).toEqual([{ name }]);
  });

  test('the checklist counts a step as soon as it is done', async () => {
    const { emit } = await renderInbox([], { role: 'admin', routes });
    await screen.findByText('0 of 3');

    await emit({ type: 'channel.status', channel: createChannel() });

    expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
  });
});
