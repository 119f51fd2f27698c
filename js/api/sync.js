import {ApiError} from './ApiError';

const PAGE_TIMEOUT_MS = 60_000;

/** @returns {Promise<import('./schema').components['schemas']['SyncPage']>} */
export async function getSyncPage(api, since) {
  const page = await api.get('/sync', {params: {since}, timeout: PAGE_TIMEOUT_MS});
  if (typeof page?.cursor !== 'string') {
    throw new ApiError({code: 'unexpected_response'});
  }
  return page;
}
