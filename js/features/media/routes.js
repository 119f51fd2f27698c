import {DownloadsScreen} from './DownloadsScreen';
import {MediaScreen} from './MediaScreen';
import {PlayerScreen} from './player/PlayerScreen';

export const mediaRoutes = [
  {name: 'Media', component: MediaScreen, path: 'media', tab: 'Reference'},
  {name: 'Downloads', component: DownloadsScreen, path: 'downloads', tab: 'Me'},
  {name: 'Player', component: PlayerScreen, path: 'media/:mediaId'},
];
