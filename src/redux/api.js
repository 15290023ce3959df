import { createApi } from '@reduxjs/toolkit/query/react';

import { toApiError } from '../api/apiError';

/** @param {string | import('../api/client').ApiRequest} request A string is the URL of a GET. */
async function baseQuery(request, { extra, signal }) {
  const options = typeof request === 'string' ? { url: request } : request;
  try {
    return { data: await extra.apiClient.sendRequest({ ...options, signal }) };
  } catch (error) {
    return { error: toApiError(error) };
  }
}

/** The one RTK Query API. Each file of ./endpoints injects the endpoints of one resource. */
export const api = createApi({
  baseQuery,
  endpoints: () => ({}),
  // Events may have been lost while the socket was closed; see ./realtime.js.
  refetchOnReconnect: true,
  tagTypes: [
    'Ad',
    'AiEvent',
    'Campaign',
    'Channel',
    'Contact',
    'Conversation',
    'ConversationCounts',
    'Deal',
    'Draft',
    'Knowledge',
    'LearnedExample',
    'Message',
    'Organization',
    'Pipeline',
    'Report',
    'SavedReply',
    'Stage',
    'StageEvent',
    'User',
  ],
});
