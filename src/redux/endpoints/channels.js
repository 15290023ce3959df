import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../api';
import { registerListener } from '../listeners';
import { cacheChannel } from './shared';

/** A mutation that takes `{channelId, ...body}`. */
function buildMutation(build, { method = 'POST', path = '' }) {
  return build.mutation({
    query: ({ channelId, ...body }) => ({ url: `/channels/${channelId}${path}`, method, body }),
  });
}

const channelsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Takes a ChannelInput. */
    createChannel: build.mutation({
      query: (body) => ({ url: '/channels', method: 'POST', body }),
    }),
    updateChannel: buildMutation(build, { method: 'PATCH' }),
    reconnectChannel: buildMutation(build, { path: '/reconnect' }),
    disconnectChannel: build.mutation({
      query: (channelId) => ({ url: `/channels/${channelId}/disconnect`, method: 'POST' }),
    }),
    startPairing: buildMutation(build, { path: '/pairing' }),
    /** Takes `{channelId, attemptId}`. `attemptId` keeps each attempt in its own cache entry. */
    getPairing: build.query({
      query: ({ channelId }) => `/channels/${channelId}/pairing`,
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useCreateChannelMutation,
  useUpdateChannelMutation,
  useReconnectChannelMutation,
  useDisconnectChannelMutation,
  useStartPairingMutation,
  useGetPairingQuery,
} = channelsApi;

registerListener({
  matcher: isAnyOf(
    channelsApi.endpoints.createChannel.matchFulfilled,
    channelsApi.endpoints.updateChannel.matchFulfilled,
    channelsApi.endpoints.reconnectChannel.matchFulfilled,
    channelsApi.endpoints.disconnectChannel.matchFulfilled,
  ),
  effect: ({ payload }, { dispatch }) => dispatch(cacheChannel(payload)),
});
