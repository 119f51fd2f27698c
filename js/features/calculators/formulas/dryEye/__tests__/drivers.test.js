import {calculate, calculateWithDryEye} from './workups';

describe('drivers', () => {
  test.each([
    ['lipid', 'lipidLayerThicknessNm', 71, 72],
    ['lipid', 'meibumGrade', 1, 0],
    ['aqueous', 'tearMeniscusHeightMm', 0.2, 0.21],
    ['aqueous', 'schirmerMm', 5, 6],
    ['aqueous', 'schirmerAnesthetizedMm', 5, 6],
    ['mucin', 'conjunctivalSpotCount', 10, 9],
    ['blink', 'partialBlinkPercent', 41, 40],
    ['blink', 'hasIncompleteClosure', true, false],
    ['anteriorBlepharitis', 'hasCollarettes', true, false],
    ['mgd', 'meibumScore', 2, 1],
    ['mgd', 'expressibilityGrade', 1, 0],
    ['mgd', 'meiboscoreUpper', 2, 1],
    ['mgd', 'hasShortGlands', true, false],
    ['misalignment', 'hasMisalignment', true, false],
    ['neural', 'cornealSensation', 'increased', 'normal'],
    ['neural', 'anestheticRelief', 'partial', 'complete'],
    ['cellDamage', 'cornealSpotCount', 6, 5],
    ['inflammation', 'efronRednessGrade', 1.6, 1.5],
    ['inflammation', 'isMmp9Positive', true, false],
  ])('%s is positive when %s is %p and negative when it is %p', (driver, key, positiveValue, negativeValue) => {
    const {drivers} = calculate({od: {[key]: positiveValue}, os: {[key]: negativeValue}});

    expect(drivers).toMatchObject({od: {[driver]: 'positive'}, os: {[driver]: 'negative'}});
  });

  test('a driver without a test is omitted', () => {
    expect(calculate({od: {schirmerMm: 20}}).drivers).toEqual({od: {aqueous: 'negative'}, os: {}});
  });
});

describe('subtype', () => {
  test.each([
    [{schirmerMm: 3, meibumGrade: 2}, 'mixed'],
    [{schirmerMm: 3, meibumGrade: 0}, 'aqueousDeficient'],
    [{schirmerMm: 20, meibumGrade: 2}, 'evaporative'],
    [{partialBlinkPercent: 60}, 'evaporative'],
    [{schirmerMm: 20, meibumGrade: 0}, 'unclassified'],
    [{schirmerMm: 20, partialBlinkPercent: 0}, 'undetermined'],
  ])('%j in both eyes is %s', (eye, expectedSubtype) => {
    expect(calculateWithDryEye({od: eye, os: eye}).subtype).toBe(expectedSubtype);
  });

  test('is undetermined when one eye is normal and the other untested', () => {
    expect(calculateWithDryEye({od: {schirmerMm: 20, meibumGrade: 0}}).subtype).toBe('undetermined');
  });

  test('is null without dry eye', () => {
    expect(calculate({od: {schirmerMm: 3}}).subtype).toBeNull();
  });
});
