import { waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../test/fakeServer';
import { createTestStore, stopApp } from '../../test/testStore';
import { api } from './api';
import { networkChanged } from './connectionSlice';
import { signOut } from './endpoints/auth';
import { registerOfflinePolicy } from './offlineCache';
import { queueMessage, selectOutboxItems } from './outbox';
import { selectCurrentUser } from './sessionSlice';

const { getDocument } = api.injectEndpoints({
  endpoints: (build) => ({ getDocument: build.query({ query: (id) => `/documents/${id}` }) }),
}).endpoints;
registerOfflinePolicy('getDocument', { maxEntries: 5, shouldPersist: (id) => id !== 'search' });

/** Fetches `documents`, a response by ID, then closes the app. Resolves with its restart options. */
async function fetchAndStop(documents) {
  const context = await createTestStore({
    routes: { 'GET /documents/:id': ({ pathParams }) => documents[pathParams.id] },
  });
  await Promise.all(
    Object.keys(documents).map((id) => context.store.dispatch(getDocument.initiate(id))),
  );
  return stopApp(context);
}

const selectDocument = (store, id) => getDocument.select(id)(store.getState()).data;
const getCacheKeys = ({ storage }) =>
  [...storage.values.keys()].filter((key) => key.startsWith('cache:'));

test('shows the stored result before the request returns', async () => {
  const restartOptions = await fetchAndStop({ quote: { text: 'stored' } });
  const routes = { 'GET /documents/:id': () => new Promise(() => {}) };
  const { store } = await createTestStore({ ...restartOptions, routes });

  store.dispatch(getDocument.initiate('quote'));

  await waitFor(() => expect(selectDocument(store, 'quote')).toEqual({ text: 'stored' }));
});

test('3 MB of cached text costs neither the session nor a queued reply after a restart', async () => {
  const firstRun = await createTestStore({
    routes: { 'GET /documents/mail': { text: 'x'.repeat(3_000_000) } },
  });
  await firstRun.store.dispatch(getDocument.initiate('mail'));
  firstRun.store.dispatch(networkChanged(false));
  firstRun.store.dispatch(queueMessage({ conversationId: 'chat', text: '25,000 IQD' }));
  const { user, services } = await stopApp(firstRun);

  const { store } = await createTestStore({ user: null, services, isOnline: false });
  await store.dispatch(getDocument.initiate('mail'));

  expect(selectCurrentUser(store.getState())).toEqual(user);
  expect(selectOutboxItems(store.getState())).toMatchObject([{ text: '25,000 IQD' }]);
});

test('does not store a query that its endpoint leaves out', async () => {
  const { services } = await fetchAndStop({ search: { text: 'result' } });

  expect(getCacheKeys(services)).toEqual([]);
});

test('forgets a result that the server no longer has', async () => {
  const restartOptions = await fetchAndStop({ quote: { text: 'stored' } });
  const routes = { 'GET /documents/:id': createErrorResponse(404, 'not_found') };
  const { store, services } = await createTestStore({ ...restartOptions, routes });

  await store.dispatch(getDocument.initiate('quote'));

  await waitFor(() => expect(getCacheKeys(services)).toEqual([]));
});

test('signing out offline clears the cache and the tokens', async () => {
  const restartOptions = await fetchAndStop({ quote: { text: 'stored' } });
  const { store, services } = await createTestStore({ ...restartOptions, isOnline: false });

  await store.dispatch(signOut());

  await waitFor(() => expect(getCacheKeys(services)).toEqual([]));
  expect(await services.tokenStorage.load()).toBeNull();
});
