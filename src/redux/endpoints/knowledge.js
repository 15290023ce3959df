import { api } from '../api';
import { registerOfflinePolicy } from '../offlineCache';
import { cursorPaging, getListItems } from '../paging';

const UNANSWERED_TAG = { type: 'Knowledge', id: 'unanswered' };

// An entry's own query is left out: after a deletion its refetch would fail.
const ENTRY_DEPENDENT_TAGS = ['Knowledge', 'Ad'];

const buildMatchRequest = (text) => ({ url: '/knowledge/match', method: 'POST', body: { text } });

const knowledgeApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Takes `{q}`, which is optional. */
    listKnowledge: build.infiniteQuery({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: '/knowledge',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Knowledge'],
    }),
    getKnowledgeEntry: build.query({
      query: (entryId) => `/knowledge/${entryId}`,
      keepUnusedDataFor: 0,
    }),
    /** Takes a KnowledgeEntryInput. */
    createKnowledgeEntry: build.mutation({
      query: (body) => ({ url: '/knowledge', method: 'POST', body }),
      invalidatesTags: ENTRY_DEPENDENT_TAGS,
    }),
    /** Takes `entryId` and a KnowledgeEntryPatch. */
    updateKnowledgeEntry: build.mutation({
      query: ({ entryId, ...body }) => ({ url: `/knowledge/${entryId}`, method: 'PATCH', body }),
      invalidatesTags: ENTRY_DEPENDENT_TAGS,
    }),
    deleteKnowledgeEntry: build.mutation({
      query: (entryId) => ({ url: `/knowledge/${entryId}`, method: 'DELETE' }),
      invalidatesTags: ENTRY_DEPENDENT_TAGS,
    }),
    importKnowledge: build.mutation({
      query: (file) => ({ url: '/knowledge/import', method: 'POST', file }),
      invalidatesTags: ENTRY_DEPENDENT_TAGS,
    }),
    matchKnowledge: build.mutation({ query: buildMatchRequest }),
    /** Like matchKnowledge, but matches again whenever the knowledge changes. */
    getKnowledgeMatch: build.query({
      query: buildMatchRequest,
      providesTags: ['Knowledge'],
      keepUnusedDataFor: 0,
    }),
    listStarterTopics: build.query({
      query: (locale) => ({ url: '/knowledge/starters', params: { locale } }),
      transformResponse: getListItems,
    }),
    listUnansweredQuestions: build.query({
      query: () => '/knowledge/unanswered',
      transformResponse: getListItems,
      providesTags: [UNANSWERED_TAG],
    }),
    dismissUnansweredQuestions: build.mutation({
      query: (ids) => ({ url: '/knowledge/unanswered/dismiss', method: 'POST', body: { ids } }),
      invalidatesTags: [UNANSWERED_TAG],
    }),
    /** Takes an entry's ID. */
    listLearnedExamples: build.infiniteQuery({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: `/knowledge/${queryArg}/examples`,
        params: { cursor: pageParam },
      }),
      providesTags: ['LearnedExample'],
    }),
    deleteLearnedExample: build.mutation({
      query: (exampleId) => ({ url: `/learned-examples/${exampleId}`, method: 'DELETE' }),
      invalidatesTags: ['LearnedExample', 'Knowledge'],
    }),
    listAds: build.infiniteQuery({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam }) => ({ url: '/ads', params: { cursor: pageParam } }),
      providesTags: ['Ad'],
    }),
    /** Takes `adId` and an AdPatch. */
    updateAd: build.mutation({
      query: ({ adId, ...body }) => ({ url: `/ads/${adId}`, method: 'PATCH', body }),
      invalidatesTags: ['Ad'],
    }),
  }),
});

registerOfflinePolicy('listKnowledge', { maxEntries: 1, shouldPersist: ({ q }) => !q });

export const {
  useCreateKnowledgeEntryMutation,
  useDeleteKnowledgeEntryMutation,
  useDeleteLearnedExampleMutation,
  useDismissUnansweredQuestionsMutation,
  useGetKnowledgeEntryQuery,
  useGetKnowledgeMatchQuery,
  useImportKnowledgeMutation,
  useListAdsInfiniteQuery,
  useListKnowledgeInfiniteQuery,
  useListLearnedExamplesInfiniteQuery,
  useListStarterTopicsQuery,
  useListUnansweredQuestionsQuery,
  useMatchKnowledgeMutation,
  useUpdateAdMutation,
  useUpdateKnowledgeEntryMutation,
} = knowledgeApi;
