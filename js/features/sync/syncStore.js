import {create} from 'zustand';

/** The setting that holds {syncedAt, dueAt, missingImageCount}, with times in milliseconds since the epoch. */
export const SYNC_SETTING_KEY = 'contentSync';

/** Each error is that of the last attempt, or null. The scheduler subscribes to requestCount. */
export const useSyncStore = create(() => ({isSyncing: false, contentError: null, accountError: null, requestCount: 0}));

/** Starts a sync of the content and the account on any connection. */
export function requestSync() {
  useSyncStore.setState(({requestCount}) => ({requestCount: requestCount + 1}));
}
