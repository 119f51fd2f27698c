import {t} from 'i18next';
import {ApiError} from '../../api/ApiError';
import {useConnectivityStore} from '../../state/connectivityStore';
import {useAccountStore} from '../account/accountStore';
import {createSessionApi} from '../account/session';
import {deleteEntry, listOutboxEntries, markEntryFailed, saveEntryPayload} from './outboxRepository';
import {OUTBOX_QUERY_KEY} from './outboxStore';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/**
 * Sends an entry, which is deleted when the promise resolves. It may run again for the same entry.
 *
 * @callback Sender
 * @param {import('./outboxRepository').OutboxEntry} entry
 * @param {{api: object, services: object, queryClient: object, savePayload(payload: object): Promise<void>}} context
 */

/**
 * Returns a worker that sends the queued entries of the kinds in senders, one at a time and in order.
 *
 * @param {Record<string, Sender>} senders
 */
export function createOutboxWorker(senders, {services, queryClient}) {
  const {database} = services;
  const kinds = Object.keys(senders);
  let lastFlush = Promise.resolve();
  let failureCount = 0;
  let isRateLimited = false;
  let isStopped = false;
  let retryTimer;

  async function sendEntry(entry, token) {
    // The token is fixed, so that a sender's second request cannot go out as another account.
    const api = createSessionApi(services, () => (entry.ownerId ? token : null));
    const savePayload = (payload) => saveEntryPayload(database, entry.id, payload);
    try {
      await senders[entry.kind](entry, {api, services, queryClient, savePayload});
    } catch (error) {
      if (error.isRetryable || (error.status === 401 && entry.ownerId)) {
        throw error;
      }
      return markEntryFailed(database, entry.id, {
        errorCode: error instanceof ApiError ? error.code : 'sender_error',
        errorMessage: error.userMessage ?? t('account.outbox.sendFailed'),
      });
    }
    return deleteEntry(database, entry.id);
  }

  async function sendQueuedEntries() {
    while (!isStopped && !isRateLimited && useConnectivityStore.getState().isOnline) {
      const {user, token} = useAccountStore.getState();
      const [entry] = await listOutboxEntries(database, {ownerId: token && user.id, kinds, state: 'queued', limit: 1});
      if (!entry) {
        return;
      }
      await sendEntry(entry, token);
      failureCount = 0;
      queryClient.invalidateQueries({queryKey: OUTBOX_QUERY_KEY});
    }
  }

  function scheduleRetry({retryAfterMs}) {
    if (isStopped) {
      return;
    }
    const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount++, MAX_RETRY_DELAY_MS);
    isRateLimited = Boolean(retryAfterMs);
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => {
      isRateLimited = false;
      flush();
    }, retryAfterMs ?? backoffMs);
  }

  /** Resolves when the queue is empty or has to wait. Never rejects. */
  function flush() {
    lastFlush = lastFlush.then(sendQueuedEntries).catch(scheduleRetry);
    return lastFlush;
  }

  function stop() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return {flush, stop};
}
