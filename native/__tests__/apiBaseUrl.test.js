import {getApiBaseUrl} from '../apiBaseUrl';

jest.mock('../../app.json', () => ({expo: {extra: {apiBaseUrl: 'https://api.clinic.example'}}}));
jest.mock('react-native', () => ({
  TurboModuleRegistry: {
    getEnforcing: () => ({getConstants: () => ({scriptURL: 'http://localhost:8081/index.bundle'})}),
  },
}));

test("a development build calls the server on Metro's host", () => {
  global.__DEV__ = true;

  expect(getApiBaseUrl()).toBe('http://localhost:8080');
});

test('a release build calls the address in app.json', () => {
  global.__DEV__ = false;

  expect(getApiBaseUrl()).toBe('https://api.clinic.example');
});
