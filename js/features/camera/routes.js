import {CameraScreen} from './CameraScreen';
import {PhotoScreen} from './PhotoScreen';
import {PhotosScreen} from './PhotosScreen';

export const cameraRoutes = [
  {name: 'Camera', component: CameraScreen, path: 'camera'},
  {name: 'Photos', component: PhotosScreen, path: 'photos', tab: 'Me'},
  {name: 'Photo', component: PhotoScreen},
];
