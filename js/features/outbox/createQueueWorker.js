import {useConnectivityStore} from '../../state/connectivityStore';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/**
 * Returns a worker that calls sendNext while the phone is online, one call at a time, until it resolves to false. After
 * a rejection it retries with exponential backoff, or after the error's retryAfterMs.
 *
 * @param {() => Promise<boolean>} sendNext
 */
export function createQueueWorker(sendNext) {
  let lastFlush = Promise.resolve();
  let failureCount = 0;
  let isRateLimited = false;
  let isStopped = false;
  let retryTimer;

  const canSend = () => !isStopped && !isRateLimited && useConnectivityStore.getState().isOnline;

  async function drainQueue() {
    while (canSend() && (await sendNext())) {
      failureCount = 0;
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
    lastFlush = lastFlush.then(drainQueue).catch(scheduleRetry);
    return lastFlush;
  }

  function stop() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return {flush, stop};
}
