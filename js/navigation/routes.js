import {accountRoutes} from '../features/account/routes';
import {atlasRoutes} from '../features/atlas/routes';
import {BookmarksScreen} from '../features/bookmarks/BookmarksScreen';
import {calculatorsRoutes} from '../features/calculators/routes';
import {cameraRoutes} from '../features/camera/routes';
import {codesRoutes} from '../features/codes/routes';
import {CommunityScreen} from '../features/community/CommunityScreen';
import {communityRoutes} from '../features/community/routes';
import {ddxRoutes} from '../features/ddx/routes';
import {editorRoutes} from '../features/editor/routes';
import {HistoryScreen} from '../features/history/HistoryScreen';
import {HomeScreen} from '../features/home/HomeScreen';
import {KindListScreen} from '../features/library/KindListScreen';
import {OnCallScreen} from '../features/library/OnCallScreen';
import {MeScreen} from '../features/me/MeScreen';
import {mediaRoutes} from '../features/media/routes';
import {patientRoutes} from '../features/patient/routes';
import {RecentsScreen} from '../features/recents/RecentsScreen';
import {ReferenceScreen} from '../features/reference/ReferenceScreen';
import {SearchScreen} from '../features/search/SearchScreen';
import {ToolsScreen} from '../features/tools/ToolsScreen';
import {visionTestsRoutes} from '../features/visionTests/routes';
import {ItemScreen} from './ItemScreen';

/** The first screen of each tab. The selected icon is `icon`; the unselected one adds "-outline". */
export const TABS = [
  {name: 'Home', component: HomeScreen, path: '', icon: 'home-variant'},
  {name: 'Reference', component: ReferenceScreen, path: 'reference', icon: 'book-open-page-variant'},
  {name: 'Tools', component: ToolsScreen, path: 'tools', icon: 'calculator-variant'},
  {name: 'Community', component: CommunityScreen, path: 'community', icon: 'forum'},
  {name: 'Me', component: MeScreen, path: 'me', icon: 'account-circle'},
];

/**
 * Every other screen. `path` is its canthus:// address. A screen with `tab` keeps the tab bar when it is opened from
 * any tab, and its address opens it in that one; the rest cover the tab bar. `options` and `getId` go to the stack
 * navigator.
 */
export const ROUTES = [
  {name: 'Search', component: SearchScreen, path: 'search'},
  {name: 'Item', component: ItemScreen, path: 'item/:itemId'},
  {name: 'KindList', component: KindListScreen, path: 'list/:kind', tab: 'Reference'},
  {name: 'OnCall', component: OnCallScreen, path: 'on-call', tab: 'Home'},
  {name: 'Recents', component: RecentsScreen, path: 'recent', tab: 'Home'},
  {name: 'Bookmarks', component: BookmarksScreen, path: 'bookmarks', tab: 'Me'},
  {name: 'History', component: HistoryScreen, path: 'history', tab: 'Me'},
  ...calculatorsRoutes,
  ...codesRoutes,
  ...accountRoutes,
  ...atlasRoutes,
  ...ddxRoutes,
  ...visionTestsRoutes,
  ...cameraRoutes,
  ...mediaRoutes,
  ...patientRoutes,
  ...communityRoutes,
  ...editorRoutes,
];
