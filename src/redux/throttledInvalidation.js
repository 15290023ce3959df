import { createAction } from '@reduxjs/toolkit';

import { api } from './api';
import { registerListener } from './listeners';

const INTERVAL_MS = 1000;

/**
 * Returns an action creator that invalidates `tags` at most once an interval, so that a burst of
 * events costs one request. Call it at module level.
 */
export function createThrottledInvalidation(actionType, tags) {
  const actionCreator = createAction(actionType);
  registerListener({
    actionCreator,
    effect: async (_action, { delay, dispatch, subscribe, unsubscribe }) => {
      unsubscribe();
      await delay(INTERVAL_MS);
      subscribe();
      dispatch(api.util.invalidateTags(tags));
    },
  });
  return actionCreator;
}
