import {createCalculator, createRejection} from './definitions';

const calculate = createCalculator('hydroxychloroquine');

test('flags 400 mg a day at 60 kg as over a 300 mg limit', () => {
  expect(calculate({weightKg: 60, dailyDoseMg: 400})).toMatchObject({
    maxDailyDoseMg: 300,
    doseMgPerKg: 6.67,
    isOverLimit: true,
    riskFactors: ['dose'],
    screening: 'annual',
  });
});

test('accepts exactly 5 mg/kg', () => {
  expect(calculate({weightKg: 80, dailyDoseMg: 400})).toMatchObject({isOverLimit: false, isCeilingLower: false});
});

test('flags a dose that only rounds down to the limit', () => {
  expect(calculate({weightKg: 79.95, dailyDoseMg: 400})).toMatchObject({doseMgPerKg: 5, isOverLimit: true});
});

test('averages a weekly regimen', () => {
  const result = calculate({weightKg: 60, weeklyDosesMg: [400, 400, 400, 400, 400, 0, 0]});

  expect(result).toMatchObject({averageDailyDoseMg: 285.7, doseMgPerKg: 4.76, isOverLimit: false});
});

test('converts pounds', () => {
  expect(calculate({weightLb: '150', dailyDoseMg: '400'})).toMatchObject({maxDailyDoseMg: 340.2, doseMgPerKg: 5.88});
});

test.each([
  [20, 3, [1, 0, 1, 0, 1, 0, 0]],
  [50, 8, [2, 1, 1, 1, 1, 1, 1]],
  [60, 10, [2, 1, 2, 1, 2, 1, 1]],
  [79.95, 13, [2, 2, 2, 2, 2, 2, 1]],
  [250, 14, [2, 2, 2, 2, 2, 2, 2]],
])('%d kg allows %d tablets, spread over the week', (weightKg, tabletsPerWeek, tabletsByDay) => {
  expect(calculate({weightKg, dailyDoseMg: 200})).toMatchObject({tabletsPerWeek, tabletsByDay});
});

test.each([
  [250, 2.7],
  [251, 11.4],
  [300, 11.4],
  [301, 21.6],
])('%d mg a day at 50 kg has a 15-year risk of %d percent', (dailyDoseMg, expected) => {
  expect(calculate({weightKg: 50, dailyDoseMg}).risk15YearPercent).toBe(expected);
});

test('warns above 400 mg a day at any weight', () => {
  expect(calculate({weightKg: 250, dailyDoseMg: 600})).toMatchObject({
    maxDailyDoseMg: 1250,
    isOverLimit: false,
    warnings: ['above400MgPerDay'],
  });
});

describe('screening', () => {
  const calculateWithinLimit = createCalculator('hydroxychloroquine', {weightKg: 70, dailyDoseMg: 200});

  test('may be deferred just below every risk threshold', () => {
    expect(calculateWithinLimit({durationYears: 4.9, egfr: 60, ageAtStartYears: 44}).screening).toBe('mayDefer');
  });

  test('is undecided while a risk factor is unknown', () => {
    expect(calculateWithinLimit({durationYears: 0, egfr: 90}).screening).toBe('incomplete');
  });

  test('counts each risk factor at its threshold', () => {
    const inputs = {durationYears: 5, egfr: 59, ageAtStartYears: 45, tamoxifen: true, macularDisease: true};

    expect(calculateWithinLimit(inputs)).toMatchObject({
      riskFactors: ['duration', 'renal', 'tamoxifen', 'macularDisease', 'olderAgeAtStart'],
      screening: 'annual',
    });
  });
});

test.each([
  ['a weight under 20 kg', {weightKg: 19.9, dailyDoseMg: 200}, 'weightKg', 'outOfRange'],
  ['pounds that convert to under 20 kg', {weightLb: 44, dailyDoseMg: 200}, 'weightKg', 'outOfRange'],
  ['a weight in both units', {weightKg: 60, weightLb: 150, dailyDoseMg: 200}, 'weightLb', 'inconsistent'],
  ['a missing dose', {weightKg: 60}, 'dailyDoseMg', 'required'],
  ['a week without a dose', {weightKg: 60, weeklyDosesMg: [0, 0, 0, 0, 0, 0, 0]}, 'weeklyDosesMg', 'outOfRange'],
  ['a week of two days', {weightKg: 60, weeklyDosesMg: [400, 400]}, 'weeklyDosesMg', 'outOfRange'],
])('rejects %s', (description, inputs, field, code) => {
  expect(calculate(inputs)).toEqual(createRejection(field, code));
});
