import { AxiosError, create } from 'axios';

import { createTokenManager } from './tokenManager';

/**
 * @typedef {object} ApiRequest
 * @property {string} url
 * @property {string} [method]
 * @property {object} [params] Null and undefined values are left out.
 * @property {object} [body] Sent as JSON.
 * @property {import('../services/filePickers').LocalFile} [file] Sent as the multipart field `file`.
 * @property {(ratio: number) => void} [onProgress] Reports the upload, from 0 to 1.
 * @property {number} [timeout] In milliseconds.
 * @property {boolean} [isPublic] The route needs no access token.
 * @property {AbortSignal} [signal]
 */

const REQUEST_TIMEOUT_MS = 30_000;
const UPLOAD_TIMEOUT_MS = 600_000;
export const EXPORT_TIMEOUT_MS = 180_000;

/** Android reports a request that timed out as a network error, so the elapsed time decides. */
async function sendWithTimeoutDetection(http, config) {
  const startTime = Date.now();
  try {
    return await http.request(config);
  } catch (error) {
    if (error.code === AxiosError.ERR_NETWORK && Date.now() - startTime >= error.config.timeout) {
      error.code = AxiosError.ETIMEDOUT;
    }
    throw error;
  }
}

export function createApiClient({ services, onRefresh, onExpire }) {
  const http = create({
    baseURL: services.apiUrl,
    adapter: services.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
  });
  const tokenManager = createTokenManager({
    tokenStorage: services.tokenStorage,
    requestRefresh: async (refreshToken) =>
      (await http.post('/auth/refresh', { refreshToken })).data,
    onRefresh,
    onExpire,
  });

  async function createUploadConfig(file, onProgress) {
    const data = new FormData();
    await services.files.appendToFormData(data, 'file', file);
    return {
      data,
      // Android refuses a FormData body under any other content type.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
    };
  }

  async function sendAuthorized(config) {
    const sendWithToken = (token) =>
      sendWithTimeoutDetection(http, {
        ...config,
        headers: { ...config.headers, Authorization: `Bearer ${token}` },
      });
    const accessToken = await tokenManager.getAccessToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (error.response?.status !== 401) {
        throw error;
      }
      return sendWithToken(await tokenManager.refreshAccessToken(accessToken));
    }
  }

  /** @param {ApiRequest} request */
  async function sendRequest({ body, file, onProgress, isPublic, ...options }) {
    const bodyConfig = file ? await createUploadConfig(file, onProgress) : { data: body };
    const config = { ...bodyConfig, ...options };
    const response = await (isPublic
      ? sendWithTimeoutDetection(http, config)
      : sendAuthorized(config));
    return response.status === 204 ? null : response.data;
  }

  return { sendRequest, tokenManager };
}
