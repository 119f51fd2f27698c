import {useCallback} from 'react';
import {t} from 'i18next';
import {create} from 'zustand';
import {useServices} from '../services/ServicesContext';
import {showSnackbar} from './snackbarStore';

/** Small JSON values that stay on this device, keyed by name and mirrored in the setting table. */
export const useSettingsStore = create(() => ({}));

export async function loadSettings(database) {
  const rows = await database.queryRows('SELECT key, value FROM setting');
  useSettingsStore.setState(Object.fromEntries(rows.map(({key, value}) => [key, JSON.parse(value)])), true);
}

/** Changes the setting at once, and resolves when it is stored. */
export function saveSetting(database, key, value) {
  useSettingsStore.setState({[key]: value});
  return database.executeBatch([
    ['INSERT OR REPLACE INTO setting(key, value) VALUES (?, ?)', [key, JSON.stringify(value)]],
  ]);
}

/** Like useState, for a setting. defaultValue must be a constant. */
export function useSetting(key, defaultValue) {
  const {database} = useServices();
  const value = useSettingsStore((settings) => settings[key] ?? defaultValue);
  const setValue = useCallback(
    (update) => {
      const nextValue =
        typeof update === 'function' ? update(useSettingsStore.getState()[key] ?? defaultValue) : update;
      saveSetting(database, key, nextValue).catch(() => showSnackbar(t('common.saveFailed')));
    },
    [database, key, defaultValue],
  );
  return [value, setValue];
}
