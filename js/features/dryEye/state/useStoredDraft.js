import {useSetting, useSettingsStore} from '../../../state/settingsStore';

const SETTING_KEY = 'dryEyeDraft';

/** Like useState, for the unfinished Draft that is stored on this device, or null. */
export function useStoredDraft() {
  return useSetting(SETTING_KEY, null);
}

export function getStoredDraft() {
  return useSettingsStore.getState()[SETTING_KEY] ?? null;
}
