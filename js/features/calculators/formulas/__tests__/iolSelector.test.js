import mapValues from 'lodash/mapValues';
import {createCalculator, createRejection} from './definitions';

const calculate = createCalculator('iolSelector', {axialLengthMm: 23.6, k1D: 44, k2D: 44, aConstant: 119, targetD: 0});
const steepLongEye = {axialLengthMm: 29, k1D: 47.5, k2D: 48, targetD: -1};

test.each([
  ['an average eye', {k1D: 43.25, k2D: 43.75, targetD: -0.25}, {srkT: 21.35, hofferQ: 21.27, holladay1: 21.31}],
  [
    'a short eye',
    {axialLengthMm: 20.5, k1D: 45, k2D: 46.5, targetD: -0.5},
    {srkT: 30.46, hofferQ: 31.22, holladay1: 30.71},
  ],
  ['the Hoffer Q branch point', {axialLengthMm: 23}, {srkT: 22.37, hofferQ: 22.37, holladay1: 22.36}],
  ['the SRK/T branch point', {axialLengthMm: 24.2, k1D: 43, k2D: 43}, {srkT: 19.7, hofferQ: 19.53, holladay1: 19.62}],
  ['a steep cornea', {axialLengthMm: 23, k1D: 49, k2D: 50}, {srkT: 16.57, hofferQ: 14.67, holladay1: 14.99}],
  [
    'personalized constants',
    {axialLengthMm: 22.8, k2D: 44.75, aConstant: 118.4, targetD: -0.5, pAcd: 5.2, surgeonFactor: 1.45},
    {srkT: 22.55, hofferQ: 22.57, holladay1: 22.6},
  ],
  [
    'Haigis constants',
    {k1D: 43, acdMm: 3.2, haigisA0: -0.75, haigisA1: 0.23, haigisA2: 0.217},
    {srkT: 20.99, hofferQ: 20.9, holladay1: 20.95, haigis: 21.18},
  ],
  [
    'a very long eye',
    {axialLengthMm: 33, k1D: 43, targetD: -1},
    {srkT: -2.46, hofferQ: -3.36, holladay1: -2.66, holladay1WangKoch: -0.06},
  ],
  ['a negative SRK/T radicand', steepLongEye, {srkT: -0.36, hofferQ: -1.24, holladay1: -0.75, holladay1WangKoch: 0.99}],
])('calculates each power for %s', (description, inputs, expectedPowers) => {
  expect(mapValues(calculate(inputs).formulas, 'powerD')).toEqual(expectedPowers);
});

test('lists the predicted refraction of five powers around the nearest', () => {
  expect(calculate({k1D: 43.25, k2D: 43.75, targetD: -0.25}).formulas.holladay1).toMatchObject({
    nearestPowerD: 21.5,
    powerOptions: [
      [22.5, -1.07],
      [22, -0.72],
      [21.5, -0.38],
      [21, -0.04],
      [20.5, 0.3],
    ],
  });
});

test('accepts the K readings in either order', () => {
  expect(calculate({k1D: 45, k2D: 42})).toEqual(calculate({k1D: 42, k2D: 45}));
});

test.each([
  [{axialLengthMm: 21.99}, 'hofferQ'],
  [{axialLengthMm: 22}, 'holladay1'],
  [{axialLengthMm: 26}, 'holladay1'],
  [{axialLengthMm: 26.01}, 'srkT'],
  [steepLongEye, 'holladay1WangKoch'],
])('the primary formula for %j is %s', (inputs, expected) => {
  expect(calculate(inputs).primaryFormula).toBe(expected);
});

test('does not derive the Haigis a0 from the A-constant', () => {
  expect(calculate({acdMm: 3.2}).formulas).not.toHaveProperty('haigis');
});

test.each([
  [{k2D: 44.5}, 'notIndicated'],
  [{k2D: 44.75}, 'borderline'],
  [{k1D: 43.1, k2D: 44.1}, 'consider'],
  [{k2D: 46, conditions: ['zonularWeakness']}, 'notSuitable'],
])('a toric lens for %j is %s', (inputs, expected) => {
  expect(calculate(inputs).toric).toBe(expected);
});

test('any condition is a multifocal caution', () => {
  expect(calculate({conditions: ['macularDisease']}).multifocal).toBe('caution');
});

test.each([
  [{axialLengthMm: 23.4, fellowAxialLengthMm: 23.7}, []],
  [{axialLengthMm: 23.4, fellowAxialLengthMm: 23.8}, ['axialLengthAsymmetry']],
  [{axialLengthMm: 20.5, k1D: 45, k2D: 46.5, targetD: -0.5}, ['shortEye', 'unusualPower']],
  [{k1D: 42, k2D: 45.5, targetD: 0.25}, ['highAstigmatism', 'hyperopicTarget']],
  [{conditions: ['irregularCornea']}, ['irregularCornea']],
  [steepLongEye, ['longEye', 'unusualKeratometry', 'srkTCusp', 'formulasDisagree', 'unusualPower']],
])('%j warns %j', (inputs, expected) => {
  expect(calculate(inputs).warnings).toEqual(expected);
});

test('gives no power after refractive surgery', () => {
  const {primaryFormula, formulas, warnings} = calculate({k1D: 38, conditions: ['priorRefractiveSurgery']});

  expect({primaryFormula, formulas, warnings}).toEqual({
    primaryFormula: null,
    formulas: {},
    warnings: ['postRefractive'],
  });
});

test.each([
  ['a radius entered as a power', {k1D: 7.8}, 'k1D', 'outOfRange'],
  ['an axial length under 18 mm', {axialLengthMm: 17.9}, 'axialLengthMm', 'outOfRange'],
  [
    'Haigis constants that put the lens behind the retina',
    {acdMm: 3, haigisA0: 1, haigisA2: 1},
    'haigisA0',
    'inconsistent',
  ],
])('rejects %s', (description, inputs, field, code) => {
  expect(calculate(inputs)).toEqual(createRejection(field, code));
});
