import {check, request} from 'react-native-permissions';
import {cameraPermission} from '../cameraPermission';

jest.mock('react-native', () => ({Platform: {OS: 'ios'}}));
jest.mock('react-native-permissions', () => ({
  check: jest.fn(),
  request: jest.fn(),
  PERMISSIONS: {IOS: {CAMERA: 'ios.permission.CAMERA'}},
  RESULTS: {DENIED: 'denied', GRANTED: 'granted'},
}));

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
])('reports the permission result %s as %s', async (result, expectedStatus) => {
  check.mockResolvedValue(result);

  expect(await cameraPermission.getStatus()).toBe(expectedStatus);
});

test('reports a refused permission request', async () => {
  request.mockResolvedValue('denied');

  expect(await cameraPermission.requestAccess()).toBe(false);
});
