import { EXPORT_TIMEOUT_MS } from '../../api/client';
import { api } from '../api';
import { registerOfflinePolicy } from '../offlineCache';
import { cursorPaging } from '../paging';

/** Every endpoint but listAiEvents takes a range: `{from, to}`, two inclusive ISO dates. */
const reportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getReport: build.query({
      query: (range) => ({ url: '/reports', params: range }),
      providesTags: ['Report'],
    }),
    exportReport: build.mutation({
      query: (range) => ({
        url: '/reports/export',
        method: 'POST',
        params: range,
        timeout: EXPORT_TIMEOUT_MS,
      }),
    }),
    listAiConversations: build.infiniteQuery({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: range, pageParam }) => ({
        url: '/reports/ai-conversations',
        params: { ...range, cursor: pageParam },
      }),
      // PagedList identifies an item by `id`.
      transformResponse: (page) => ({
        ...page,
        items: page.items.map((item) => ({ ...item, id: item.conversationId })),
      }),
      providesTags: ['AiEvent'],
    }),
    listAiEvents: build.infiniteQuery({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: conversationId, pageParam }) => ({
        url: `/conversations/${conversationId}/ai-events`,
        params: { cursor: pageParam },
      }),
      providesTags: ['AiEvent'],
    }),
  }),
});

export const {
  useGetReportQuery,
  useExportReportMutation,
  useListAiConversationsInfiniteQuery,
  useListAiEventsInfiniteQuery,
} = reportsApi;

registerOfflinePolicy('getReport', { maxEntries: 3 });
