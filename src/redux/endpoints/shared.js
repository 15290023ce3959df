import { api } from '../api';
import { updateCachedQueries, upsertItem } from '../cacheUpdates';
import { onRealtimeEvent } from '../listeners';
import { registerOfflinePolicy } from '../offlineCache';
import { getListItems } from '../paging';

/** The reference data that every area reads. Each list is cached as a plain array. */
export const sharedApi = api.injectEndpoints({
  endpoints: (build) => {
    const buildListQuery = (url, providesTags) =>
      build.query({ query: () => url, transformResponse: getListItems, providesTags });
    return {
      getOrganization: build.query({
        query: () => '/organization',
        providesTags: ['Organization'],
      }),
      getKnowledgeSummary: build.query({
        query: () => '/knowledge/summary',
        providesTags: ['Knowledge'],
      }),
      listUsers: buildListQuery('/users', ['User']),
      listChannels: buildListQuery('/channels', ['Channel']),
      listStages: buildListQuery('/stages', ['Stage']),
      listCurrencies: buildListQuery('/currencies'),
    };
  },
});

export const {
  useGetOrganizationQuery,
  useGetKnowledgeSummaryQuery,
  useListUsersQuery,
  useListChannelsQuery,
  useListStagesQuery,
  useListCurrenciesQuery,
} = sharedApi;

['getOrganization', 'listUsers', 'listChannels', 'listStages', 'listCurrencies'].forEach(
  (endpointName) => registerOfflinePolicy(endpointName),
);

export const cacheOrganization = (organization) =>
  updateCachedQueries('getOrganization', () => organization);

/** @param {import('../../api/schema').components['schemas']['User']} user */
export const cacheUser = (user) =>
  updateCachedQueries('listUsers', (users) => upsertItem(users, user));

/** @param {import('../../api/schema').components['schemas']['Channel']} channel */
export const cacheChannel = (channel) =>
  updateCachedQueries('listChannels', (channels) => upsertItem(channels, channel));

onRealtimeEvent('organization.updated', ({ organization }, { dispatch }) =>
  dispatch(cacheOrganization(organization)),
);
onRealtimeEvent('user.updated', ({ user }, { dispatch }) => dispatch(cacheUser(user)));
onRealtimeEvent('channel.status', ({ channel }, { dispatch }) => dispatch(cacheChannel(channel)));
onRealtimeEvent('stages.updated', (_event, { dispatch }) =>
  dispatch(api.util.invalidateTags(['Stage'])),
);
