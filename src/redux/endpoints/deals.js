import { EXPORT_TIMEOUT_MS } from '../../api/client';
import { api } from '../api';
import { compareTimestamps } from '../cacheUpdates';
import { createEntityCache } from '../entityCache';
import { onRealtimeEvent, registerListener } from '../listeners';
import { registerOfflinePolicy } from '../offlineCache';
import {
  cursorPaging,
  findPageItem,
  getListItems,
  removePageItem,
  replacePageItem,
  upsertPageItem,
} from '../paging';
import { createThrottledInvalidation } from '../throttledInvalidation';

/** @typedef {import('../../api/schema').components['schemas']['Deal']} Deal */

const totalsOutdated = createThrottledInvalidation('deals/totalsOutdated', ['Pipeline']);

const getHistoryTag = (dealId) => ({ type: 'StageEvent', id: dealId });
const getLastMoveTime = (deal) => deal.closedAt ?? deal.stageChangedAt;
const compareDeals = (first, second) =>
  compareTimestamps(getLastMoveTime(second), getLastMoveTime(first));

/** @param {Deal} deal */
function updateList(data, deal, listArgs) {
  const isMatch = Object.entries(listArgs).every(([key, value]) => !value || deal[key] === value);
  if (!isMatch) {
    removePageItem(data, deal.id);
  } else if (findPageItem(data, deal.id)) {
    replacePageItem(data, deal);
  } else {
    upsertPageItem(data, deal, compareDeals);
  }
}

const dealCache = createEntityCache({
  listEndpoint: 'listDeals',
  itemEndpoint: 'getDeal',
  updateList,
});

const dealsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Takes `{stageId, contactId, conversationId, outcome}`, each optional. */
    listDeals: build.infiniteQuery({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: '/deals',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Deal'],
    }),
    getDeal: build.query({
      query: (dealId) => `/deals/${dealId}`,
      providesTags: (_result, _error, id) => [{ type: 'Deal', id }],
      onQueryStarted: dealCache.seedItemQuery,
    }),
    listDealHistory: build.infiniteQuery({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: dealId, pageParam }) => ({
        url: `/deals/${dealId}/history`,
        params: { cursor: pageParam },
      }),
      providesTags: (_result, _error, dealId) => [getHistoryTag(dealId)],
    }),
    getPipeline: build.query({
      query: () => '/pipeline',
      transformResponse: getListItems,
      providesTags: ['Pipeline'],
    }),
    /** Takes a DealInput. */
    createDeal: build.mutation({
      query: (body) => ({ url: '/deals', method: 'POST', body }),
      invalidatesTags: ['Pipeline'],
    }),
    /** Takes `dealId` and the fields of a DealPatch. A stage move shows at once. */
    updateDeal: build.mutation({
      query: ({ dealId, ...body }) => ({ url: `/deals/${dealId}`, method: 'PATCH', body }),
      invalidatesTags: (_result, _error, { dealId }) => ['Pipeline', getHistoryTag(dealId)],
      async onQueryStarted({ dealId, stageId }, { dispatch, getState, queryFulfilled }) {
        const previous = stageId && dealCache.selectItem(getState(), dealId);
        if (previous) {
          const stageChangedAt = new Date().toISOString();
          dispatch(dealCache.storeItem({ ...previous, stageId, stageChangedAt }));
        }
        const { data } = await queryFulfilled.catch(() => ({ data: previous }));
        if (data) {
          dispatch(dealCache.storeItem(data));
        }
      },
    }),
    exportDeals: build.mutation({
      query: () => ({ url: '/deals/export', method: 'POST', timeout: EXPORT_TIMEOUT_MS }),
    }),
  }),
});

export const {
  useListDealsInfiniteQuery,
  useGetDealQuery,
  useListDealHistoryInfiniteQuery,
  useGetPipelineQuery,
  useCreateDealMutation,
  useUpdateDealMutation,
  useExportDealsMutation,
} = dealsApi;

registerOfflinePolicy('listDeals', { maxEntries: 80 });
registerOfflinePolicy('getDeal', { maxEntries: 30 });
registerOfflinePolicy('listDealHistory', { maxEntries: 30, maxPages: 1 });
registerOfflinePolicy('getPipeline');

registerListener({
  matcher: dealsApi.endpoints.createDeal.matchFulfilled,
  effect: ({ payload }, { dispatch }) => dispatch(dealCache.storeItem(payload)),
});

onRealtimeEvent('deal.updated', ({ deal }, { dispatch }) => {
  dispatch(dealCache.storeItem(deal));
  dispatch(api.util.invalidateTags([getHistoryTag(deal.id)]));
  dispatch(totalsOutdated());
});

onRealtimeEvent('deal.removed', ({ removedId }, { dispatch }) => {
  dispatch(dealCache.removeListItem(removedId));
  dispatch(api.util.invalidateTags([{ type: 'Deal', id: removedId }]));
  dispatch(totalsOutdated());
});

// Removing a stage moves its deals with no event for each of them.
onRealtimeEvent('stages.updated', (_event, { dispatch }) =>
  dispatch(api.util.invalidateTags(['Deal', 'Pipeline', 'StageEvent'])),
);
