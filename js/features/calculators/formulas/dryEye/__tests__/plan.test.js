import {calculate, calculateWithDryEye} from './workups';

test('dry eye without a known driver gets education and lubricants', () => {
  expect(calculateWithDryEye().plan).toEqual({
    step: 1,
    currentOptions: ['education', 'lubricants'],
    deferredOptions: [],
  });
});

test('a driver adds its options and defers those of later steps', () => {
  const {plan} = calculateWithDryEye({os: {hasAnteriorBlepharitis: true}});

  expect(plan).toMatchObject({
    currentOptions: ['education', 'lubricants', 'lidHygiene'],
    deferredOptions: ['antibiotics'],
  });
});

test.each([
  ['hasCollarettes', 'demodexTreatment'],
  ['isMmp9Positive', 'antiInflammatory'],
  ['hasIncompleteClosure', 'moistureRetention'],
  ['hasMisalignment', 'surgicalOpinion'],
])('%s offers %s at step 1', (key, expectedOption) => {
  expect(calculateWithDryEye({os: {[key]: true}}).plan.currentOptions).toContain(expectedOption);
});

test('severity level 3 starts at step 2', () => {
  expect(calculateWithDryEye({od: {hasFilaments: true}}).plan.step).toBe(2);
});

test.each([
  [1, 2],
  [3, 4],
  [4, 4],
])('after step %p fails, the plan is at step %p', (failedStep, expectedStep) => {
  expect(calculateWithDryEye({failedStep}).plan.step).toBe(expectedStep);
});

test('an urgent review withholds the plan', () => {
  expect(calculateWithDryEye({od: {hasCornealDefect: true}})).toMatchObject({outcome: 'dryEye', plan: null});
});

test('signs without symptoms get no plan', () => {
  expect(calculate({osdi6: {total: 0}, od: {nibutSeconds: [4]}}).plan).toBeNull();
});
