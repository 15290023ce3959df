import { createAction, createListenerMiddleware } from '@reduxjs/toolkit';

/** The payload is a RealtimeEvent. */
export const realtimeEventReceived = createAction('realtime/eventReceived');

/** The socket is open, and events after the server time `payload.since` may have been missed. */
export const realtimeConnected = createAction('realtime/connected');

const listeners = [];

/**
 * Declares a listener, with the options of Redux Toolkit's `startListening`. Call it at module
 * level. Its `listenerApi.extra` is `{services, apiClient, flushPersistence}`, as in thunks.
 */
export function registerListener(options) {
  listeners.push(options);
}

export function matchRealtimeEvent(type) {
  return (action) => realtimeEventReceived.match(action) && action.payload.type === type;
}

/** Calls `handler(event, listenerApi)` for each socket event of `type`. */
export function onRealtimeEvent(type, handler) {
  registerListener({
    predicate: matchRealtimeEvent(type),
    effect: ({ payload }, listenerApi) => handler(payload, listenerApi),
  });
}

/** Calls `handler({since}, listenerApi)` each time the socket opens, the first time included. */
export function onReconnect(handler) {
  registerListener({
    actionCreator: realtimeConnected,
    effect: ({ payload }, listenerApi) => handler(payload, listenerApi),
  });
}

export function createListeners(extra) {
  const listenerMiddleware = createListenerMiddleware({ extra });
  listeners.forEach((options) => listenerMiddleware.startListening(options));
  return listenerMiddleware.middleware;
}
