import { api } from './api';

/** `{args, data}` for each cached result of a query endpoint; `data` is undefined while loading. */
export function selectCachedQueries(state, endpointName) {
  return Object.values(state[api.reducerPath].queries)
    .filter((query) => query.endpointName === endpointName)
    .map(({ originalArgs, data }) => ({ args: originalArgs, data }));
}

/**
 * Runs the Immer `recipe(data, args)` on each cached result of a query endpoint. A response that
 * is on its way may predate the change, so the recipe runs again after it and must be idempotent.
 */
export function updateCachedQueries(endpointName, recipe) {
  return (dispatch, getState) => {
    function applyRecipe(args) {
      const updateData = (data) => (data === undefined ? undefined : recipe(data, args));
      dispatch(api.util.updateQueryData(endpointName, args, updateData));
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
