import {SharedItemScreen} from './share/SharedItemScreen';
import {ShareLinksScreen} from './share/ShareLinksScreen';

export const patientRoutes = [
  {name: 'ShareLinks', component: ShareLinksScreen, path: 'share-links', tab: 'Me'},
  {name: 'SharedItem', component: SharedItemScreen, path: 'share/:token'},
];
