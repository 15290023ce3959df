import { api } from '../api';
import { registerOfflinePolicy } from '../offlineCache';
import { getListItems } from '../paging';

const templatesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Takes a channel ID and answers with an array of Template. */
    listTemplates: build.query({
      query: (channelId) => `/channels/${channelId}/templates`,
      transformResponse: getListItems,
    }),
  }),
});

export const { useListTemplatesQuery } = templatesApi;

registerOfflinePolicy('listTemplates', { maxEntries: 5 });
