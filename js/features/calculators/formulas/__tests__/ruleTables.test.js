import {Validator} from '@cfworker/json-schema';
import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import isObject from 'lodash/isObject';
import set from 'lodash/set';
import unset from 'lodash/unset';
import {calculateResult} from '..';
import {createInputsArbitrary, createRuleTableArbitrary} from './arbitraries';
import {FORM_CALCULATOR_IDS, readDefinition} from './definitions';

function listLeaves(value, path = []) {
  return isObject(value)
    ? Object.entries(value).flatMap(([key, child]) => listLeaves(child, [...path, key]))
    : [{path: path.join('.'), value}];
}

describe.each(FORM_CALCULATOR_IDS)('%s rule table schema', (calculatorId) => {
  const definition = readDefinition(calculatorId);
  const validator = new Validator(definition.ruleTableSchema);
  const leaves = listLeaves(definition.ruleTable);

  function isAcceptedAfter(modifyTable) {
    const ruleTable = cloneDeep(definition.ruleTable);
    modifyTable(ruleTable);
    return validator.validate(ruleTable).valid;
  }

  test('rejects a missing property', () => {
    const properties = leaves.filter(({path}) => !/\.\d+$/.test(path));

    expect(properties.filter(({path}) => isAcceptedAfter((table) => unset(table, path)))).toEqual([]);
  });

  test('rejects a misspelled extra property', () => {
    expect(isAcceptedAfter((table) => set(table, 'treshold', 1))).toBe(false);
  });

  test.each(['text', 1e6, -1e6])('rejects %p in place of any value', (replacement) => {
    expect(leaves.filter(({path}) => isAcceptedAfter((table) => set(table, path, replacement)))).toEqual([]);
  });

  test('accepts only tables that give a complete, finite result', () => {
    const ruleTables = createRuleTableArbitrary(definition.ruleTable, definition.ruleTableSchema).filter(
      (ruleTable) => validator.validate(ruleTable).valid,
    );

    fc.assert(
      fc.property(ruleTables, createInputsArbitrary(definition), (ruleTable, inputs) => {
        const result = calculateResult({...definition, ruleTable}, inputs);

        expect(listLeaves(result).filter(({value}) => [undefined, NaN, Infinity, -Infinity].includes(value))).toEqual(
          [],
        );
      }),
      {seed: 1, numRuns: 200},
    );
  });
});

test.each([
  ['a wrong metric equivalent', 'visualAcuity', 'chartLines.18.meters', 6],
  ['the right eye’s code for the left', 'diabeticRetinopathy', 'icd10.eyeDigits.left', '1'],
  ['no referral for proliferative disease', 'diabeticRetinopathy', 'referralSeverities', ['mildNpdr']],
  ['two years to review high-risk disease', 'diabeticRetinopathy', 'followUpMonths.highRiskPdr', [24, 36]],
  ['acuity points out of order', 'ocularTraumaScore', 'acuityPoints.from20Over40', 10],
  ['acuity points out of order', 'rdOgi', 'acuityPoints.cf', 5],
  ['an orbital mass below cT4', 'retinoblastoma', 'ajcc.features.orbitalMass', null],
  ['the intercept of another regression', 'iolSelector', 'wangKoch.intercept', 2.8701],
  ['a positive correction for a thick cornea', 'iopCct', 'bands.14.correctionMmHg', 7],
])('rejects %s in the %s table', (description, calculatorId, path, value) => {
  const {ruleTable, ruleTableSchema} = readDefinition(calculatorId);

  expect(new Validator(ruleTableSchema).validate(set(ruleTable, path, value)).valid).toBe(false);
});

test('a new rule table changes the result', () => {
  const definition = set(readDefinition('altitudeGat'), 'ruleTable.mmHgPer1000M', 1.5);

  expect(calculateResult(definition, {iopMmHg: 16, altitudeM: 2000}).estimatedIopMmHg).toBe(19);
});
