import {createCalculator, createRejection} from './definitions';

describe('visual acuity', () => {
  const calculate = createCalculator('visualAcuity', {notation: 'snellen'});

  test.each([
    [{numerator: 20, denominator: 20}, 0, 1, 85, '20/20', '6/6'],
    [{numerator: 6, denominator: 12}, 0.3, 0.5, 70, '20/40', '6/12'],
    [{numerator: 20, denominator: 25, letterOffset: -1}, 0.12, 0.764, 79, '20/25', '6/7.5'],
    [{numerator: 20, denominator: 10}, -0.3, 2, 100, '20/10', '6/3'],
    [{numerator: 1, denominator: 60}, 1.78, 0.017, null, '20/1200', '6/360'],
    [{notation: 'decimal', value: 0.1}, 1, 0.1, 35, '20/200', '6/60'],
    [{notation: 'logMar', value: '0,1'}, 0.1, 0.794, 80, '20/25', '6/7.5'],
    [{notation: 'etdrs', value: 58}, 0.54, 0.288, 58, '20/70', '6/21'],
    [{notation: 'etdrs', value: 0}, 1.7, 0.02, 0, '20/1000', '6/300'],
  ])('converts %j', (inputs, logMar, decimal, etdrsLetters, snellenFeet, snellenMeters) => {
    expect(calculate(inputs)).toEqual({logMar, decimal, etdrsLetters, snellenFeet, snellenMeters, warnings: []});
  });

  test('gives counting fingers only a conventional logMAR', () => {
    expect(calculate({notation: 'qualitative', value: 'cf'})).toMatchObject({
      logMar: 1.9,
      snellenFeet: null,
      warnings: ['researchConvention'],
    });
  });

  test.each([
    [{numerator: 20, denominator: 0}, 'denominator'],
    [{numerator: 20, denominator: 6}, 'denominator'],
    [{notation: 'logMar', value: 2.31}, 'value'],
  ])('rejects %j', (inputs, field) => {
    expect(calculate(inputs)).toEqual(createRejection(field, 'outOfRange'));
  });
});

describe('transposition', () => {
  const calculate = createCalculator('transposition');

  test.each([
    [{sphereD: 2, cylinderD: 1, axisDeg: 90}, 3, -1, 180, 2.5],
    [{sphereD: -1, cylinderD: -0.25, axisDeg: 180}, -1.25, 0.25, 90, -1.13],
    [{sphereD: -3}, -3, 0, null, -3],
  ])('transposes %j', (inputs, sphereD, cylinderD, axisDeg, sphericalEquivalentD) => {
    expect(calculate(inputs)).toMatchObject({sphereD, cylinderD, axisDeg, sphericalEquivalentD});
  });

  test('requires an axis with a cylinder', () => {
    expect(calculate({sphereD: 1, cylinderD: -1})).toEqual(createRejection('axisDeg', 'required'));
  });
});

describe('vertex distance', () => {
  const calculate = createCalculator('vertexDistance', {fromVertexMm: 12, toVertexMm: 0});

  test('a myope needs less minus at the cornea', () => {
    expect(calculate({sphereD: -7})).toMatchObject({sphereD: -6.46, roundedSphereD: -6.5, cylinderD: 0, axisDeg: null});
  });

  test('a hyperope needs less plus in spectacles', () => {
    const result = calculate({sphereD: 12, fromVertexMm: 0, toVertexMm: 13});

    expect(result).toMatchObject({sphereD: 10.38, roundedSphereD: 10.5});
  });

  test('converts and rounds each meridian separately', () => {
    expect(calculate({sphereD: -8, cylinderD: -2.5, axisDeg: 0})).toMatchObject({
      sphereD: -7.3,
      cylinderD: -2.03,
      roundedSphereD: -7.25,
      roundedCylinderD: -2,
      axisDeg: 180,
    });
  });
});

describe("Prentice's rule", () => {
  const calculate = createCalculator('prenticeRule');

  test.each([
    ['a plus lens has its base toward the center', {powerD: 4, decentrationMm: 3, centerDirection: 'in'}, 1.2, 'in'],
    ['a minus lens has its base away', {powerD: -5.25, decentrationMm: 2.5, centerDirection: 'up'}, 1.31, 'down'],
    ['a plano lens has no base', {powerD: 0, decentrationMm: 3, centerDirection: 'in'}, 0, null],
  ])('%s', (description, inputs, prismDiopters, base) => {
    expect(calculate(inputs)).toMatchObject({prismDiopters, base});
  });
});

describe('AC/A ratio', () => {
  const calculateGradient = createCalculator('acaRatio', {method: 'gradient', baselineDeviation: 30, lensD: 3});
  const calculateHeterophoria = createCalculator('acaRatio', {method: 'heterophoria'});

  test.each([
    [8, 7.3, 'high'],
    [15, 5, 'normal'],
    [21, 3, 'normal'],
  ])('a fall from 30 to %d prism diopters through +3 D is %d', (withLensDeviation, ratio, ratioClass) => {
    expect(calculateGradient({withLensDeviation})).toMatchObject({ratio, ratioClass});
  });

  test('a larger exo deviation at near gives a low ratio', () => {
    const inputs = {pupillaryDistanceMm: 60, nearDistanceCm: 40, distanceDeviation: -2, nearDeviation: -10};

    expect(calculateHeterophoria(inputs)).toMatchObject({ratio: 2.8, ratioClass: 'low'});
  });

  test.each([0, -0.25, 4.25])('rejects a lens of %d D', (lensD) => {
    expect(calculateGradient({withLensDeviation: 8, lensD})).toEqual(createRejection('lensD', 'outOfRange'));
  });
});

describe('induced astigmatism', () => {
  const calculate = createCalculator('inducedAstigmatism');

  test.each([
    ['a change on the same axis', [1.5, 90], [1, 90], 0.5, 180, 90],
    ['a rotation', [1, 90], [1, 120], 1, 150, 60],
    ['axes on both sides of 180', [1, 175], [1.25, 5], 0.46, 29, 119],
    ['no change', [1, 0], [1, 180], 0, null, null],
  ])('measures %s', (description, before, after, magnitudeD, steepeningAxisDeg, flatteningAxisDeg) => {
    const [preCylinderD, preSteepAxisDeg] = before;
    const [postCylinderD, postSteepAxisDeg] = after;

    const result = calculate({preCylinderD, preSteepAxisDeg, postCylinderD, postSteepAxisDeg});

    expect(result).toMatchObject({magnitudeD, steepeningAxisDeg, flatteningAxisDeg});
  });
});
