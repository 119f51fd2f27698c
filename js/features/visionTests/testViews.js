import {AcuityLines} from './acuity/AcuityLines';
import {AcuityTest} from './acuity/AcuityTest';
import {AmslerMap} from './amsler/AmslerMap';
import {AmslerTest} from './amsler/AmslerTest';
import {ColorAnswers} from './color/ColorAnswers';
import {ColorTest} from './color/ColorTest';

/** Test({settings, display, onFinish, onClose}) collects the responses, and Responses({inputs}) shows saved ones. */
export const TEST_VIEWS = {
  color: {Test: ColorTest, Responses: ColorAnswers},
  acuity: {Test: AcuityTest, Responses: AcuityLines},
  amsler: {Test: AmslerTest, Responses: AmslerMap},
};
