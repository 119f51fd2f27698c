import {DdxScreen} from '../ddx/DdxScreen';
import {FindingPickerScreen} from '../ddx/FindingPickerScreen';
import {OnCallScreen} from './OnCallScreen';

export const libraryRoutes = [
  {name: 'OnCall', component: OnCallScreen, path: 'on-call', tab: 'Home'},
  {name: 'Ddx', component: DdxScreen, path: 'ddx', tab: 'Reference'},
  {name: 'DdxFindings', component: FindingPickerScreen, path: 'ddx/findings'},
];
