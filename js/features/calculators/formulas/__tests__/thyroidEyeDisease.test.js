import {createCalculator} from './definitions';

const calculate = createCalculator('thyroidEyeDisease', {lidRetractionMm: 0, proptosisAboveNormalMm: 0});
const threeSigns = ['spontaneousPain', 'lidSwelling', 'chemosis'];

test('2 of 7 is inactive', () => {
  expect(calculate({activitySigns: threeSigns.slice(1)})).toMatchObject({cas: 2, casMaximum: 7, isActive: false});
});

test('3 of 7 is active', () => {
  expect(calculate({activitySigns: threeSigns})).toMatchObject({cas: 3, casMaximum: 7, isActive: true, warnings: []});
});

test('3 of 10 is inactive, with a warning that the 7-item score differs', () => {
  expect(calculate({activitySigns: threeSigns, followUpChanges: []})).toMatchObject({
    casMaximum: 10,
    isActive: false,
    warnings: ['activeOnSevenItems'],
  });
});

test('4 of 10 is active', () => {
  const result = calculate({activitySigns: threeSigns, followUpChanges: ['proptosisIncrease']});

  expect(result).toMatchObject({cas: 4, casMaximum: 10, isActive: true});
});

test.each([
  [{lidRetractionMm: 1.5, proptosisAboveNormalMm: 2.5, softTissue: 'mild', diplopia: 'intermittent'}, 'mild', 0],
  [{lidRetractionMm: 2, proptosisAboveNormalMm: 3}, 'moderateToSevere', 2],
  [{softTissue: 'moderate', diplopia: 'inconstant'}, 'moderateToSevere', 2],
  [{diplopia: 'constant', dailyLifeImpact: true}, 'moderateToSevere', 1],
  [{opticNeuropathy: true}, 'sightThreatening', 0],
  [{cornealBreakdown: true}, 'sightThreatening', 0],
])('grades %j as %s', (inputs, severity, criteriaCount) => {
  expect(calculate(inputs)).toMatchObject({severity, criteriaCount, warnings: []});
});

test('one criterion is mild but borderline', () => {
  expect(calculate({diplopia: 'constant'})).toMatchObject({severity: 'mild', warnings: ['borderlineSeverity']});
});
