import set from 'lodash/set';
import {calculateResult} from '../..';
import {readDefinition} from '../../__tests__/definitions';
import {calculate, NORMAL_EYE, UNSTAINED_EYE} from './workups';

describe('markers', () => {
  test.each([
    ['dews3', {nibutSeconds: [9.9]}, 'positive'],
    ['dews3', {nibutSeconds: [10]}, 'negative'],
    ['dews3', {nibutSeconds: [0]}, 'positive'],
    ['dews3', {fbutSeconds: [4.9]}, 'positive'],
    ['dews3', {fbutSeconds: [5]}, 'negative'],
    ['dews3', {nibutSeconds: [12], fbutSeconds: [2]}, 'negative'],
    ['dews2', {fbutSeconds: [9.9]}, 'positive'],
    ['dews2', {fbutSeconds: [10]}, 'negative'],
    ['ades', {fbutSeconds: [5]}, 'positive'],
    ['ades', {fbutSeconds: [5.1]}, 'negative'],
    ['ades', {nibutSeconds: [2]}, 'unknown'],
  ])('under %s, break-up with %j is %s', (criteria, od, expectedStatus) => {
    expect(calculate({criteria, od}).markers.od.breakup).toBe(expectedStatus);
  });

  test.each([
    [[20, 8, 9.9], 'positive'],
    [[9.9, 10], 'positive'],
    [[9.9, 10.1], 'negative'],
    [['', '12', ''], 'negative'],
    [['', ''], 'unknown'],
  ])('the median of the break-up readings %j is %s', (nibutSeconds, expectedStatus) => {
    expect(calculate({od: {nibutSeconds}}).markers.od.breakup).toBe(expectedStatus);
  });

  test.each([
    [308, undefined, 'positive'],
    [307, undefined, 'unknown'],
    [307, 299, 'negative'],
    [290, 299, 'positive'],
  ])('osmolarity of %p and %p is %s', (odOsmolarity, osOsmolarity, expectedStatus) => {
    expect(calculate({od: {osmolarity: odOsmolarity}, os: {osmolarity: osOsmolarity}}).markers.osmolarity).toBe(
      expectedStatus,
    );
  });

  test.each([
    ['cornea', {cornealSpotCount: 5}, 'negative'],
    ['cornea', {cornealSpotCount: 6}, 'positive'],
    ['cornea', {oxfordCornea: 0}, 'negative'],
    ['cornea', {oxfordCornea: 1}, 'unknown'],
    ['cornea', {oxfordCornea: 2, cornealSpotCount: 0}, 'positive'],
    ['conjunctiva', {conjunctivalSpotCount: 9}, 'negative'],
    ['conjunctiva', {conjunctivalSpotCount: 10}, 'positive'],
    ['conjunctiva', {oxfordNasal: 0}, 'unknown'],
    ['conjunctiva', {oxfordNasal: 0, oxfordTemporal: 0}, 'negative'],
    ['conjunctiva', {oxfordTemporal: 2}, 'positive'],
    ['lidWiper', {lidWiperLengthMm: 2, lidWiperWidthPercent: 25}, 'positive'],
    ['lidWiper', {lidWiperLengthMm: 2, lidWiperWidthPercent: 24}, 'negative'],
    ['lidWiper', {lidWiperLengthMm: 1.9}, 'negative'],
    ['lidWiper', {lidWiperLengthMm: 3}, 'unknown'],
  ])('%s with %j is %s', (marker, od, expectedStatus) => {
    expect(calculate({od}).markers.od[marker]).toBe(expectedStatus);
  });
});

describe('outcome', () => {
  test.each([
    [10, 5, 'dryEye'],
    [10, 15, 'symptomsWithoutSigns'],
    [0, 5, 'signsWithoutSymptoms'],
    [0, 15, 'neither'],
    [undefined, 5, 'incomplete'],
  ])('OSDI-6 of %p with a break-up time of %p s is %s', (total, seconds, expectedOutcome) => {
    const {outcome} = calculate({osdi6: {total}, od: {...NORMAL_EYE, nibutSeconds: [seconds]}, os: NORMAL_EYE});

    expect(outcome).toBe(expectedOutcome);
  });

  test('is reported under all three criteria', () => {
    const eye = {...UNSTAINED_EYE, fbutSeconds: [5]};

    const {outcomeByCriteria} = calculate({osdi6: {total: 7}, od: eye, os: eye});

    expect(outcomeByCriteria).toEqual({dews3: 'symptomsWithoutSigns', dews2: 'dryEye', ades: 'dryEye'});
  });

  test('ignores the excluded eye', () => {
    expect(calculate({osdi6: {total: 0}, excludedEye: 'os', od: NORMAL_EYE, os: {osmolarity: 330}}).outcome).toBe(
      'neither',
    );
  });

  test('follows a changed cut-off in the rule table', () => {
    const definition = set(readDefinition('dryEye'), 'ruleTable.breakupCutoffs.dews3.nibutSeconds.value', 12);

    expect(calculateResult(definition, {osdi6: {total: 7}, od: {nibutSeconds: [11]}}).outcome).toBe('dryEye');
  });
});

describe('missing tests', () => {
  test('lists the questionnaire, then each marker for OD and OS', () => {
    const {missingTests} = calculate({od: {nibutSeconds: [15], cornealSpotCount: 0}, os: {lidWiperLengthMm: 0}});

    expect(missingTests).toEqual([
      'questionnaire',
      'breakup.os',
      'cornea.os',
      'conjunctiva.od',
      'conjunctiva.os',
      'lidWiper.od',
    ]);
  });

  test('lists no marker once one is positive', () => {
    expect(calculate({od: {osmolarity: 320}}).missingTests).toEqual(['questionnaire']);
  });

  test('normal osmolarity in both eyes replaces the break-up time', () => {
    const eye = {...UNSTAINED_EYE, osmolarity: 295};

    expect(calculate({osdi6: {total: 0}, od: eye, os: eye}).missingTests).toEqual([]);
  });

  test('the Asia Dry Eye Society criteria need no staining', () => {
    expect(calculate({criteria: 'ades', deq5: {total: 8}}).missingTests).toEqual(['breakup.od', 'breakup.os']);
  });
});
