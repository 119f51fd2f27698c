import findKey from 'lodash/findKey';
import mapValues from 'lodash/mapValues';
import {ACUITY_DISTANCE_MM} from './acuity/chart';
import {scoreAcuityTest} from './acuity/scoreAcuityTest';
import {AMSLER_DISTANCE_MM, scoreAmslerTest} from './amsler/grid';
import {scoreColorTest} from './color/scoreColorTest';

const EYES = ['OD', 'OS', 'OU'];
const CORRECTIONS = ['none', 'glasses', 'contacts'];
const NEXT_EYES = {OD: 'OS', OS: 'OD', OU: 'OU'};

/** `options` lists the values of each setting, default first. `itemId` is the test's patient page. */
export const VISION_TESTS = {
  color: {
    itemId: 'patient-color-vision-test',
    version: 1,
    options: {eye: EYES, correction: CORRECTIONS, plateCount: [16, 24]},
    distanceMm: 400,
    minBrightnessPercent: 70,
    needsTrueColors: true,
    getToolId: ({plateCount}) => `color${plateCount}`,
    scoreTest: scoreColorTest,
  },
  acuity: {
    itemId: 'patient-near-vision-test',
    version: 1,
    options: {eye: EYES, correction: CORRECTIONS, chartType: ['letters', 'tumblingE']},
    distanceMm: ACUITY_DISTANCE_MM,
    needsCalibration: true,
    getToolId: () => 'acuity',
    scoreTest: scoreAcuityTest,
  },
  amsler: {
    itemId: 'patient-amsler-grid-test',
    version: 1,
    // With both eyes open, one eye fills in the other's defect.
    options: {eye: ['OD', 'OS'], correction: CORRECTIONS},
    distanceMm: AMSLER_DISTANCE_MM,
    needsCalibration: true,
    getToolId: () => 'amsler',
    scoreTest: scoreAmslerTest,
  },
};

export const TEST_NAMES = Object.keys(VISION_TESTS);

export const getDefaultSettings = (testName) => mapValues(VISION_TESTS[testName].options, ([value]) => value);

/** Returns the settings that repeat a run on the other eye, or on both again. */
export function getNextSettings(testName, inputs) {
  return {...mapValues(VISION_TESTS[testName].options, (_, key) => inputs[key]), eye: NEXT_EYES[inputs.eye]};
}

/** Returns the name of the test of a HistoryEntry, or undefined for a calculator's or a newer app's entry. */
export function findTestName({kind, toolId, version, inputs}) {
  return findKey(
    VISION_TESTS,
    (test) => kind === 'visionTest' && test.getToolId(inputs) === toolId && version <= test.version,
  );
}

/** Returns the name of the test that a content item introduces, or undefined. */
export const findItemTestName = ({details}) => TEST_NAMES.find((testName) => testName === details.visionTest);
