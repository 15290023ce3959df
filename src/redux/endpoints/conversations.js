import { createAction } from '@reduxjs/toolkit';

import { fetchPages } from '../../api/fetchPages';
import { api } from '../api';
import { conversationCache } from '../conversationCache';
import { onRealtimeEvent, onReconnect, registerListener } from '../listeners';
import { registerOfflinePolicy } from '../offlineCache';
import { cursorPaging } from '../paging';
import { createThrottledInvalidation } from '../throttledInvalidation';
import { showErrorToast } from '../toastSlice';

const countsOutdated = createThrottledInvalidation('conversations/countsOutdated', [
  'ConversationCounts',
]);

/** The payload is the ID of a deleted conversation. */
export const restoreRequested = createAction('conversations/restoreRequested');

/** Stores a Conversation that came from the server. */
function receiveConversation(conversation) {
  return (dispatch) => {
    dispatch(conversationCache.storeItem(conversation));
    dispatch(countsOutdated());
  };
}

/**
 * A mutation that takes `{conversationId, ...body}` and answers with the Conversation. The result
 * of `getChanges(body)` shows at once and is rolled back on failure.
 */
function buildMutation(build, { method = 'POST', path = '', getChanges = (body) => body }) {
  return build.mutation({
    query: ({ conversationId, ...body }) => ({
      url: `/conversations/${conversationId}${path}`,
      method,
      body: Object.keys(body).length > 0 ? body : undefined,
    }),
    async onQueryStarted({ conversationId, ...body }, { dispatch, getState, queryFulfilled }) {
      const previous = conversationCache.selectItem(getState(), conversationId);
      if (previous) {
        dispatch(conversationCache.storeItem({ ...previous, ...getChanges(body) }));
      }
      const result = await queryFulfilled.catch(() => null);
      if (result) {
        dispatch(receiveConversation(result.data));
      } else if (previous) {
        dispatch(conversationCache.storeItem(previous));
      }
    },
  });
}

export const conversationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Takes `{filter, channelId, contactId, q}`, each optional. */
    listConversations: build.infiniteQuery({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: '/conversations',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Conversation'],
    }),
    getConversationCounts: build.query({
      query: () => '/conversations/counts',
      providesTags: ['ConversationCounts'],
    }),
    getConversation: build.query({
      query: (conversationId) => `/conversations/${conversationId}`,
      providesTags: (_result, _error, id) => [{ type: 'Conversation', id }],
      onQueryStarted: conversationCache.seedItemQuery,
    }),
    /** Takes a ConversationInput. */
    startConversation: build.mutation({
      query: (body) => ({ url: '/conversations', method: 'POST', body }),
    }),
    assignConversation: buildMutation(build, { path: '/assign' }),
    setReminder: buildMutation(build, { method: 'PUT', path: '/reminder' }),
    markConversationRead: buildMutation(build, {
      path: '/read',
      getChanges: () => ({ unreadCount: 0 }),
    }),
    takeOverConversation: buildMutation(build, {
      path: '/take-over',
      getChanges: () => ({ mode: 'human' }),
    }),
    returnConversationToAi: buildMutation(build, {
      path: '/return-to-ai',
      getChanges: () => ({ mode: 'ai' }),
    }),
    dismissConversation: buildMutation(build, {
      path: '/dismiss',
      getChanges: () => ({ needsReplySince: null, waitingSince: null, pendingDraftId: null }),
    }),
    deleteConversation: buildMutation(build, { method: 'DELETE' }),
    restoreConversation: buildMutation(build, { path: '/restore' }),
  }),
});

export const {
  useListConversationsInfiniteQuery,
  useGetConversationCountsQuery,
  useGetConversationQuery,
  useStartConversationMutation,
  useAssignConversationMutation,
  useSetReminderMutation,
  useMarkConversationReadMutation,
  useTakeOverConversationMutation,
  useReturnConversationToAiMutation,
  useDismissConversationMutation,
  useDeleteConversationMutation,
} = conversationsApi;

registerOfflinePolicy('listConversations', {
  maxEntries: 12,
  maxPages: 5,
  shouldPersist: ({ q, contactId }) => !q && !contactId,
});
registerOfflinePolicy('getConversation', { maxEntries: 50 });
registerOfflinePolicy('getConversationCounts');

onRealtimeEvent('conversation.updated', ({ conversation }, { dispatch }) =>
  dispatch(receiveConversation(conversation)),
);

registerListener({
  matcher: conversationsApi.endpoints.startConversation.matchFulfilled,
  effect: ({ payload }, { dispatch }) => dispatch(receiveConversation(payload)),
});

registerListener({
  actionCreator: restoreRequested,
  effect: async ({ payload: conversationId }, { dispatch }) => {
    const { restoreConversation } = conversationsApi.endpoints;
    const { error } = await dispatch(
      restoreConversation.initiate({ conversationId }, { track: false }),
    );
    if (error) {
      dispatch(showErrorToast(error));
    }
  },
});

onReconnect(async ({ since }, { dispatch, extra }) => {
  const request = { url: '/conversations/changes', params: { since } };
  const { items, isComplete } = await fetchPages(extra.apiClient, request);
  if (isComplete) {
    items.forEach((conversation) => dispatch(receiveConversation(conversation)));
  } else {
    // After a failure or a long absence, refetching the lists also leaves no gap.
    dispatch(api.util.invalidateTags(['Conversation', 'ConversationCounts']));
  }
});
