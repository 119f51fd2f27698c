import {Validator} from '@cfworker/json-schema';
import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';
import unset from 'lodash/unset';
import {readDefinition} from '../../__tests__/definitions';

const {ruleTable, ruleTableSchema} = readDefinition('dryEye');
const validator = new Validator(ruleTableSchema);

test('accepts a corrected cut-off', () => {
  expect(validator.validate(set(cloneDeep(ruleTable), 'cutoffs.osmolarity.value', 316)).valid).toBe(true);
});

test.each([
  ['a cut-off outside the range of its test', 'cutoffs.osmolarity.value', 3080],
  ['a cut-off that every patient meets', 'cutoffs.osdi6.value', 0],
  ['a misplaced decimal point', 'cutoffs.tearMeniscusHeightMm.value', 2],
  ['severity levels out of order', 'severity.schirmerLevels.2.value', 20],
  ['too few urgent findings to raise the flag', 'flags.urgentFindings', ['severePain']],
  ['a reversed comparison', 'cutoffs.schirmerMm.operator', '>='],
  ['a misspelled test', 'cutoffs.osmolarty', {operator: '>=', value: 308}],
  ['bands out of order', 'scoreBands.osdi12.2.from', 10],
  ['an unknown driver test', 'drivers.0.tests.0', 'lipidColor'],
  ['an unknown indication', 'plan.options.2.indications.0', 'oil'],
  ['a repeated plan option', 'plan.options.1.option', 'education'],
  ['a fifth step', 'plan.options.0.step', 5],
])('rejects %s', (description, path, value) => {
  expect(validator.validate(set(cloneDeep(ruleTable), path, value)).valid).toBe(false);
});

test('requires every key of every section', () => {
  const paths = ['cutoffs', 'breakupCutoffs', 'scoreBands', 'severity', 'mgdStage', 'flags', 'plan'].flatMap(
    (section) => Object.keys(ruleTable[section]).map((key) => `${section}.${key}`),
  );

  const optionalPaths = [...Object.keys(ruleTable), ...paths].filter((path) => {
    const incompleteTable = cloneDeep(ruleTable);
    unset(incompleteTable, path);
    return validator.validate(incompleteTable).valid;
  });

  expect(optionalPaths).toEqual([]);
});
