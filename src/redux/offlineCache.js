import { api } from './api';
import { replaceQueryData } from './cacheUpdates';
import { foregroundChanged } from './connectionSlice';
import { limitPages } from './offlineStorage';
import { selectCurrentUser, signedIn, signedOut } from './sessionSlice';

const WRITE_DELAY_MS = 1000;

const policies = new Map();

/**
 * Declares that the results of a query endpoint are kept on the phone. A stored result is shown
 * while the first request runs, and stays when it fails. Call it at module level.
 *
 * @param {string} endpointName
 * @param {object} [policy]
 * @param {number} [policy.maxEntries] How many distinct arguments to keep, the most recent first.
 * @param {number} [policy.maxPages] How many pages of an infinite query to keep.
 * @param {(args: unknown) => boolean} [policy.shouldPersist] Leaves out searches and the like.
 */
export function registerOfflinePolicy(endpointName, policy) {
  policies.set(endpointName, { maxEntries: 1, maxPages: 2, shouldPersist: () => true, ...policy });
}

const selectQueries = (state) => state[api.reducerPath].queries;

function isPersisted({ endpointName, originalArgs }) {
  return policies.get(endpointName)?.shouldPersist(originalArgs);
}

/** Copies the kept queries to storage as they change, and reads one back when it is first used. */
export function createOfflineCacheMiddleware(offlineStorage) {
  const unsavedQueries = new Map();
  let writeTimer = null;

  function cancelWrites() {
    clearTimeout(writeTimer);
    writeTimer = null;
    unsavedQueries.clear();
  }

  function writeQueries() {
    unsavedQueries.forEach(({ endpointName, data }, key) => {
      const { maxEntries, maxPages } = policies.get(endpointName);
      const entry = { key, group: endpointName, maxEntries, data: limitPages(data, maxPages) };
      offlineStorage.writeEntry(entry);
    });
    cancelWrites();
  }

  async function restoreQuery(key, { dispatch, getState }) {
    const data = await (unsavedQueries.get(key)?.data ?? offlineStorage.readEntry(key));
    const query = selectQueries(getState())[key];
    if (data !== undefined && query && query.data === undefined && query.error?.status !== 404) {
      dispatch(replaceQueryData(query.endpointName, query.originalArgs, data));
    }
  }

  function handleQueryChange(key, query, previousQuery, store) {
    if (!previousQuery && query.data === undefined) {
      restoreQuery(key, store);
    } else if (query.error?.status === 404) {
      unsavedQueries.delete(key);
      offlineStorage.removeEntry(key);
    } else if (query.data !== undefined && query.data !== previousQuery?.data) {
      unsavedQueries.set(key, query);
      writeTimer ??= setTimeout(writeQueries, WRITE_DELAY_MS);
    }
  }

  return (store) => (next) => (action) => {
    const previousQueries = selectQueries(store.getState());
    const result = next(action);
    const queries = selectQueries(store.getState());

    if (signedIn.match(action) || signedOut.match(action)) {
      cancelWrites();
      offlineStorage.clearEntries();
    } else if (foregroundChanged.match(action)) {
      // The system may end a background app before the timer fires.
      writeQueries();
    } else if (queries !== previousQueries && selectCurrentUser(store.getState())) {
      Object.entries(queries)
        .filter(([key, query]) => query !== previousQueries[key] && isPersisted(query))
        .forEach(([key, query]) => handleQueryChange(key, query, previousQueries[key], store));
    }
    return result;
  };
}
