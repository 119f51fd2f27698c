import {readDefinition} from '../../calculators/formulas/__tests__/definitions';
import {createDraft, revealTests, selectVisibleInputs, setInput} from '../state/draft';
import {getInputTarget, getMissingTestTarget} from '../state/fieldTargets';
import {findStep} from '../state/sections';

describe('draft', () => {
  test('every per-eye test of the definition belongs to a step', () => {
    const perEyeFields = readDefinition('dryEye').inputsSchema.filter((field) => field.isPerEye);

    expect(perEyeFields.filter(({key}) => !findStep(key))).toEqual([]);
  });

  test('a removed test does not count', () => {
    const draft = {...createDraft(), inputs: {od: {osmolarity: '312', siccaScore: '7'}}};

    expect(selectVisibleInputs(draft)).toEqual({od: {osmolarity: '312'}});
  });

  test('only the selected entry mode of a questionnaire counts', () => {
    const draft = {...createDraft(), inputs: {osdi6: {total: '11', items: [1, 1, 1, 1, 1, 1]}}};

    expect(selectVisibleInputs(draft)).toEqual({osdi6: {total: '11'}});
  });

  test('a draft of a saved run shows all of its inputs', () => {
    const inputs = {
      criteria: 'dews2',
      triageFindings: [],
      deq5: {items: [1, 2, 3, 4, null]},
      failedStep: 1,
      os: {siccaScore: 0, hasFilaments: false},
    };

    expect(selectVisibleInputs(createDraft(inputs))).toEqual(inputs);
  });

  test('readings copied to the other eye are edited independently', () => {
    const readings = ['6.2'];
    const copiedInputs = setInput({od: {nibutSeconds: readings}}, 'os.nibutSeconds', readings);

    expect(setInput(copiedInputs, 'os.nibutSeconds.0', '9').od.nibutSeconds).toEqual(['6.2']);
  });

  test('revealing a test shows it and moves to its step', () => {
    expect(revealTests(createDraft(), ['isMmp9Positive'])).toMatchObject({
      step: 'subtype',
      testKeys: expect.arrayContaining(['isMmp9Positive']),
    });
  });
});

describe('field targets', () => {
  test.each([
    ['questionnaire', {speed: {total: 9}}, 'osdi6.total'],
    ['breakup.od', {}, 'od.nibutSeconds.0'],
    ['breakup.os', {od: {fbutSeconds: [12]}}, 'os.fbutSeconds.0'],
    ['breakup.od', {criteria: 'ades', od: {nibutSeconds: [3]}}, 'od.fbutSeconds.0'],
    ['cornea.os', {}, 'os.oxfordCornea'],
    ['cornea.os', {os: {oxfordCornea: 1}}, 'os.cornealSpotCount'],
    ['lidWiper.od', {od: {lidWiperLengthMm: 3}}, 'od.lidWiperWidthPercent'],
  ])('missing %s with %j leads to %s', (missingTest, inputs, expectedInputId) => {
    expect(getMissingTestTarget(missingTest, inputs).inputId).toBe(expectedInputId);
  });

  test.each([
    ['os.nibutSeconds.1', 'nibutSeconds'],
    ['osdi6.total', 'osdi6'],
    ['os.osmolarity', 'osmolarity'],
  ])('%s belongs to %s', (inputId, expectedTestKey) => {
    expect(getInputTarget(inputId).testKeys).toEqual([expectedTestKey]);
  });
});
