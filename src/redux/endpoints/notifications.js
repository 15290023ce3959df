import { api } from '../api';

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    registerDevice: build.mutation({
      query: (token) => ({ url: '/devices', method: 'POST', body: { token } }),
    }),
    acknowledgeNotifications: build.mutation({
      query: (ids) => ({ url: '/notifications/acknowledge', method: 'POST', body: { ids } }),
    }),
    sendTestNotification: build.mutation({
      query: () => ({ url: '/notifications/test', method: 'POST' }),
    }),
  }),
});

export const { useSendTestNotificationMutation } = notificationsApi;
