import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../api';
import { registerListener } from '../listeners';
import { userReceived } from '../sessionSlice';
import { cacheUser } from './shared';

const usersApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Takes a UserInput. */
    inviteUser: build.mutation({ query: (body) => ({ url: '/users', method: 'POST', body }) }),
    /** Takes `userId` and a UserPatch. */
    updateUser: build.mutation({
      query: ({ userId, ...body }) => ({ url: `/users/${userId}`, method: 'PATCH', body }),
    }),
    resendInvitation: build.mutation({
      query: (userId) => ({ url: `/users/${userId}/invite`, method: 'POST' }),
    }),
  }),
});

export const { useInviteUserMutation, useUpdateUserMutation, useResendInvitationMutation } =
  usersApi;

const { inviteUser, updateUser } = usersApi.endpoints;

registerListener({
  matcher: isAnyOf(inviteUser.matchFulfilled, updateUser.matchFulfilled),
  effect: ({ payload }, { dispatch }) => {
    dispatch(cacheUser(payload));
    dispatch(userReceived(payload));
  },
});
