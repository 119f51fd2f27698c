import {camera} from './camera';
import {cameraPermission} from './cameraPermission';
import {CameraView} from './CameraView';
import {downloader} from './downloader';
import {VideoView} from './VideoView';

export const cameraServices = {camera, cameraPermission, CameraView, downloader, VideoView};
