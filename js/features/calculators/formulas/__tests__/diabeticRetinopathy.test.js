import {createCalculator, createRejection} from './definitions';

const calculate = createCalculator('diabeticRetinopathy', {diabetesType: 'type2', eye: 'right'});

test.each([
  [{}, 'none', [12, 24], []],
  [{microaneurysms: true}, 'mildNpdr', [6, 12], ['E11.3291']],
  [{otherLesions: true}, 'moderateNpdr', [3, 6], ['E11.3391']],
  [{severeHemorrhageQuadrants: 3, venousBeadingQuadrants: 1}, 'moderateNpdr', [3, 6], ['E11.3391']],
  [{severeHemorrhageQuadrants: 4}, 'severeNpdr', [0, 3], ['E11.3491']],
  [{treatedPdr: true, otherLesions: true}, 'stablePdr', [6, 12], ['E11.3551']],
  [{nve: 'large'}, 'pdr', [0, 1], ['E11.3591']],
  [{tractionDetachment: 'maculaInvolved'}, 'pdr', [0, 1], ['E11.3521']],
  [{nvd: 'large', eye: 'both'}, 'highRiskPdr', [0, 1], ['E11.3593']],
  [{nvd: 'small', vitreousOrPreretinalHemorrhage: true}, 'highRiskPdr', [0, 1], ['E11.3591']],
  [{nve: 'large', vitreousOrPreretinalHemorrhage: true}, 'highRiskPdr', [0, 1], ['E11.3591']],
])('grades %j as %s', (inputs, severity, followUpMonths, icd10Codes) => {
  expect(calculate(inputs)).toMatchObject({severity, followUpMonths, icd10Codes, isVerySevere: false, warnings: []});
});

test('two of the 4-2-1 criteria are very severe', () => {
  expect(calculate({venousBeadingQuadrants: 2, irmaQuadrants: 1}).isVerySevere).toBe(true);
});

test.each([
  [{microaneurysms: true, macularEdema: 'nonCenterInvolving'}, [3, 6], 'E11.3211'],
  [{treatedPdr: true, macularEdema: 'centerInvolving'}, [1, 3], 'E11.3511'],
  [{irmaQuadrants: 1, macularEdema: 'centerInvolving', diabetesType: 'type1', eye: 'left'}, [0, 3], 'E10.3412'],
])('%j takes the shorter interval and the edema code', (inputs, followUpMonths, code) => {
  expect(calculate(inputs)).toMatchObject({followUpMonths, icd10Codes: [code]});
});

test('codes both edema and traction', () => {
  const findings = {nve: 'small', tractionDetachment: 'maculaSpared', macularEdema: 'centerInvolving'};

  const result = calculate({diabetesType: 'drugInduced', eye: 'unspecified', ...findings});

  expect(result.icd10Codes).toEqual(['E09.3519', 'E09.3539']);
});

test.each([
  [{microaneurysms: true}, false],
  [{microaneurysms: true, macularEdema: 'nonCenterInvolving'}, true],
  [{otherLesions: true}, true],
])('referral for %j is %p', (inputs, expected) => {
  expect(calculate(inputs).isReferralAdvised).toBe(expected);
});

test('warns that a hemorrhage may hide new vessels', () => {
  expect(calculate({vitreousOrPreretinalHemorrhage: true})).toMatchObject({
    severity: 'pdr',
    warnings: ['hemorrhageMayHideVessels'],
  });
});

test('rejects edema without retinopathy', () => {
  expect(calculate({macularEdema: 'centerInvolving'})).toEqual(createRejection('macularEdema', 'inconsistent'));
});
