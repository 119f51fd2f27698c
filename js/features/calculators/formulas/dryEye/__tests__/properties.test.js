import fc from 'fast-check';
import mapKeys from 'lodash/mapKeys';
import omit from 'lodash/omit';
import {calculateResult} from '../..';
import {readDefinition} from '../../__tests__/definitions';
import {createWorkupArbitrary} from './arbitraries';

const OTHER_EYES = {od: 'os', os: 'od'};
const definition = readDefinition('dryEye');
const calculate = (inputs) => calculateResult(definition, inputs);
const swapEyeKeys = (record) => mapKeys(record, (_, key) => OTHER_EYES[key] ?? key);

function assertForAllWorkups(assertProperty) {
  fc.assert(fc.property(createWorkupArbitrary(definition), assertProperty), {seed: 1, numRuns: 300});
}

function mirrorResult(result) {
  return {
    ...result,
    markers: swapEyeKeys(result.markers),
    drivers: swapEyeKeys(result.drivers),
    mgdStage: swapEyeKeys(result.mgdStage),
    missingTests: result.missingTests.map((missingTest) => missingTest.replace(/o[ds]$/, (eye) => OTHER_EYES[eye])),
  };
}

test('every valid input gives a result that survives storage as JSON', () => {
  assertForAllWorkups((inputs) => {
    const result = calculate(inputs);

    expect(result.errors).toBeUndefined();
    expect(JSON.parse(JSON.stringify(result))).toStrictEqual(result);
  });
});

test('swapping the eyes mirrors the result', () => {
  const sortMissingTests = (result) => ({...result, missingTests: [...result.missingTests].sort()});

  assertForAllWorkups((inputs) => {
    const swappedInputs = {...swapEyeKeys(inputs), excludedEye: OTHER_EYES[inputs.excludedEye]};

    expect(sortMissingTests(calculate(swappedInputs))).toEqual(sortMissingTests(mirrorResult(calculate(inputs))));
  });
});

test('the values of an excluded eye do not affect the result', () => {
  assertForAllWorkups((inputs) => {
    expect(calculate({...inputs, excludedEye: 'os'})).toEqual(calculate({...omit(inputs, 'os'), excludedEye: 'os'}));
  });
});

test('signs are never negative while an eye is untested', () => {
  assertForAllWorkups((inputs) => {
    expect(calculate(omit(inputs, 'os', 'excludedEye')).signs).not.toBe('negative');
  });
});

test('tests are missing exactly when the outcome is incomplete', () => {
  assertForAllWorkups((inputs) => {
    const {outcome, missingTests} = calculate(inputs);

    expect(missingTests.length > 0).toBe(outcome === 'incomplete');
  });
});
