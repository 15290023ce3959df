import { clearAllListeners } from '@reduxjs/toolkit';
import { cleanup } from '@testing-library/react-native';

import { getLanguage } from '../src/i18n/languages';
import { api } from '../src/redux/api';
import { foregroundChanged, networkChanged } from '../src/redux/connectionSlice';
import { applyLocale } from '../src/redux/preferencesSlice';
import { selectCurrentUser, signedIn } from '../src/redux/sessionSlice';
import { createStore } from '../src/redux/store';
import { createList, createOrganization, createSession, createUser } from './factories';
import { createFakeServer } from './fakeServer';
import { createFakeServices } from './fakeServices';
import { createFakeSocket } from './fakeSocket';

const openStores = new Set();

/** Stops a store's listeners and timers and saves its cache, as when the app is closed. */
function closeStore(store) {
  openStores.delete(store);
  store.dispatch(clearAllListeners());
  store.dispatch(foregroundChanged(false));
  store.dispatch(api.util.resetApiState());
}

/**
 * Closes the app of createTestStore or renderScreen and waits for its writes. Resolves with the
 * options that start it again on the same phone.
 */
export async function stopApp({ store, services: { storage, tokenStorage }, user, unmount }) {
  unmount?.();
  closeStore(store);
  await store.dispatch((_dispatch, _getState, { flushPersistence, offlineStorage }) =>
    // A read is queued behind the pending writes.
    Promise.all([flushPersistence(), offlineStorage.readEntry('')]),
  );
  return { user, services: { storage, tokenStorage } };
}

afterEach(() => {
  cleanup();
  openStores.forEach(closeStore);
});

function createDefaultRoutes(user) {
  return {
    'POST /auth/refresh': () => createSession({ user }),
    'POST /auth/logout': undefined,
    'GET /me': user,
    'PATCH /me': ({ body }) => ({ ...user, ...body }),
    'GET /organization': createOrganization(),
    'GET /users': createList(user ? [user] : []),
    'GET /channels': createList(),
    'GET /stages': createList(),
    'GET /currencies': createList([
      { code: 'IQD', exponent: 3 },
      { code: 'TRY', exponent: 2 },
      { code: 'USD', exponent: 2 },
    ]),
    'GET /conversations': createList(),
    'GET /conversations/changes': createList(),
    'GET /conversations/counts': {
      unread: 0,
      mine: 0,
      unassigned: 0,
      awaitingApproval: 0,
      needsReply: 0,
    },
    'GET /notifications': createList(),
    'POST /notifications/acknowledge': undefined,
    'POST /devices': undefined,
  };
}

/**
 * The real store on fake services.
 *
 * @param {object} [options]
 * @param {object | null} [options.user] The signed-in user, or null for none.
 * @param {object} [options.routes] Routes of the fake server, over the defaults.
 * @param {object} [options.services] Services over the fakes.
 */
export async function createTestStore({
  role = 'agent',
  locale = 'en',
  user = createUser({ role, locale }),
  isOnline = true,
  routes,
  services: serviceOverrides,
} = {}) {
  const server = createFakeServer({ ...createDefaultRoutes(user), ...routes });
  server.isReachable = isOnline;
  const socket = createFakeSocket();
  const services = {
    ...createFakeServices({ server, socket, direction: getLanguage(locale).direction }),
    getDeviceLanguageTags: () => [locale],
    ...serviceOverrides,
  };
  const store = await createStore(services);
  openStores.add(store);
  store.dispatch(networkChanged(isOnline));
  if (user && !selectCurrentUser(store.getState())) {
    await store.dispatch((_dispatch, _getState, { apiClient }) =>
      apiClient.tokenManager.saveTokens(createSession()),
    );
    store.dispatch(signedIn(user));
  }
  await store.dispatch(applyLocale());
  return { store, server, socket, services, user };
}
