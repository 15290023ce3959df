import { api } from '../api';
import { compareTimestamps, updateCachedQueries } from '../cacheUpdates';
import { onRealtimeEvent } from '../listeners';
import { registerOfflinePolicy } from '../offlineCache';
import { cursorPaging, upsertPageItem } from '../paging';

const campaignsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listCampaigns: build.infiniteQuery({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam }) => ({ url: '/campaigns', params: { cursor: pageParam } }),
      providesTags: ['Campaign'],
    }),
    getCampaign: build.query({
      query: (campaignId) => `/campaigns/${campaignId}`,
      providesTags: ['Campaign'],
    }),
    /** Takes a CampaignPreviewInput and answers with a CampaignPreview. */
    previewCampaign: build.query({
      query: (body) => ({ url: '/campaigns/preview', method: 'POST', body }),
      keepUnusedDataFor: 0,
    }),
    /** Takes a CampaignInput. */
    createCampaign: build.mutation({
      query: (body) => ({ url: '/campaigns', method: 'POST', body }),
      invalidatesTags: ['Campaign'],
    }),
    cancelCampaign: build.mutation({
      query: (campaignId) => ({ url: `/campaigns/${campaignId}/cancel`, method: 'POST' }),
      invalidatesTags: ['Campaign'],
    }),
  }),
});

export const {
  useListCampaignsInfiniteQuery,
  useGetCampaignQuery,
  usePreviewCampaignQuery,
  useCreateCampaignMutation,
  useCancelCampaignMutation,
} = campaignsApi;

registerOfflinePolicy('listCampaigns');
registerOfflinePolicy('getCampaign', { maxEntries: 10 });

const compareNewestFirst = (first, second) => compareTimestamps(second.createdAt, first.createdAt);

onRealtimeEvent('campaign.updated', ({ campaign }, { dispatch }) => {
  dispatch(
    updateCachedQueries('listCampaigns', (data) =>
      upsertPageItem(data, campaign, compareNewestFirst),
    ),
  );
  dispatch(
    updateCachedQueries('getCampaign', (cached) => (cached.id === campaign.id ? campaign : cached)),
  );
});
