import {appVersion} from './appVersion';
import {keychain} from './keychain';

export const accountServices = {appVersion, keychain};
