import { isAnyOf } from '@reduxjs/toolkit';

import { EXPORT_TIMEOUT_MS } from '../../api/client';
import { api } from '../api';
import { selectCachedQueries } from '../cacheUpdates';
import { createEntityCache } from '../entityCache';
import { onRealtimeEvent, registerListener } from '../listeners';
import { registerOfflinePolicy } from '../offlineCache';
import { cursorPaging, findPageItem, getListItems, replacePageItem } from '../paging';
import { createThrottledInvalidation } from '../throttledInvalidation';

const LIST_TAG = { type: 'Contact', id: 'LIST' };
const DUPLICATES_TAG = { type: 'Contact', id: 'DUPLICATES' };
const LINKED_TAGS = [LIST_TAG, 'Conversation', 'ConversationCounts', 'Deal', 'Pipeline'];

const listsOutdated = createThrottledInvalidation('contacts/listsOutdated', [LIST_TAG]);

const contactCache = createEntityCache({
  listEndpoint: 'listContacts',
  itemEndpoint: 'getContact',
  updateList: replacePageItem,
});

const contactsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Takes `{q}`, which is optional. */
    listContacts: build.infiniteQuery({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: '/contacts',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: [LIST_TAG],
    }),
    getContact: build.query({
      query: (contactId) => `/contacts/${contactId}`,
      providesTags: (_result, _error, id) => [{ type: 'Contact', id }],
      onQueryStarted: contactCache.seedItemQuery,
    }),
    listDuplicateContacts: build.query({
      query: (contactId) => `/contacts/${contactId}/duplicates`,
      transformResponse: getListItems,
      providesTags: [DUPLICATES_TAG],
    }),
    /** Takes a ContactInput. */
    createContact: build.mutation({
      query: (body) => ({ url: '/contacts', method: 'POST', body }),
      invalidatesTags: [LIST_TAG, DUPLICATES_TAG],
    }),
    /** Takes `contactId` and the fields of a ContactPatch. */
    updateContact: build.mutation({
      query: ({ contactId, ...body }) => ({ url: `/contacts/${contactId}`, method: 'PATCH', body }),
      invalidatesTags: [LIST_TAG, DUPLICATES_TAG, 'Deal'],
    }),
    undoContactField: build.mutation({
      query: ({ contactId, field }) => ({
        url: `/contacts/${contactId}/undo`,
        method: 'POST',
        body: { field },
      }),
      invalidatesTags: [DUPLICATES_TAG, 'Deal'],
    }),
    mergeContacts: build.mutation({
      query: ({ contactId, duplicateId }) => ({
        url: `/contacts/${contactId}/merge`,
        method: 'POST',
        body: { duplicateId },
      }),
      invalidatesTags: [...LINKED_TAGS, DUPLICATES_TAG],
    }),
    eraseContact: build.mutation({
      query: (contactId) => ({ url: `/contacts/${contactId}`, method: 'DELETE' }),
      invalidatesTags: LINKED_TAGS,
    }),
    /** Takes the ID of a CrmChange. */
    undoCrmChange: build.mutation({
      query: (changeId) => ({ url: `/crm-changes/${changeId}/undo`, method: 'POST' }),
      invalidatesTags: ['AiEvent', 'Contact', 'Deal', 'Pipeline', 'StageEvent'],
    }),
    /** Takes a LocalFile. */
    importContacts: build.mutation({
      query: (file) => ({ url: '/contacts/import', method: 'POST', file }),
      invalidatesTags: [LIST_TAG],
    }),
    exportContacts: build.mutation({
      query: () => ({ url: '/contacts/export', method: 'POST', timeout: EXPORT_TIMEOUT_MS }),
    }),
    extractCard: build.mutation({
      query: ({ file, onProgress }) => ({
        url: '/cards/extract',
        method: 'POST',
        file,
        onProgress,
      }),
    }),
  }),
});

export const {
  useListContactsInfiniteQuery,
  useGetContactQuery,
  useListDuplicateContactsQuery,
  useCreateContactMutation,
  useUpdateContactMutation,
  useUndoContactFieldMutation,
  useMergeContactsMutation,
  useEraseContactMutation,
  useUndoCrmChangeMutation,
  useImportContactsMutation,
  useExportContactsMutation,
  useExtractCardMutation,
} = contactsApi;

registerOfflinePolicy('listContacts', { maxPages: 10, shouldPersist: ({ q }) => !q });
registerOfflinePolicy('getContact', { maxEntries: 50 });

registerListener({
  matcher: isAnyOf(
    contactsApi.endpoints.updateContact.matchFulfilled,
    contactsApi.endpoints.undoContactField.matchFulfilled,
    contactsApi.endpoints.mergeContacts.matchFulfilled,
  ),
  effect: ({ payload }, { dispatch }) => dispatch(contactCache.storeItem(payload)),
});

onRealtimeEvent('contact.updated', ({ contact }, { dispatch, getState }) => {
  dispatch(contactCache.storeItem(contact));
  // Only the server knows whether a contact matches a search, and where it sorts.
  const isUnlisted = selectCachedQueries(getState(), 'listContacts').some(
    ({ data }) => !data || !findPageItem(data, contact.id),
  );
  if (isUnlisted) {
    dispatch(listsOutdated());
  }
});

onRealtimeEvent('contact.removed', ({ removedId }, { dispatch }) => {
  dispatch(contactCache.removeListItem(removedId));
  dispatch(api.util.invalidateTags([{ type: 'Contact', id: removedId }, DUPLICATES_TAG]));
});
