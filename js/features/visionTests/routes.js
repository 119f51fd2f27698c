import {CalibrationScreen} from './calibration/CalibrationScreen';
import {TestRunScreen} from './run/TestRunScreen';
import {TestResultScreen} from './TestResultScreen';
import {TestSetupScreen} from './TestSetupScreen';
import {VisionTestsScreen} from './VisionTestsScreen';

// A stroke on the grid or a card on the glass must not start the back gesture.
const NO_GESTURE_OPTIONS = {gestureEnabled: false};

export const visionTestsRoutes = [
  {name: 'VisionTests', component: VisionTestsScreen, path: 'testing', tab: 'Tools'},
  {name: 'VisionTestSetup', component: TestSetupScreen},
  {name: 'VisionTestRun', component: TestRunScreen, options: NO_GESTURE_OPTIONS},
  {name: 'VisionTestResult', component: TestResultScreen},
  {name: 'ScreenCalibration', component: CalibrationScreen, options: NO_GESTURE_OPTIONS},
];
