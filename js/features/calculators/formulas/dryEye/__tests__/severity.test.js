import {calculate, calculateWithDryEye} from './workups';

describe('severity', () => {
  test.each([
    [{fbutSeconds: [10.1]}, {fbut: 1}],
    [{fbutSeconds: [10]}, {fbut: 2}],
    [{fbutSeconds: [1]}, {fbut: 3}],
    [{fbutSeconds: [0.9]}, {fbut: 4}],
    [{schirmerMm: 11}, {schirmer: 1}],
    [{schirmerMm: 5}, {schirmer: 3}],
    [{schirmerMm: 2}, {schirmer: 4}],
    [{schirmerAnesthetizedMm: 2}, {}],
    [{oxfordCornea: 0}, {cornealStaining: 1}],
    [{oxfordCornea: 5}, {cornealStaining: 4}],
    [{oxfordNasal: 2, oxfordTemporal: 3}, {conjunctivalStaining: 3}],
  ])('%j gives the rows %j', (os, expectedRows) => {
    expect(calculateWithDryEye({os}).severityRows).toEqual(expectedRows);
  });

  test('a row takes the worse eye', () => {
    expect(calculateWithDryEye({od: {schirmerMm: 20}, os: {schirmerMm: 4}}).severityRows).toEqual({schirmer: 3});
  });

  test('the second-highest row sets the level', () => {
    expect(calculateWithDryEye({discomfortLevel: 1, visualLevel: 2, od: {schirmerMm: 1}}).severityLevel).toBe(2);
  });

  test('two rows give no level', () => {
    expect(calculateWithDryEye({discomfortLevel: 3, visualLevel: 3}).severityLevel).toBeNull();
  });

  test('rows without a discomfort rating give no level', () => {
    expect(calculateWithDryEye({visualLevel: 3, od: {schirmerMm: 4, oxfordCornea: 3}}).severityLevel).toBeNull();
  });

  test.each([
    ['hasFilaments', 3],
    ['hasCornealDefect', 4],
  ])('%s raises the level to %p', (key, expectedLevel) => {
    expect(calculateWithDryEye({os: {[key]: true}}).severityLevel).toBe(expectedLevel);
  });

  test('is not graded without dry eye', () => {
    expect(calculate({discomfortLevel: 3, od: {hasFilaments: true}})).toMatchObject({
      severityRows: {},
      severityLevel: null,
    });
  });
});

describe('MGD stage', () => {
  test.each([
    [{meibumScore: 1}, undefined],
    [{meibumScore: 2}, 1],
    [{meibumScore: 4}, 2],
    [{meibumScore: 8}, 3],
    [{meibumScore: 13}, 4],
    [{expressibilityGrade: 1}, 1],
    [{expressibilityGrade: 2, meibumScore: 4}, 3],
    [{expressibilityGrade: 3}, 4],
  ])('%j is stage %p', (od, expectedStage) => {
    expect(calculate({od}).mgdStage.od).toBe(expectedStage);
  });

  test('symptoms raise stage 1 to stage 2', () => {
    expect(calculate({osdi6: {total: 4}, od: {meibumScore: 2}, os: {meibumScore: 0}}).mgdStage).toEqual({od: 2});
  });
});
