import {TurboModuleRegistry} from 'react-native';

const DEVELOPMENT_API_PORT = 8080;

/** Returns the server on Metro's host in development, and the address configured at build time in a release. */
export function getApiBaseUrl() {
  if (__DEV__) {
    const {scriptURL} = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
    return `http://${new URL(scriptURL).hostname}:${DEVELOPMENT_API_PORT}`;
  }
  return process.env.EXPO_PUBLIC_API_BASE_URL;
}
