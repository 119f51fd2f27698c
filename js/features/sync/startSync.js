import {useConnectivityStore} from '../../state/connectivityStore';
import {saveSetting, useSettingsStore} from '../../state/settingsStore';
import {useAccountStore} from '../account/accountStore';
import {syncAccount} from './syncAccount';
import {syncContent} from './syncContent';
import {SYNC_SETTING_KEY, useSyncStore} from './syncStore';

const CONTENT_SYNC_INTERVAL_MS = 24 * 60 * 60_000;
const CHECK_INTERVAL_MS = 15 * 60_000;
const FIRST_RETRY_DELAY_MS = 15_000;

const captureError = (promise) =>
  promise.then(
    () => null,
    (error) => error,
  );

/**
 * Syncs what is due now, and again after each reconnection, sign-in, requestSync call and CHECK_INTERVAL_MS.
 * Returns {scheduleSync, stop}; scheduleSync resolves when its sync has ended, and never rejects.
 */
export function startSync({services, queryClient, flushOutbox}) {
  let lastSync = Promise.resolve();
  let isScheduled = false;
  let isRequested = false;
  let hasSyncedSinceLaunch = false;
  let isStopped = false;
  let failureCount = 0;
  let timer;

  const saveSchedule = (schedule) => saveSetting(services.database, SYNC_SETTING_KEY, schedule);

  async function syncContentIfDue(isForced) {
    if (!useSettingsStore.getState()[SYNC_SETTING_KEY]) {
      // A new installation has its bundled content, so its first sync also waits for Wi-Fi or for the interval.
      await saveSchedule({dueAt: Date.now() + CONTENT_SYNC_INTERVAL_MS});
    }
    const {isWifi, hasSyncFailed} = useConnectivityStore.getState();
    const remainingMs = useSettingsStore.getState()[SYNC_SETTING_KEY].dueAt - Date.now();
    // More than the interval remains after the clock has been set back.
    const isOverdue = remainingMs <= 0 || remainingMs > CONTENT_SYNC_INTERVAL_MS;
    if (isForced || isOverdue || hasSyncFailed || (isWifi && !hasSyncedSinceLaunch)) {
      const {missingImageCount} = await syncContent({services, queryClient});
      hasSyncedSinceLaunch = true;
      const syncedAt = Date.now();
      const dueAt = missingImageCount > 0 ? syncedAt : syncedAt + CONTENT_SYNC_INTERVAL_MS;
      await saveSchedule({syncedAt, dueAt, missingImageCount});
    }
  }

  async function syncOutboxAndAccount() {
    await flushOutbox();
    const {token} = useAccountStore.getState();
    const error = await captureError(syncAccount({services, queryClient}));
    const hasSessionEnded = error?.status === 401 || useAccountStore.getState().token !== token;
    return hasSessionEnded ? null : error;
  }

  async function runSync() {
    const isForced = isRequested;
    isScheduled = false;
    isRequested = false;
    if (isStopped || !(isForced || useConnectivityStore.getState().isOnline)) {
      return;
    }
    clearTimeout(timer);
    useSyncStore.setState({isSyncing: true});
    const [contentError, accountError] = await Promise.all([
      captureError(syncContentIfDue(isForced)),
      syncOutboxAndAccount(),
    ]);
    useConnectivityStore.setState({hasSyncFailed: contentError !== null});
    useSyncStore.setState({isSyncing: false, contentError, accountError});
    startTimer(contentError ?? accountError);
  }

  function startTimer(error) {
    failureCount = error ? failureCount + 1 : 0;
    const backoffMs = error ? FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1) : Infinity;
    if (!isStopped) {
      timer = setTimeout(scheduleSync, error?.retryAfterMs ?? Math.min(backoffMs, CHECK_INTERVAL_MS));
    }
  }

  function scheduleSync() {
    if (!isScheduled) {
      isScheduled = true;
      lastSync = lastSync.then(runSync);
    }
    return lastSync;
  }

  const subscriptions = [
    useSyncStore.subscribe((state, previous) => {
      if (state.requestCount !== previous.requestCount) {
        isRequested = true;
        scheduleSync();
      }
    }),
    useConnectivityStore.subscribe(
      (state, previous) => (state.isOnline !== previous.isOnline || state.isWifi !== previous.isWifi) && scheduleSync(),
    ),
    useAccountStore.subscribe((state, previous) => state.token !== previous.token && scheduleSync()),
  ];
  scheduleSync();
  return {
    scheduleSync,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
