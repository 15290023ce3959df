import { api } from '../api';
import { onRealtimeEvent } from '../listeners';
import { registerOfflinePolicy } from '../offlineCache';
import { getListItems } from '../paging';

const savedRepliesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** The result is an array of SavedReply, sorted by title. */
    listSavedReplies: build.query({
      query: () => '/saved-replies',
      transformResponse: getListItems,
      providesTags: ['SavedReply'],
    }),
    /** Takes a SavedReplyInput, with the `id` of the saved reply to replace, if any. */
    storeSavedReply: build.mutation({
      query: ({ id, ...body }) =>
        id
          ? { url: `/saved-replies/${id}`, method: 'PUT', body }
          : { url: '/saved-replies', method: 'POST', body },
      invalidatesTags: ['SavedReply'],
    }),
    deleteSavedReply: build.mutation({
      query: (id) => ({ url: `/saved-replies/${id}`, method: 'DELETE' }),
      invalidatesTags: ['SavedReply'],
    }),
  }),
});

export const { useListSavedRepliesQuery, useStoreSavedReplyMutation, useDeleteSavedReplyMutation } =
  savedRepliesApi;

registerOfflinePolicy('listSavedReplies');

onRealtimeEvent('saved_replies.updated', (_event, { dispatch }) =>
  dispatch(api.util.invalidateTags(['SavedReply'])),
);
