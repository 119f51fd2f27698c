import noop from 'lodash/noop';
import {ApiError} from './ApiError';

const PAGE_TIMEOUT_MS = 60_000;

/** @returns {Promise<import('./schema').components['schemas']['SyncPage']>} */
async function getSyncPage(api, since) {
  const page = await api.get('/sync', {params: {since}, timeout: PAGE_TIMEOUT_MS});
  if (typeof page?.cursor !== 'string') {
    throw new ApiError({code: 'unexpected_response'});
  }
  return page;
}

/** Returns readPage(cursor). Each call also requests the following page, which downloads while the caller stores one. */
export function createSyncPageReader(api) {
  let prefetch = null;
  return async function readPage(cursor) {
    const page = await (prefetch?.cursor === cursor ? prefetch.promise : getSyncPage(api, cursor));
    prefetch = page.hasMore ? {cursor: page.cursor, promise: getSyncPage(api, page.cursor)} : null;
    // The next call reports a failure. If there is no next call, the rejection must not be unhandled.
    prefetch?.promise.catch(noop);
    return page;
  };
}
