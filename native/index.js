import {getApiBaseUrl} from './apiBaseUrl';
import {assets} from './assets';
import {createDatabase} from './database';
import {files} from './files';
import {HtmlView} from './HtmlView';
import {createNetwork} from './network';
import {browser, clipboard, sharing} from './system';
import {accountServices} from './accountServices';
import {visionServices} from './visionServices';
import {cameraServices} from './cameraServices';
import {patientServices} from './patientServices';
import {communityServices} from './communityServices';
import {editorServices} from './editorServices';
//IMPORTS

export function createNativeServices() {
  const apiBaseUrl = getApiBaseUrl();
  return {
    apiBaseUrl,
    assets,
    browser,
    clipboard,
    database: createDatabase(),
    files,
    HtmlView,
    network: createNetwork(apiBaseUrl),
    sharing,
    ...accountServices,
    ...visionServices,
    ...cameraServices,
    ...patientServices,
    ...communityServices,
    ...editorServices,
    //ENTRIES
  };
}
