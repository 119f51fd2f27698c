import {getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';
import {keychain} from '../keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const service = 'app.canthus.session';

test('stores the secret for this device only', async () => {
  setGenericPassword.mockResolvedValue({service});

  await keychain.writeSecret('secret');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'secret', {
    service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('rejects when the library does not store the secret', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keychain.writeSecret('secret')).rejects.toThrow('did not store');
});

test.each([
  [{password: 'secret'}, 'secret'],
  [false, null],
])('reads the credentials %j as %j', async (credentials, expected) => {
  getGenericPassword.mockResolvedValue(credentials);

  expect(await keychain.readSecret()).toBe(expected);
});

test('deletes the secret of its own service', async () => {
  await keychain.deleteSecret();

  expect(resetGenericPassword).toHaveBeenCalledWith({service});
});
