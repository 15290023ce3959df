import { createAction } from '@reduxjs/toolkit';

import { conversationsApi } from './endpoints/conversations';
import { onRealtimeEvent, registerListener } from './listeners';

const { getConversation } = conversationsApi.endpoints;

/** The payload is the ID of a conversation that was erased with its contact. */
export const conversationErased = createAction('conversations/erased');

/**
 * Whether a copy of a conversation, or the `error` of its request, shows that it was erased.
 *
 * @param {import('../api/schema').components['schemas']['Conversation']} conversation
 */
export function isErased(conversation, error) {
  return error?.code === 'not_found' || Boolean(conversation?.deleted && !conversation.contactName);
}

/** Asks the server for a conversation, which dispatches conversationErased if it is gone. */
export function checkConversation(conversationId) {
  return getConversation.initiate(conversationId, { subscribe: false, forceRefetch: true });
}

onRealtimeEvent('conversation.updated', ({ conversation }, { dispatch }) => {
  if (isErased(conversation)) {
    dispatch(conversationErased(conversation.id));
  }
});

registerListener({
  predicate: (action) =>
    (getConversation.matchFulfilled(action) && isErased(action.payload)) ||
    (getConversation.matchRejected(action) && isErased(undefined, action.payload)),
  effect: ({ meta }, { dispatch }) => dispatch(conversationErased(meta.arg.originalArgs)),
});
