import cloneDeep from 'lodash/cloneDeep';
import get from 'lodash/get';
import pick from 'lodash/pick';
import set from 'lodash/set';
import union from 'lodash/union';
import {hasEntry} from '../../calculators/formulas/activeFields';
import {INSTRUMENTS} from '../../calculators/formulas/dryEye/questionnaires';
import {EYES} from '../../calculators/formulas/validateInputs';
import {DEFAULT_TEST_KEYS, findStep, listTestKeys, SECTIONS_BY_STEP, STEPS} from './sections';

const GENERAL_INPUT_KEYS = ['criteria', 'triageFindings', 'excludedEye'];

/**
 * A work-up in progress, as it is stored for resuming.
 *
 * @typedef {object} Draft
 * @property {object} inputs The typed text and choices, including those of tests that are no longer shown.
 * @property {string[]} testKeys The tests that are shown. Only their inputs count.
 * @property {Record<string, 'total' | 'items'>} entryModes How each questionnaire is entered.
 * @property {string[]} selectedOptions The plan options that the clinician selected.
 * @property {string} step
 * @property {number | null} schirmerStartedAt Epoch milliseconds.
 * @property {number | null} editedAt Epoch milliseconds, or null when the draft has no unsaved change.
 * @property {string} [routeKey] The screen that stored the draft.
 */

function listInputPaths(testKey) {
  return [testKey, ...EYES.map((eye) => `${eye}.${testKey}`)];
}

/** Returns an empty Draft, or one that shows the inputs of a saved run. */
export function createDraft({selectedOptions = [], ...inputs} = {}) {
  const enteredTestKeys = Object.keys(SECTIONS_BY_STEP)
    .flatMap(listTestKeys)
    .filter((testKey) => listInputPaths(testKey).some((path) => hasEntry(get(inputs, path))));
  return {
    inputs,
    testKeys: union(DEFAULT_TEST_KEYS, enteredTestKeys),
    entryModes: Object.fromEntries(
      INSTRUMENTS.map((instrument) => [instrument, inputs[instrument]?.items ? 'items' : 'total']),
    ),
    selectedOptions,
    step: STEPS[0],
    schirmerStartedAt: null,
    editedAt: null,
  };
}

export function setInput(inputs, path, value) {
  return set(cloneDeep(inputs), path, cloneDeep(value));
}

/** Returns the inputs that the form shows, so that a hidden value never affects the result. */
export function selectVisibleInputs({inputs, testKeys, entryModes}) {
  const paths = testKeys.flatMap((testKey) =>
    testKey in entryModes ? `${testKey}.${entryModes[testKey]}` : listInputPaths(testKey),
  );
  return pick(inputs, [...GENERAL_INPUT_KEYS, ...paths]);
}

/** Shows `testKeys` and moves to the step of the first. */
export function revealTests(draft, testKeys) {
  return {...draft, step: findStep(testKeys[0]), testKeys: union(draft.testKeys, testKeys)};
}
