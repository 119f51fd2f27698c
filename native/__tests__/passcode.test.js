import {authenticateAsync, getEnrolledLevelAsync} from 'expo-local-authentication';
import {passcode} from '../passcode';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: {NONE: 0},
}));

test.each([
  [0, false],
  [1, true],
  [3, true],
])('at security level %i, isSet is %p', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(level);

  expect(await passcode.isSet()).toBe(expected);
});

test('the prompt accepts the passcode when biometrics fail', async () => {
  authenticateAsync.mockResolvedValue({success: true});

  expect(await passcode.authenticateOwner('Unlock')).toBe(true);
  expect(authenticateAsync).toHaveBeenCalledWith({promptMessage: 'Unlock', disableDeviceFallback: false});
});

test.each(['user_cancel', 'lockout', 'not_enrolled'])('the error %s does not authenticate', async (error) => {
  authenticateAsync.mockResolvedValue({success: false, error});

  expect(await passcode.authenticateOwner('Unlock')).toBe(false);
});
