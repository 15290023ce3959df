import { createAction, createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';

/** The payload is a RealtimeEvent. */
export const realtimeEventReceived = createAction('realtime/eventReceived');

/** The socket is open, and events after the server time `payload.since` may have been missed. */
export const realtimeConnected = createAction('realtime/connected');

/** Like realtimeConnected, for a socket that stayed open: a server crash can also lose an event. */
export const catchUpRequested = createAction('realtime/catchUpRequested');

const listeners = [];

/**
 * Declares a listener, with the options of Redux Toolkit's `startListening`. Call it at module
 * level. Its `listenerApi.extra` is the thunks' extra argument; see ./store.js.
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

/**
 * Calls `handler({since}, listenerApi)` each time the socket opens, the first time included, and
 * about every two minutes while it stays open.
 */
export function onReconnect(handler) {
  registerListener({
    matcher: isAnyOf(realtimeConnected, catchUpRequested),
    effect: ({ payload }, listenerApi) => handler(payload, listenerApi),
  });
}

export function createListeners(extra) {
  const listenerMiddleware = createListenerMiddleware({ extra });
  listeners.forEach((options) => listenerMiddleware.startListening(options));
  return listenerMiddleware.middleware;
}
