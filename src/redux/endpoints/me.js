import { api } from '../api';
import { onRealtimeEvent, registerListener } from '../listeners';
import { selectCurrentUser, userReceived } from '../sessionSlice';

const meApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCurrentUser: build.query({ query: () => '/me', providesTags: ['User'] }),
    /** Takes a ProfilePatch, shows it at once, and rolls it back on failure. */
    updateCurrentUser: build.mutation({
      query: (body) => ({ url: '/me', method: 'PATCH', body }),
      async onQueryStarted(patch, { dispatch, getState, queryFulfilled }) {
        const user = selectCurrentUser(getState());
        dispatch(userReceived({ ...user, ...patch }));
        const { data } = await queryFulfilled.catch(() => ({ data: user }));
        dispatch(userReceived(data));
      },
    }),
  }),
});

export const { useGetCurrentUserQuery, useUpdateCurrentUserMutation } = meApi;

registerListener({
  matcher: meApi.endpoints.getCurrentUser.matchFulfilled,
  effect: ({ payload }, { dispatch }) => void dispatch(userReceived(payload)),
});

onRealtimeEvent('user.updated', ({ user }, { dispatch }) => dispatch(userReceived(user)));
