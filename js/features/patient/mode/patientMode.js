import {t} from 'i18next';
import {saveSetting, useSettingsStore} from '../../../state/settingsStore';

const SETTING_KEY = 'patientSession';

/**
 * What the locked view shows. With `test`, it starts on that vision test instead of the item's page.
 *
 * @typedef {{itemId: string, test?: {testName: string, settings: object}}} PatientSession
 */
const selectSession = (settings) => settings[SETTING_KEY] ?? null;

/** Returns the PatientSession, or null outside patient mode. */
export const usePatientSession = () => useSettingsStore(selectSession);

export const useIsPatientMode = () => usePatientSession() !== null;

export const isPatientMode = () => selectSession(useSettingsStore.getState()) !== null;

/** Rejects, unlocked, if the session cannot be stored, because a restart would then end it without the passcode. */
export async function enterPatientMode({database}, session) {
  try {
    await saveSetting(database, SETTING_KEY, session);
  } catch (error) {
    useSettingsStore.setState({[SETTING_KEY]: null});
    throw error;
  }
}

/** The only way out of patient mode. Resolves to whether it ended. */
export async function exitPatientMode({database, passcode}) {
  if ((await passcode.isSet()) && !(await passcode.authenticateOwner(t('patient.mode.passcodePrompt')))) {
    return false;
  }
  await saveSetting(database, SETTING_KEY, null);
  return true;
}
