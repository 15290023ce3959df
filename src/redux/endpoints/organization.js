import { api } from '../api';
import { registerListener } from '../listeners';
import { getListItems } from '../paging';
import { cacheOrganization } from './shared';

const organizationApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Takes an OrganizationPatch. */
    updateOrganization: build.mutation({
      query: (body) => ({ url: '/organization', method: 'PATCH', body }),
    }),
    listCountries: build.query({
      query: (locale) => ({ url: '/countries', params: { locale } }),
      transformResponse: getListItems,
    }),
  }),
});

export const { useUpdateOrganizationMutation, useListCountriesQuery } = organizationApi;

registerListener({
  matcher: organizationApi.endpoints.updateOrganization.matchFulfilled,
  effect: ({ payload }, { dispatch }) => dispatch(cacheOrganization(payload)),
});
