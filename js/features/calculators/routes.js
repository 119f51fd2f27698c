import {CalculatorScreen} from './CalculatorScreen';
import {SavedRunScreen} from './SavedRunScreen';

export const calculatorsRoutes = [
  {name: 'Calculator', component: CalculatorScreen, path: 'calculator/:calculatorId'},
  {name: 'SavedRun', component: SavedRunScreen, path: 'run/:entryId'},
];
