import {getApiBaseUrl} from './apiBaseUrl';
import {appVersion} from './appVersion';
import {assets} from './assets';
import {brightness} from './brightness';
import {camera} from './camera';
import {cameraPermission} from './cameraPermission';
import {CameraView} from './CameraView';
import {createDatabase} from './database';
import {documentPicker} from './documentPicker';
import {downloader} from './downloader';
import {files} from './files';
import {HtmlView} from './HtmlView';
import {imagePicker} from './imagePicker';
import {KeepAwake} from './KeepAwake';
import {keychain} from './keychain';
import {createNetwork} from './network';
import {passcode} from './passcode';
import {browser, clipboard, sharing} from './system';
import {VideoView} from './VideoView';

export function createNativeServices() {
  const apiBaseUrl = getApiBaseUrl();
  return {
    apiBaseUrl,
    appVersion,
    assets,
    brightness,
    browser,
    camera,
    cameraPermission,
    CameraView,
    clipboard,
    database: createDatabase(),
    documentPicker,
    downloader,
    files,
    HtmlView,
    imagePicker,
    KeepAwake,
    keychain,
    network: createNetwork(apiBaseUrl),
    passcode,
    sharing,
    VideoView,
  };
}
