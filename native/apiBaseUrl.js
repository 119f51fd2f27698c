import {TurboModuleRegistry} from 'react-native';
import appConfig from '../app.json';

const DEVELOPMENT_API_PORT = 8080;

/** Returns the server on Metro's host in development, and the address in app.json in a release. */
export function getApiBaseUrl() {
  if (__DEV__) {
    const {scriptURL} = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
    return `http://${new URL(scriptURL).hostname}:${DEVELOPMENT_API_PORT}`;
  }
  return appConfig.expo.extra.apiBaseUrl;
}
