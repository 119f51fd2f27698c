import {create} from 'zustand';

/** isOnline and isWifi come from the network service. hasSyncFailed is true from a failed sync until one succeeds. */
export const useConnectivityStore = create(() => ({isOnline: true, isWifi: false, hasSyncFailed: false}));

export function useIsOnline() {
  return useConnectivityStore((state) => state.isOnline);
}
