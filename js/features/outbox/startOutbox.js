import {useConnectivityStore} from '../../state/connectivityStore';
import {refreshQueries} from '../../state/refreshQueries';
import {useAccountStore} from '../account/accountStore';
import {revokeNextToken} from '../account/revokeNextToken';
import {createOutboxWorker} from './createOutboxWorker';
import {createQueueWorker} from './createQueueWorker';
import {OUTBOX_QUERY_KEY, useOutboxStore} from './outboxStore';

/**
 * Sends the outbox and revokes the signed-out tokens, now and after each new entry, reconnection and change of token.
 * Each of senderGroups has its own worker, so that a rate-limited post does not delay a bookmark.
 */
export function startOutbox(senderGroups, {services, queryClient}) {
  const workers = [
    ...senderGroups.map((senders) => createOutboxWorker(senders, {services, queryClient})),
    createQueueWorker(() => revokeNextToken(services)),
  ];
  const flush = () => Promise.all(workers.map((worker) => worker.flush()));
  const subscriptions = [
    useOutboxStore.subscribe(() => {
      refreshQueries(queryClient, OUTBOX_QUERY_KEY);
      flush();
    }),
    useConnectivityStore.subscribe((state, previous) => state.isOnline && !previous.isOnline && flush()),
    useAccountStore.subscribe((state, previous) => state.token !== previous.token && flush()),
  ];
  flush();
  return {
    flush,
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      workers.forEach((worker) => worker.stop());
    },
  };
}
