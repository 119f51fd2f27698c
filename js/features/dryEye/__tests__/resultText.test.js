import fc from 'fast-check';
import '../../../locales';
import {evaluateInputs} from '../../calculators/formulas';
import {readDefinition} from '../../calculators/formulas/__tests__/definitions';
import {createWorkupArbitrary} from '../../calculators/formulas/dryEye/__tests__/arbitraries';
import {createRun} from '../state/createRun';
import {formatNote} from '../text/formatNote';
import {listFindings} from '../text/listFindings';

const definition = readDefinition('dryEye');
const ALL_OPTIONS = definition.ruleTable.plan.options.map(({option}) => option);
const DRY_EYE_INPUTS = {triageFindings: [], osdi6: {total: 11}, od: {nibutSeconds: [6.2]}};

function calculateRun(inputs, selectedOptions = []) {
  return createRun({definition, ...evaluateInputs(definition, inputs), selectedOptions});
}

describe('chart note', () => {
  test('lists the history, tests, assessment, alerts and selected options', () => {
    const inputs = {
      ...DRY_EYE_INPUTS,
      previous: {instrument: 'osdi6', total: 15},
      od: {nibutSeconds: [6.2], osmolarity: 312, meibumGrade: 2},
      os: {nibutSeconds: [7, 8], meibumGrade: 1},
    };

    const note = formatNote(calculateRun(inputs, ['warmCompresses', 'lipidTears']));

    expect(note.split('\n')).toEqual([
      'Dry eye work-up (TFOS DEWS III, rules v1)',
      'History: no triage findings',
      'Symptoms: OSDI-6 11/24 (severe); previous 15, change -4',
      'NIBUT (s): OD 6.2, OS 7.5',
      'Osmolarity (mOsm/L): OD 312, OS not tested',
      'Meibum grade (0-3): OD 2, OS 1',
      'Assessment: Dry eye disease, evaporative. Drivers: lipid OU, MGD OU',
      'Alerts: Mixed disease not excluded',
      'Plan: Lipid-based tears; Warm compresses and lid massage',
      'Clinical decision support; verify clinically',
    ]);
  });

  test('says what is known and what is missing in an incomplete work-up', () => {
    expect(formatNote(calculateRun({od: {osmolarity: 320}}))).toContain(
      'Assessment: Incomplete. No symptom score, signs present\nMissing tests: Symptom questionnaire',
    );
  });

  test('omits a selected option that the plan no longer lists', () => {
    expect(formatNote(calculateRun(DRY_EYE_INPUTS, ['punctalPlugs']))).not.toContain('Plan:');
  });

  test('offers only surgical repair below step 4', () => {
    const run = calculateRun({...DRY_EYE_INPUTS, os: {hasMisalignment: true}}, ['surgicalOpinion']);

    expect(formatNote(run)).toContain('Plan: Surgical opinion (lid or conjunctival repair)\n');
  });

  test('names the step 4 operations for a surgical opinion that is deferred', () => {
    const run = calculateRun({...DRY_EYE_INPUTS, os: {schirmerMm: 3}}, ['surgicalOpinion']);

    expect(formatNote(run)).toContain('permanent punctal occlusion');
  });

  test('names a partly answered questionnaire that confirms the symptoms', () => {
    const run = calculateRun({...DRY_EYE_INPUTS, osdi6: {items: [4, 0, null, null, null, null]}});

    expect(formatNote(run)).toContain('Symptoms: OSDI-6 not scored (2 of 6 items answered)');
  });

  test('does not claim absent signs under the Asia Dry Eye Society criteria', () => {
    const eye = {fbutSeconds: [8], oxfordCornea: 3};

    expect(formatNote(calculateRun({criteria: 'ades', deq5: {total: 9}, od: eye, os: eye}))).toContain(
      'Assessment: Symptoms, break-up time over 5 s. Findings: surface damage OU',
    );
  });
});

describe('findings', () => {
  test.each([
    [{nibutSeconds: [9.9]}, {nibutSeconds: [10]}],
    [{schirmerMm: 5}, {schirmerMm: 6}],
    [{cornealSpotCount: 5}, {cornealSpotCount: 6}],
    [{osmolarity: 307}, {osmolarity: 308}],
  ])('%j and %j are drawn on opposite sides of the cut-off', (od, os) => {
    const [{scale, readings}] = listFindings(calculateRun({od, os}));

    expect(readings.map(({position}) => Math.sign(position - scale.cutoffPosition))).toEqual([-1, 1]);
  });

  test('Oxford grade 1 without a spot count is not presented as normal', () => {
    const [finding] = listFindings(calculateRun({od: {oxfordCornea: 1}}));

    expect(finding.detail).toBe('Undecided without a spot count');
  });

  test('an abnormal difference between two normal osmolarities is its own finding', () => {
    const [, difference] = listFindings(calculateRun({od: {osmolarity: 290}, os: {osmolarity: 299}}));

    expect(difference.readings).toMatchObject([{text: '9', isAbnormal: true}]);
  });
});

test('no valid work-up shows a translation key or a missing value', () => {
  fc.assert(
    fc.property(createWorkupArbitrary(definition), (inputs) => {
      const run = calculateRun(inputs, ALL_OPTIONS);

      expect(formatNote(run) + JSON.stringify(listFindings(run))).not.toMatch(
        /dryEye\.|undefined|NaN|null|\{\{|\[object/,
      );
    }),
    {seed: 1, numRuns: 200},
  );
});

test('every plan option links to an article and a patient page', () => {
  const hasBothLinks = (option) => {
    const itemIds = definition.details.itemIdsByPlanOption[option];
    return itemIds.length > 1 && itemIds.at(-1).startsWith('patient-');
  };

  expect(ALL_OPTIONS.filter(hasBothLinks)).toEqual(ALL_OPTIONS);
});
