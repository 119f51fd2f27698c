import {useSetting} from '../../../state/settingsStore';

/** Like useState, for the unfinished Draft that is stored on this device, or null. */
export function useStoredDraft() {
  return useSetting('dryEyeDraft', null);
}
