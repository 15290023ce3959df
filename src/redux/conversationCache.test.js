import { waitFor } from '@testing-library/react-native';

import { createConversation, createList } from '../../test/factories';
import { createTestStore } from '../../test/testStore';
import { conversationCache } from './conversationCache';
import { conversationsApi } from './endpoints/conversations';
import { getPageItems } from './paging';

const { listConversations, getConversation } = conversationsApi.endpoints;

const toTimestamp = (minute) => `2027-01-09T09:${minute}:00Z`;

function createConversationAt(minute, overrides) {
  const timestamp = toTimestamp(minute);
  return createConversation({ lastMessageAt: timestamp, updatedAt: timestamp, ...overrides });
}

async function createStoreWithList(listArgs, list) {
  const context = await createTestStore({ routes: { 'GET /conversations': list } });
  const { dispatch, getState } = context.store;
  await dispatch(listConversations.initiate(listArgs));
  const getListed = () => getPageItems(listConversations.select(listArgs)(getState()).data);
  return { ...context, dispatch, getListed };
}

test('a new message moves its conversation to the top', async () => {
  const [newer, older] = [createConversationAt(20), createConversationAt(10)];
  const { dispatch, getListed } = await createStoreWithList({}, createList([newer, older]));
  const updated = createConversationAt(30, { id: older.id });

  dispatch(conversationCache.storeItem(updated));

  expect(getListed()).toEqual([updated, newer]);
});

test('an older copy does not replace a newer one', async () => {
  const current = createConversation({ updatedAt: '2027-01-09T09:00:00.5Z' });
  const { dispatch, getListed } = await createStoreWithList({}, createList([current]));

  dispatch(
    conversationCache.storeItem({ ...current, unreadCount: 9, updatedAt: '2027-01-09T09:00:00Z' }),
  );

  expect(getListed()).toEqual([current]);
});

test.each([
  [{ filter: 'all' }, { deleted: true }],
  [{ filter: 'unassigned' }, { assigneeId: 'teammate' }],
  [{ filter: 'mine' }, { assigneeId: 'teammate' }],
  [{ filter: 'awaiting_approval' }, { pendingDraftId: null }],
  [{ filter: 'needs_reply' }, { needsReplySince: null }],
])('a conversation leaves the list %j after the change %j', async (listArgs, changes) => {
  const listed = createConversationAt(10, {
    pendingDraftId: 'draft',
    needsReplySince: toTimestamp(10),
  });
  const { dispatch, getListed } = await createStoreWithList(listArgs, createList([listed]));

  dispatch(conversationCache.storeItem({ ...listed, ...changes, updatedAt: toTimestamp(11) }));

  expect(getListed()).toEqual([]);
});

test('Needs reply keeps the longest wait first', async () => {
  const waiting = createConversationAt(10, { needsReplySince: toTimestamp(10) });
  const arrived = createConversationAt(20, { needsReplySince: toTimestamp(20) });
  const { dispatch, getListed } = await createStoreWithList(
    { filter: 'needs_reply' },
    createList([waiting]),
  );

  dispatch(conversationCache.storeItem(arrived));

  expect(getListed()).toEqual([waiting, arrived]);
});

test('a conversation that belongs to a page not yet loaded is left out', async () => {
  const listed = createConversationAt(20);
  const { dispatch, getListed } = await createStoreWithList({}, createList([listed], 'next'));

  dispatch(conversationCache.storeItem(createConversationAt(10)));

  expect(getListed()).toEqual([listed]);
});

test('an event that arrives while a page loads survives the response', async () => {
  const [first, second] = [createConversationAt(20), createConversationAt(10)];
  const { dispatch, server, getListed } = await createStoreWithList(
    {},
    createList([first], 'next'),
  );
  const updated = { ...first, unreadCount: 1, updatedAt: toTimestamp(21) };
  server.setRoutes({
    'GET /conversations': () => {
      dispatch(conversationCache.storeItem(updated));
      return createList([second]);
    },
  });

  await dispatch(listConversations.initiate({}, { direction: 'forward' }));

  await waitFor(() => expect(getListed()).toEqual([updated, second]));
});

test('a listed conversation opens without the server', async () => {
  const listed = createConversationAt(10);
  const { dispatch, server } = await createStoreWithList({}, createList([listed]));
  server.isReachable = false;

  const result = await dispatch(getConversation.initiate(listed.id));

  expect(result.data).toEqual(listed);
});
