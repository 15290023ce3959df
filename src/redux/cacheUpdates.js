import { createNextState } from '@reduxjs/toolkit';

import { api } from './api';

/** `{args, data}` for each cached result of a query endpoint; `data` is undefined while loading. */
export function selectCachedQueries(state, endpointName) {
  return Object.values(state[api.reducerPath].queries)
    .filter((query) => query.endpointName === endpointName)
    .map(({ originalArgs, data }) => ({ args: originalArgs, data }));
}

/**
 * Sets the data of a cache entry, also of one that is still loading. `updateQueryData` would clone
 * each item that shifts in a list, and so re-render its row.
 */
export function replaceQueryData(endpointName, args, value) {
  return api.util.patchQueryData(endpointName, args, [{ op: 'replace', path: [], value }], true);
}

/**
 * Runs the Immer `recipe(data, args)` on each cached result of a query endpoint. A response that
 * is on its way may predate the change, so the recipe runs again after it and must be idempotent.
 */
export function updateCachedQueries(endpointName, recipe) {
  return (dispatch, getState) => {
    function applyRecipe(args) {
      const { data } = api.endpoints[endpointName].select(args)(getState());
      const nextData =
        data === undefined ? data : createNextState(data, (draft) => recipe(draft, args));
      if (nextData !== data) {
        dispatch(replaceQueryData(endpointName, args, nextData));
      }
    }

    selectCachedQueries(getState(), endpointName).forEach(({ args }) => {
      applyRecipe(args);
      dispatch(api.util.getRunningQueryThunk(endpointName, args))?.then(() => applyRecipe(args));
    });
  };
}

/** Merges `item` into the element of the draft array `items` with the same ID, or appends it. */
export function upsertItem(items, item) {
  const existing = items.find(({ id }) => id === item.id);
  if (existing) {
    Object.assign(existing, item);
  } else {
    items.push(item);
  }
}

/** Orders two RFC 3339 times. As strings they do not sort, since trailing zeros are trimmed. */
export function compareTimestamps(first, second) {
  return Date.parse(first) - Date.parse(second);
}
