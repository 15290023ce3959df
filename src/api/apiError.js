import { AxiosError, isAxiosError } from 'axios';

/**
 * @typedef {object} ApiError
 * @property {number} status The HTTP status, or 0 when no response arrived.
 * @property {import('./schema').components['schemas']['ErrorCode'] | 'network' | 'timeout' | 'unknown'} code
 * @property {string} message Technical English, never shown to users.
 * @property {string} [field] The request field at fault.
 */

const TIMEOUT_CODES = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

// A reverse proxy answers these statuses without the API's error body.
const PROXY_ERROR_CODES = {
  413: 'payload_too_large',
  429: 'rate_limited',
  502: 'unavailable',
  503: 'unavailable',
  504: 'unavailable',
};

/** @returns {ApiError} */
export function toApiError(error) {
  const { message, response } = error;
  if (!isAxiosError(error)) {
    return { status: 0, code: 'unknown', message };
  }
  if (!response) {
    return { status: 0, code: TIMEOUT_CODES.includes(error.code) ? 'timeout' : 'network', message };
  }
  const { status, data } = response;
  return data?.code
    ? { status, ...data }
    : { status, code: PROXY_ERROR_CODES[status] ?? 'unknown', message };
}

/** @param {ApiError | undefined} error */
export function isConnectionError(error) {
  return error?.code === 'network' || error?.code === 'timeout';
}
