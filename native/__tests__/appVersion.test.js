import {appVersion} from '../appVersion';

jest.mock('react-native-device-info', () => ({getVersion: () => '1.2.0', getBuildNumber: () => '34'}));

test('reports the version with the build number', () => {
  expect(appVersion).toBe('1.2.0 (34)');
});
