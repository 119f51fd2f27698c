import {files} from './files';
import {HtmlView} from './HtmlView';
import {network} from './network';
import {openPersistentDatabase} from './persistentDatabase';
import {assets, browser, clipboard, sharing} from './system';
import {accountServices} from './accountServices';
import {visionServices} from './visionServices';
import {cameraServices} from './cameraServices';
import {patientServices} from './patientServices';
import {communityServices} from './communityServices';
import {editorServices} from './editorServices';
//IMPORTS

export async function createPreviewServices() {
  return {
    apiBaseUrl: `${window.location.origin}/api`,
    assets,
    browser,
    clipboard,
    database: await openPersistentDatabase(),
    files,
    HtmlView,
    // An address opens a screen as a canthus:// link does, and a reload starts on Home as a relaunch does.
    linking: {getPathFromState: () => '/'},
    network,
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
