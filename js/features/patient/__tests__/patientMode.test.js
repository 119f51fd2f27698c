import {createTestDatabase} from '../../../../dev/testing/createTestDatabase';
import '../../../locales';
import {loadSettings} from '../../../state/settingsStore';
import {enterPatientMode, exitPatientMode, isPatientMode} from '../mode/patientMode';

const SESSION = {itemId: 'patient-dry-eye'};
const rejectCall = () => Promise.reject(new Error('Native call failed'));

let database;

beforeEach(async () => {
  database = await createTestDatabase();
  await loadSettings(database);
});

test('the app stays unlocked when the session cannot be stored', async () => {
  await expect(enterPatientMode({database: {executeBatch: rejectCall}}, SESSION)).rejects.toThrow();

  expect(isPatientMode()).toBe(false);
});

describe('in patient mode', () => {
  beforeEach(() => enterPatientMode({database}, SESSION));

  test.each([
    ['is canceled', {isSet: async () => true, authenticateOwner: async () => false}],
    ['fails', {isSet: async () => true, authenticateOwner: rejectCall}],
    ['cannot tell whether a passcode is set', {isSet: rejectCall}],
  ])('the stored lock remains when the passcode check %s', async (_, passcode) => {
    await Promise.allSettled([exitPatientMode({database, passcode})]);

    expect(isPatientMode()).toBe(true);
    await loadSettings(database);
    expect(isPatientMode()).toBe(true);
  });

  test.each([
    ['the correct passcode', {isSet: async () => true, authenticateOwner: async () => true}],
    ['no passcode on the phone', {isSet: async () => false, authenticateOwner: rejectCall}],
  ])('an exit with %s removes the stored lock', async (_, passcode) => {
    await exitPatientMode({database, passcode});

    await loadSettings(database);
    expect(isPatientMode()).toBe(false);
  });
});
