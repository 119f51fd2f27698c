import {ApiError} from '../../api/ApiError';
import {refreshQueries} from '../../state/refreshQueries';
import {useAccountStore} from '../account/accountStore';
import {createSessionApi} from '../account/session';
import {createQueueWorker} from './createQueueWorker';
import {deleteEntry, listOutboxEntries, markEntryFailed, saveEntryPayload} from './outboxRepository';
import {OUTBOX_QUERY_KEY} from './outboxStore';

/**
 * Sends an entry, which is deleted when the promise resolves. It may run again for the same entry. To mark the entry
 * failed, it rejects with an error that has a `userMessage`.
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

  async function sendEntry(entry, token) {
    // The token is fixed, so that a sender's second request cannot go out as another account.
    const api = createSessionApi(services, () => (entry.ownerId ? token : null));
    const savePayload = (payload) => saveEntryPayload(database, entry.id, payload);
    try {
      await senders[entry.kind](entry, {api, services, queryClient, savePayload});
    } catch (error) {
      // An error without userMessage is a local storage failure, and the server may already have accepted the entry.
      if (error.isRetryable || !error.userMessage || (error.status === 401 && entry.ownerId)) {
        throw error;
      }
      return markEntryFailed(database, entry.id, {
        errorCode: error instanceof ApiError ? error.code : 'sender_error',
        errorMessage: error.userMessage,
      });
    }
    return deleteEntry(database, entry.id);
  }

  async function sendNextEntry() {
    const {user, token} = useAccountStore.getState();
    const [entry] = await listOutboxEntries(database, {ownerId: token && user.id, kinds, state: 'queued', limit: 1});
    if (!entry) {
      return false;
    }
    await sendEntry(entry, token);
    refreshQueries(queryClient, OUTBOX_QUERY_KEY);
    return true;
  }

  return createQueueWorker(sendNextEntry);
}
