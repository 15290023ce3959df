import { shallowEqual } from 'react-redux';

import {
  compareTimestamps,
  replaceQueryData,
  selectCachedQueries,
  updateCachedQueries,
} from './cacheUpdates';
import { findPageItem, getListItems, removePageItem } from './paging';

function isOutdated(item, otherCopy) {
  return Boolean(otherCopy) && compareTimestamps(item.updatedAt, otherCopy.updatedAt) < 0;
}

// Storing an equal copy would re-render its row for nothing.
function isUpdate(item, cachedCopy) {
  return !isOutdated(item, cachedCopy) && !shallowEqual(item, cachedCopy);
}

function listNewestCopies(copies) {
  const itemsById = new Map();
  copies.forEach((copy) => {
    if (!isOutdated(copy, itemsById.get(copy.id))) {
      itemsById.set(copy.id, copy);
    }
  });
  return [...itemsById.values()];
}

/**
 * Keeps the copies of a resource equal across its infinite list query and its single query.
 *
 * @param {object} options
 * @param {string} options.listEndpoint
 * @param {string} options.itemEndpoint Its argument is the item's ID.
 * @param {(data: object, item: object, listArgs: object, state: object) => void} options.updateList
 *   An Immer recipe.
 */
export function createEntityCache({ listEndpoint, itemEndpoint, updateList }) {
  const selectCopies = (state) => [
    ...selectCachedQueries(state, listEndpoint).flatMap(
      ({ data }) => data?.pages.flatMap(getListItems) ?? [],
    ),
    ...selectCachedQueries(state, itemEndpoint).flatMap(({ data }) => data ?? []),
  ];

  /** The newest copy of each item in any list or single result. */
  const selectItems = (state) => listNewestCopies(selectCopies(state));

  const selectItem = (state, id) =>
    listNewestCopies(selectCopies(state).filter((copy) => copy.id === id))[0];

  /** Writes `item` into every cached result, unless a newer copy is there. */
  const storeItem = (item) => (dispatch, getState) => {
    const state = getState();
    if (isOutdated(item, selectItem(state, item.id))) {
      return;
    }
    dispatch(
      updateCachedQueries(listEndpoint, (data, listArgs) => {
        if (isUpdate(item, findPageItem(data, item.id))) {
          updateList(data, item, listArgs, state);
        }
      }),
    );
    dispatch(
      updateCachedQueries(itemEndpoint, (copy) =>
        copy.id === item.id && isUpdate(item, copy) ? item : undefined,
      ),
    );
  };

  const removeListItem = (id) =>
    updateCachedQueries(listEndpoint, (data) => removePageItem(data, id));

  /** The single query's `onQueryStarted`: a list's copy shows before the response, also offline. */
  function seedItemQuery(id, { dispatch, getState, getCacheEntry }) {
    const value = selectItem(getState(), id);
    if (value && !getCacheEntry().data) {
      dispatch(replaceQueryData(itemEndpoint, id, value));
    }
  }

  return { selectItem, selectItems, storeItem, removeListItem, seedItemQuery };
}
