import { api } from './api';
import { compareTimestamps, selectCachedQueries, updateCachedQueries } from './cacheUpdates';
import { findPageItem, removePageItem } from './paging';

const isCurrent = (item, cachedCopy) =>
  !cachedCopy || compareTimestamps(item.updatedAt, cachedCopy.updatedAt) >= 0;

/**
 * Keeps the copies of a resource equal across its infinite list query and its single query.
 *
 * @param {object} options
 * @param {string} options.listEndpoint
 * @param {string} options.itemEndpoint Its argument is the item's ID.
 * @param {(data: object, item: object, listArgs: object) => void} options.updateList An Immer recipe.
 */
export function createEntityCache({ listEndpoint, itemEndpoint, updateList }) {
  function selectItem(state, id) {
    const copies = [
      ...selectCachedQueries(state, itemEndpoint).map(({ data }) => data),
      ...selectCachedQueries(state, listEndpoint).map(({ data }) => data && findPageItem(data, id)),
    ].filter((copy) => copy?.id === id);
    return copies.find((copy) => copies.every((other) => isCurrent(copy, other)));
  }

  /** Writes `item` into every cached result, unless a newer copy is there. */
  const storeItem = (item) => (dispatch, getState) => {
    if (!isCurrent(item, selectItem(getState(), item.id))) {
      return;
    }
    dispatch(
      updateCachedQueries(listEndpoint, (data, listArgs) => {
        if (isCurrent(item, findPageItem(data, item.id))) {
          updateList(data, item, listArgs);
        }
      }),
    );
    dispatch(
      updateCachedQueries(itemEndpoint, (copy) =>
        copy.id === item.id && isCurrent(item, copy) ? item : undefined,
      ),
    );
  };

  const removeListItem = (id) =>
    updateCachedQueries(listEndpoint, (data) => removePageItem(data, id));

  /** The single query's `onQueryStarted`: a list's copy shows before the response, also offline. */
  function seedItemQuery(id, { dispatch, getState, getCacheEntry }) {
    const value = selectItem(getState(), id);
    if (value && !getCacheEntry().data) {
      dispatch(api.util.patchQueryData(itemEndpoint, id, [{ op: 'replace', path: [], value }]));
    }
  }

  return { selectItem, storeItem, removeListItem, seedItemQuery };
}
