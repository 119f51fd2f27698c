import axios from 'axios';
import isPlainObject from 'lodash/isPlainObject';
import {ApiError} from './ApiError';

const DEFAULT_TIMEOUT_MS = 15_000;

function convertError({code, response}) {
  if (!response) {
    return new ApiError({code: code === 'ETIMEDOUT' ? 'timeout' : 'network_error'});
  }
  const {data, status, headers} = response;
  const retryAfterMs = 1000 * Number(headers['retry-after']) || null;
  if (typeof data?.code === 'string' && typeof data.message === 'string') {
    return new ApiError({code: data.code, status, userMessage: data.message, details: data.details, retryAfterMs});
  }
  // A captive portal or a proxy answered. Only its size limit says anything about the request.
  return new ApiError(
    status === 413 ? {code: 'request_too_large', status} : {code: 'unexpected_response', retryAfterMs},
  );
}

function readBody({status, data}) {
  if (status === 204) {
    return null;
  }
  if (!isPlainObject(data)) {
    throw new ApiError({code: 'unexpected_response'});
  }
  return data;
}

/**
 * Returns an axios instance whose requests resolve to the JSON body and reject with an ApiError.
 *
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {() => string | null} [options.getToken]
 * @param {(token: string) => void} [options.onUnauthorized] Called with a token that the server has refused.
 */
export function createApiClient({baseUrl, getToken, onUnauthorized}) {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    transitional: {clarifyTimeoutError: true},
  });
  client.interceptors.request.use((config) => {
    const token = getToken?.();
    if (token) {
      config.headers.Authorization = `Bearer ${token}`;
    }
    return {...config, token};
  });
  client.interceptors.response.use(readBody, (error) => {
    const apiError = convertError(error);
    if (apiError.status === 401 && error.config.token) {
      onUnauthorized?.(error.config.token);
    }
    throw apiError;
  });
  return client;
}
