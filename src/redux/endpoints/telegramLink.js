import { api } from '../api';

const url = '/me/telegram-link';

const telegramLinkApi = api.injectEndpoints({
  endpoints: (build) => ({
    createTelegramLink: build.mutation({ query: () => ({ url, method: 'POST' }) }),
    deleteTelegramLink: build.mutation({
      query: () => ({ url, method: 'DELETE' }),
      invalidatesTags: ['User'],
    }),
  }),
});

export const { useCreateTelegramLinkMutation, useDeleteTelegramLinkMutation } = telegramLinkApi;
