import { createConversation, createList } from '../../test/factories';
import { createErrorResponse } from '../../test/fakeServer';
import { createTestStore } from '../../test/testStore';
import { selectIsOnline } from './connectionSlice';
import { conversationsApi } from './endpoints/conversations';
import { getPageItems } from './paging';
import { connectRealtime } from './realtime';
import { selectCurrentUser } from './sessionSlice';

const { listConversations } = conversationsApi.endpoints;
const LIST_ARGS = { filter: 'all' };
const UNAUTHORIZED = createErrorResponse(401, 'unauthorized');

const conversation = createConversation({ updatedAt: '2027-01-09T08:00:00Z' });
const reassigned = { ...conversation, assigneeId: 'teammate', updatedAt: '2027-01-09T09:01:00Z' };

// The phone's clock is five minutes ahead of the server's 09:00.
beforeEach(() =>
  jest.useFakeTimers({ now: Date.parse('2027-01-09T09:05:00Z'), advanceTimers: true }),
);
afterEach(() => jest.clearAllTimers());

async function createConnectedStore() {
  const context = await createTestStore({
    routes: { 'GET /conversations': createList([conversation]) },
  });
  const { store, server, socket } = context;
  await store.dispatch(
    listConversations.initiate(LIST_ARGS, { subscriptionOptions: { refetchOnReconnect: false } }),
  );
  store.dispatch(connectRealtime());
  await jest.advanceTimersByTimeAsync(0);
  socket.open('2027-01-09T09:00:00Z');
  await jest.advanceTimersByTimeAsync(0);
  server.setRoutes({
    'GET /conversations/changes': ({ params }) =>
      createList(Date.parse(params.since) <= Date.parse(reassigned.updatedAt) ? [reassigned] : []),
  });
  const getListed = () => getPageItems(listConversations.select(LIST_ARGS)(store.getState()).data);
  return { ...context, getListed };
}

async function reconnect(socket, serverTime) {
  socket.close();
  await jest.advanceTimersByTimeAsync(2000);
  socket.open(serverTime);
  await jest.advanceTimersByTimeAsync(100);
}

test('catches up by server time after a reconnect, without refetching the list', async () => {
  const { server, socket, getListed } = await createConnectedStore();

  await reconnect(socket, '2027-01-09T09:10:00Z');

  expect(getListed()).toEqual([reassigned]);
  expect(server.getRequests('GET /conversations')).toHaveLength(1);
});

test('refetches the list when the catch-up fails', async () => {
  const { server, socket, getListed } = await createConnectedStore();
  server.setRoutes({
    'GET /conversations/changes': createErrorResponse(500, 'internal'),
    'GET /conversations': createList([reassigned]),
  });

  await reconnect(socket, '2027-01-09T09:10:00Z');

  expect(getListed()).toEqual([reassigned]);
});

test('recovers an event that was lost while the socket stayed open', async () => {
  const { socket, getListed } = await createConnectedStore();

  socket.emit(
    { type: 'pong', at: '2027-01-09T09:01:30Z' },
    { type: 'pong', at: '2027-01-09T09:02:05Z' },
  );
  await jest.advanceTimersByTimeAsync(100);

  expect(getListed()).toEqual([reassigned]);
});

test('reconnects at once, with a new token, when the old one expires', async () => {
  const { server, socket, services, user } = await createConnectedStore();
  const { accessToken } = await services.tokenStorage.load();
  server.setRoutes({
    'GET /me': ({ headers }) => (headers.Authorization.endsWith(accessToken) ? UNAUTHORIZED : user),
  });

  socket.close(4001);
  await jest.advanceTimersByTimeAsync(0);

  expect(socket.connections.map(({ url }) => url.endsWith(accessToken))).toEqual([true, false]);
});

test('signs a deactivated user out when the server closes the socket', async () => {
  const { store, server, socket } = await createConnectedStore();
  server.setRoutes({ 'GET /me': UNAUTHORIZED, 'POST /auth/refresh': UNAUTHORIZED });

  socket.close(4001);
  await jest.advanceTimersByTimeAsync(100);

  expect(selectCurrentUser(store.getState())).toBeNull();
});

test.each([true, false])(
  'after the socket closes, online follows whether HTTP works: %s',
  async (isReachable) => {
    const { store, server, socket } = await createConnectedStore();
    server.isReachable = isReachable;

    socket.close();
    await jest.advanceTimersByTimeAsync(100);

    expect(selectIsOnline(store.getState())).toBe(isReachable);
  },
);

test('tests the socket at once on return from the background', async () => {
  const { socket, services } = await createConnectedStore();

  services.appState.emit(true);

  expect(socket.connections[0].sentFrames).toEqual(['ping']);
});
