import {CodeScreen} from './CodeScreen';
import {CodesScreen} from './CodesScreen';

export const codesRoutes = [
  {name: 'Codes', component: CodesScreen, path: 'codes', tab: 'Reference'},
  {name: 'Code', component: CodeScreen, path: 'code/:system/:code', tab: 'Reference'},
];
