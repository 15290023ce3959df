import { createAction, isAnyOf } from '@reduxjs/toolkit';

import { fetchPages } from '../../api/fetchPages';
import { api } from '../api';
import { compareTimestamps, selectCachedQueries, updateCachedQueries } from '../cacheUpdates';
import { onRealtimeEvent, onReconnect, registerListener } from '../listeners';
import { registerOfflinePolicy } from '../offlineCache';
import { cursorPaging, findPageItem, removePageItem, upsertPageItem } from '../paging';
import { selectCurrentUser } from '../sessionSlice';

/** @typedef {import('../../api/schema').components['schemas']['Message']} Message */

const CUSTOMER_REACTOR_ID = 'customer';

/** The payload is a Message that the server has stored. */
export const messageReceived = createAction('messages/received');

/** The order of a timeline: newest first. */
export function compareMessages(first, second) {
  return compareTimestamps(second.createdAt, first.createdAt) || second.sequence - first.sequence;
}

/**
 * The emoji that a teammate put on `message`. A platform keeps one reaction for the business.
 *
 * @param {Message} message
 */
export function getTeamReaction({ reactions }) {
  return Object.keys(reactions).find((emoji) =>
    reactions[emoji].some((reactorId) => reactorId !== CUSTOMER_REACTOR_ID),
  );
}

function replaceTeamReaction({ reactions }, emoji, userId) {
  const customerEmoji = Object.keys(reactions).find((key) =>
    reactions[key].includes(CUSTOMER_REACTOR_ID),
  );
  const customerReactions = customerEmoji ? { [customerEmoji]: [CUSTOMER_REACTOR_ID] } : {};
  return emoji
    ? { ...customerReactions, [emoji]: [...(customerReactions[emoji] ?? []), userId] }
    : customerReactions;
}

// Storing an equal copy would re-render its bubble for nothing.
function isUpdate(message, cachedCopy) {
  return (
    compareTimestamps(message.updatedAt, cachedCopy.updatedAt) >= 0 &&
    JSON.stringify(message) !== JSON.stringify(cachedCopy)
  );
}

function updateTimeline(data, message) {
  const cachedCopy = findPageItem(data, message.id);
  if (message.removed) {
    removePageItem(data, message.id);
  } else if (!cachedCopy || isUpdate(message, cachedCopy)) {
    upsertPageItem(data, message, compareMessages);
  }
}

/** @param {Message} message Written to its cached timeline, unless a newer copy is there. */
export function receiveMessage(message) {
  return (dispatch) => {
    dispatch(
      updateCachedQueries('listMessages', (data, conversationId) => {
        if (conversationId === message.conversationId) {
          updateTimeline(data, message);
        }
      }),
    );
    dispatch(messageReceived(message));
  };
}

export const messagesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Takes a conversation's ID. */
    listMessages: build.infiniteQuery({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: `/conversations/${queryArg}/messages`,
        params: { cursor: pageParam },
      }),
      providesTags: (_result, _error, conversationId) => [{ type: 'Message', id: conversationId }],
    }),
    getFullText: build.query({ query: (messageId) => `/messages/${messageId}/full-text` }),
    editMessage: build.mutation({
      query: ({ messageId, text }) => ({
        url: `/messages/${messageId}`,
        method: 'PATCH',
        body: { text },
      }),
    }),
    deleteMessage: build.mutation({
      query: (messageId) => ({ url: `/messages/${messageId}`, method: 'DELETE' }),
    }),
    retryMessage: build.mutation({
      query: (messageId) => ({ url: `/messages/${messageId}/retry`, method: 'POST' }),
    }),
    markReplyWrong: build.mutation({
      query: (messageId) => ({ url: `/messages/${messageId}/mark-wrong`, method: 'POST' }),
    }),
    /** Takes `{message, emoji}`; a null `emoji` removes the reaction. */
    setReaction: build.mutation({
      query: ({ message, emoji }) => ({
        url: `/messages/${message.id}/reaction`,
        method: 'PUT',
        body: { emoji },
      }),
      async onQueryStarted({ message, emoji }, { dispatch, getState, queryFulfilled }) {
        const reactions = replaceTeamReaction(message, emoji, selectCurrentUser(getState()).id);
        dispatch(receiveMessage({ ...message, reactions }));
        const result = await queryFulfilled.catch(() => null);
        dispatch(receiveMessage(result?.data ?? message));
      },
    }),
    reportPresence: build.mutation({
      query: ({ conversationId, state }) => ({
        url: `/conversations/${conversationId}/presence`,
        method: 'POST',
        body: { state },
      }),
    }),
  }),
});

export const {
  useDeleteMessageMutation,
  useEditMessageMutation,
  useGetFullTextQuery,
  useListMessagesInfiniteQuery,
  useMarkReplyWrongMutation,
  useReportPresenceMutation,
  useRetryMessageMutation,
  useSetReactionMutation,
} = messagesApi;

registerOfflinePolicy('listMessages', { maxEntries: 50 });

['message.new', 'message.updated'].forEach((type) =>
  onRealtimeEvent(type, ({ message }, { dispatch }) => dispatch(receiveMessage(message))),
);

registerListener({
  matcher: isAnyOf(
    messagesApi.endpoints.editMessage.matchFulfilled,
    messagesApi.endpoints.deleteMessage.matchFulfilled,
    messagesApi.endpoints.retryMessage.matchFulfilled,
    messagesApi.endpoints.markReplyWrong.matchFulfilled,
  ),
  effect: ({ payload }, { dispatch }) => dispatch(receiveMessage(payload)),
});

async function catchUpTimeline(conversationId, since, { dispatch, extra }) {
  const request = { url: `/conversations/${conversationId}/messages`, params: { since } };
  const { items, isComplete } = await fetchPages(extra.apiClient, request);
  if (isComplete) {
    items.forEach((message) => dispatch(receiveMessage(message)));
  } else {
    dispatch(api.util.invalidateTags([{ type: 'Message', id: conversationId }]));
  }
}

onReconnect(({ since }, listenerApi) =>
  Promise.all(
    selectCachedQueries(listenerApi.getState(), 'listMessages').map(({ args: conversationId }) =>
      catchUpTimeline(conversationId, since, listenerApi),
    ),
  ),
);
