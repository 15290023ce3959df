import { api } from '../api';

const PAGE_SIZE = 100;

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    registerDevice: build.mutation({
      query: (token) => ({ url: '/devices', method: 'POST', body: { token } }),
    }),
    /** A mutation, because each result is consumed once and must not be cached. */
    fetchPendingNotifications: build.mutation({
      query: (cursor) => ({ url: '/notifications', params: { cursor, limit: PAGE_SIZE } }),
    }),
    acknowledgeNotifications: build.mutation({
      query: (ids) => ({ url: '/notifications/acknowledge', method: 'POST', body: { ids } }),
    }),
    sendTestNotification: build.mutation({
      query: () => ({ url: '/notifications/test', method: 'POST' }),
    }),
  }),
});

export const { useRegisterDeviceMutation, useSendTestNotificationMutation } = notificationsApi;
