import { api } from '../api';
import { selectCachedQueries, updateCachedQueries } from '../cacheUpdates';
import { conversationCache } from '../conversationCache';
import { onRealtimeEvent, registerListener } from '../listeners';
import { registerOfflinePolicy } from '../offlineCache';
import { receiveMessage } from './messages';

// A decided draft never becomes pending again, so a late copy must not revive its card.
function cacheDraft(draft) {
  return updateCachedQueries('getDraft', (copy) =>
    copy.id === draft.id && copy.state === 'pending' ? draft : undefined,
  );
}

/** Stores a new draft ahead of its query, so that its card needs no request. */
function receivePendingDraft(draft) {
  return (dispatch, getState) => {
    const isCached = (endpointName, id) =>
      selectCachedQueries(getState(), endpointName).some(({ args }) => args === id);
    if (isCached('getDraft', draft.id)) {
      dispatch(cacheDraft(draft));
    } else if (isCached('listMessages', draft.conversationId)) {
      const entry = { endpointName: 'getDraft', arg: draft.id, value: draft };
      dispatch(api.util.upsertQueryEntries([entry]));
    }
  };
}

/** A mutation that takes `{draft, ...body}`. `getUpdates(result, draft)` lists what to dispatch. */
function buildDraftMutation(build, path, getUpdates) {
  return build.mutation({
    query: ({ draft, ...body }) => ({
      url: `/drafts/${draft.id}/${path}`,
      method: 'POST',
      body: Object.keys(body).length > 0 ? body : undefined,
    }),
    invalidatesTags: (_result, error, { draft }) =>
      error?.code === 'draft_not_pending'
        ? [
            { type: 'Draft', id: draft.id },
            { type: 'Conversation', id: draft.conversationId },
          ]
        : [],
    async onQueryStarted({ draft }, { dispatch, queryFulfilled }) {
      const result = await queryFulfilled.catch(() => null);
      if (result) {
        getUpdates(result.data, draft).forEach((update) => dispatch(update));
      }
    },
  });
}

const draftsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDraft: build.query({
      query: (draftId) => `/drafts/${draftId}`,
      providesTags: (_result, _error, id) => [{ type: 'Draft', id }],
    }),
    approveDraft: buildDraftMutation(build, 'approve', (message, draft) => [
      receiveMessage(message),
      cacheDraft({ ...draft, state: 'approved' }),
    ]),
    editDraft: buildDraftMutation(build, 'edit', (message, draft) => [
      receiveMessage(message),
      cacheDraft({ ...draft, state: 'edited_sent' }),
    ]),
    discardDraft: buildDraftMutation(build, 'discard', (draft) => [cacheDraft(draft)]),
    chooseDraftAnswer: buildDraftMutation(build, 'choose-answer', (draft) => [cacheDraft(draft)]),
    suggestReply: build.mutation({
      query: (conversationId) => ({
        url: `/conversations/${conversationId}/suggestion`,
        method: 'POST',
      }),
    }),
  }),
});

export const {
  useApproveDraftMutation,
  useChooseDraftAnswerMutation,
  useDiscardDraftMutation,
  useEditDraftMutation,
  useGetDraftQuery,
  useSuggestReplyMutation,
} = draftsApi;

registerOfflinePolicy('getDraft', { maxEntries: 50 });

onRealtimeEvent('draft.pending', ({ draft }, { dispatch }) => dispatch(receivePendingDraft(draft)));
onRealtimeEvent('draft.superseded', ({ draft }, { dispatch }) => dispatch(cacheDraft(draft)));

registerListener({
  matcher: draftsApi.endpoints.suggestReply.matchFulfilled,
  effect: ({ payload: draft }, { dispatch, getState }) => {
    dispatch(receivePendingDraft(draft));
    const conversation = conversationCache.selectItem(getState(), draft.conversationId);
    if (conversation && !conversation.pendingDraftId) {
      dispatch(conversationCache.storeItem({ ...conversation, pendingDraftId: draft.id }));
    }
  },
});
