import {appVersion} from './appVersion';
import {brightness} from './brightness';
import {camera} from './camera';
import {cameraPermission} from './cameraPermission';
import {CameraView} from './CameraView';
import {documentPicker} from './documentPicker';
import {downloader} from './downloader';
import {files} from './files';
import {HtmlView} from './HtmlView';
import {imagePicker} from './imagePicker';
import {KeepAwake} from './KeepAwake';
import {keychain} from './keychain';
import {network} from './network';
import {passcode} from './passcode';
import {openPersistentDatabase} from './persistentDatabase';
import {assets, browser, clipboard, sharing} from './system';
import {VideoView} from './VideoView';

export async function createPreviewServices() {
  return {
    apiBaseUrl: `${window.location.origin}/api`,
    appVersion,
    assets,
    brightness,
    browser,
    camera,
    cameraPermission,
    CameraView,
    clipboard,
    database: await openPersistentDatabase(),
    documentPicker,
    downloader,
    files,
    HtmlView,
    imagePicker,
    KeepAwake,
    keychain,
    // An address opens a screen as a canthus:// link does, and a reload starts on Home as a relaunch does.
    linking: {getPathFromState: () => '/'},
    network,
    passcode,
    sharing,
    VideoView,
  };
}
