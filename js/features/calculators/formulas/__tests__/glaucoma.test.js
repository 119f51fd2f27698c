import {createCalculator, createRejection} from './definitions';

describe('IOP and corneal thickness', () => {
  const calculate = createCalculator('iopCct', {iopMmHg: 20});

  test.each([
    [445, 27, 24.2],
    [450, 26, 24],
    [500, 23, 22],
    [539, 21, 20.4],
    [540, 20, 20.4],
    [550, 20, 20],
    [551, 19, 20],
    [640, 14, 16.4],
    [641, 13, 16.4],
  ])('%d µm adjusts 20 mmHg to %d, or %d by Dresden', (cctUm, adjustedIopMmHg, dresdenIopMmHg) => {
    expect(calculate({cctUm})).toMatchObject({adjustedIopMmHg, dresdenIopMmHg, warnings: []});
  });

  test.each([
    [400, 7, 24.2],
    [444, 7, 24.2],
    [646, -7, 16.2],
    [700, -7, 16.2],
  ])('holds the end of the table at %d µm', (cctUm, correctionMmHg, dresdenIopMmHg) => {
    expect(calculate({cctUm})).toMatchObject({correctionMmHg, dresdenIopMmHg, warnings: ['outsideTableSpan']});
  });

  test('withholds an estimate below 1 mmHg', () => {
    expect(calculate({iopMmHg: 5, cctUm: 640})).toMatchObject({
      adjustedIopMmHg: null,
      dresdenIopMmHg: 1.4,
      warnings: ['adjustedBelowRange'],
    });
  });

  test.each([
    [{cctUm: 350}, 'cctUm'],
    [{cctUm: 701}, 'cctUm'],
    [{iopMmHg: 81, cctUm: 545}, 'iopMmHg'],
  ])('blocks the result for %j', (inputs, field) => {
    expect(calculate(inputs)).toEqual(createRejection(field, 'outOfRange'));
  });
});

describe('IOP at altitude', () => {
  const calculate = createCalculator('altitudeGat', {iopMmHg: 16});

  test.each([
    [0, 0, 16],
    [1450, 1.5, 17.5],
    [5000, 5, 21],
  ])('%d m adds %d mmHg', (altitudeM, correctionMmHg, estimatedIopMmHg) => {
    expect(calculate({altitudeM})).toMatchObject({correctionMmHg, estimatedIopMmHg});
  });

  test.each([
    [1800, ['provisionalCoefficient']],
    [1801, ['provisionalCoefficient', 'extrapolated']],
  ])('%d m warns %j', (altitudeM, expected) => {
    expect(calculate({altitudeM}).warnings).toEqual(expected);
  });

  test('blocks the result above 5000 m', () => {
    expect(calculate({altitudeM: 5001})).toEqual(createRejection('altitudeM', 'outOfRange'));
  });

  test('does not read "2,000" as 2 m', () => {
    expect(calculate({altitudeM: '2,000'})).toEqual(createRejection('altitudeM', 'notInteger'));
  });
});

describe('glaucoma risk', () => {
  const calculate = createCalculator('glaucomaRisk', {
    ageYears: 55,
    iopMmHg: 24,
    cctUm: 540,
    cupDiscRatio: 0.4,
    psdDb: 2.2,
  });

  test.each`
    ageYears | iopMmHg | cctUm    | cupDiscRatio | psdDb   | points | pointsRiskPercent | riskPercent | riskClass
    ${44}    | ${21.9} | ${600}   | ${0.29}      | ${1.79} | ${0}   | ${4}              | ${2.6}      | ${'low'}
    ${45}    | ${22}   | ${599}   | ${0.3}       | ${1.8}  | ${5}   | ${4}              | ${2.7}      | ${'low'}
    ${55}    | ${22}   | ${576}   | ${0.3}       | ${1.8}  | ${6}   | ${4}              | ${5.2}      | ${'moderate'}
    ${55}    | ${22}   | ${575.5} | ${0.3}       | ${1.8}  | ${7}   | ${10}             | ${5.2}      | ${'moderate'}
    ${55}    | ${24}   | ${551}   | ${0.4}       | ${1.8}  | ${9}   | ${15}             | ${11.2}     | ${'moderate'}
    ${55}    | ${24}   | ${540}   | ${0.4}       | ${2.2}  | ${11}  | ${20}             | ${16.9}     | ${'high'}
    ${65}    | ${26}   | ${550}   | ${0.4}       | ${2}    | ${13}  | ${33}             | ${18.6}     | ${'high'}
    ${75}    | ${28}   | ${525}   | ${0.6}       | ${2.8}  | ${20}  | ${33}             | ${68}       | ${'high'}
  `('scores $points points and a risk of $riskPercent percent', (row) => {
    const {points, pointsRiskPercent, riskPercent, riskClass, ...inputs} = row;

    expect(calculate(inputs)).toMatchObject({points, pointsRiskPercent, riskPercent, riskClass});
  });

  test('uses the unrounded mean of both eyes', () => {
    expect(calculate({cctUm: {od: '575', os: '576'}})).toEqual(calculate({cctUm: 575.5}));
  });

  test('applies the range to the mean, not to each eye', () => {
    expect(calculate({iopMmHg: {od: 19, os: 29}}).riskPercent).toBe(16.9);
  });

  test.each([
    [{iopMmHg: 19.5}, 'iopMmHg', 'outOfRange'],
    [{iopMmHg: {od: 19, os: 20}}, 'iopMmHg', 'outOfRange'],
    [{iopMmHg: {od: 24}}, 'iopMmHg.os', 'required'],
    [{cupDiscRatio: {od: 1.2, os: 0.2}}, 'cupDiscRatio.od', 'outOfRange'],
    [{ageYears: 81}, 'ageYears', 'outOfRange'],
  ])('blocks the result for %j', (inputs, field, code) => {
    expect(calculate(inputs)).toEqual(createRejection(field, code));
  });
});
