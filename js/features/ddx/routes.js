import {DdxScreen} from './DdxScreen';
import {FindingPickerScreen} from './FindingPickerScreen';

export const ddxRoutes = [
  {name: 'Ddx', component: DdxScreen, path: 'ddx', tab: 'Reference'},
  {name: 'DdxFindings', component: FindingPickerScreen, path: 'ddx/findings'},
];
