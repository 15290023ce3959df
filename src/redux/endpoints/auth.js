import { api } from '../api';
import { selectCurrentUser, signedIn, signedOut } from '../sessionSlice';

const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation({
      query: (body) => ({ url: '/auth/request-code', method: 'POST', body, isPublic: true }),
    }),
    verifyCode: build.mutation({
      // Returns only the user, so that the tokens never enter the store.
      async queryFn(body, { dispatch, extra }, _extraOptions, baseQuery) {
        const result = await baseQuery({
          url: '/auth/verify',
          method: 'POST',
          body,
          isPublic: true,
        });
        if (result.error) {
          return result;
        }
        await extra.apiClient.tokenManager.saveTokens(result.data);
        dispatch(signedIn(result.data.user));
        return { data: result.data.user };
      },
    }),
  }),
});

export const { useRequestCodeMutation, useVerifyCodeMutation } = authApi;

/** Forgets the user and everything cached for them. */
export function endSession({ isForced }) {
  return (dispatch, getState, { services }) => {
    if (!selectCurrentUser(getState())) {
      return;
    }
    dispatch(signedOut({ isForced }));
    dispatch(api.util.resetApiState());
    services.push.dismissAll();
    services.push.setBadgeCount(0);
  };
}

/** Signs out at once, also offline. The caller warns first of unsent messages. */
export function signOut() {
  return async (dispatch, _getState, { apiClient }) => {
    const tokens = await apiClient.tokenManager.loadTokens();
    dispatch(endSession({ isForced: false }));
    await apiClient.tokenManager.clearTokens();
    const body = { refreshToken: tokens?.refreshToken };
    // If this request fails, the session is left to expire: nobody holds its tokens any more.
    await apiClient
      .sendRequest({ url: '/auth/logout', method: 'POST', body, isPublic: true })
      .catch(() => {});
  };
}
