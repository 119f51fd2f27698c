import {createCalculator, createRejection} from './definitions';

describe('ocular trauma score', () => {
  const calculate = createCalculator('ocularTraumaScore');

  test.each([
    [100, 5, {acuity: 'from20Over40'}],
    [90, 4, {acuity: 'from20Over40', rapd: true}],
    [83, 4, {acuity: 'from20Over40', endophthalmitis: true}],
    [80, 3, {acuity: 'from1Over200'}],
    [67, 3, {acuity: 'from20Over200', rupture: true}],
    [66, 3, {acuity: 'from1Over200', perforatingInjury: true}],
    [65, 2, {acuity: 'from20Over200', perforatingInjury: true, retinalDetachment: true}],
    [45, 2, {acuity: 'lpOrHm', perforatingInjury: true, retinalDetachment: true}],
    [43, 1, {acuity: 'nlp', endophthalmitis: true}],
  ])('a raw score of %d is category %d', (rawScore, category, inputs) => {
    expect(calculate(inputs)).toMatchObject({rawScore, category, warnings: []});
  });

  test.each([
    [{acuity: 'nlp', rupture: true}, [74, 15, 7, 3, 1]],
    [{acuity: 'nlp'}, [27, 26, 18, 15, 15]],
    [{acuity: 'lpOrHm'}, [2, 11, 15, 31, 41]],
    [{acuity: 'from20Over200'}, [1, 2, 3, 22, 73]],
    [{acuity: 'from20Over40'}, [0, 1, 1, 5, 94]],
  ])('returns the published outcomes for %j', (inputs, expected) => {
    expect(calculate(inputs).finalAcuityPercent).toEqual(expected);
  });

  test('keeps a negative score and warns of it', () => {
    const result = calculate({
      acuity: 'nlp',
      rupture: true,
      endophthalmitis: true,
      retinalDetachment: true,
      rapd: true,
    });

    expect(result).toMatchObject({rawScore: -1, category: 1, warnings: ['belowPublishedRange']});
  });

  test('warns of rupture together with perforation', () => {
    const result = calculate({acuity: 'nlp', rupture: true, perforatingInjury: true});

    expect(result.warnings).toEqual(['ruptureWithPerforation']);
  });

  test('requires the acuity', () => {
    expect(calculate({rupture: true})).toEqual(createRejection('acuity', 'required'));
  });
});

describe('RD-OGI score', () => {
  const calculate = createCalculator('rdOgi');
  const low = {riskClass: 'low', derivationPercent: 3, validationPercent: 0};
  const moderate = {riskClass: 'moderate', derivationPercent: 29, validationPercent: 35};
  const high = {riskClass: 'high', derivationPercent: 73, validationPercent: 86};

  test.each([
    [0, low, {acuity: 'betterThanCf', zone: 1}],
    [2, low, {acuity: 'hm', zone: 1}],
    [2.5, moderate, {acuity: 'hm', zone: 2}],
    [4.5, moderate, {acuity: 'lp', zone: 1, vitreousHemorrhage: true}],
    [5, high, {acuity: 'cf', zone: 3, vitreousHemorrhage: true}],
    [7.5, high, {acuity: 'nlp', zone: 3, vitreousHemorrhage: true}],
  ])('a score of %d gives %j', (score, expectedRisk, inputs) => {
    expect(calculate(inputs)).toMatchObject({score, ...expectedRisk});
  });

  test('requires the zone', () => {
    expect(calculate({acuity: 'hm'})).toEqual(createRejection('zone', 'required'));
  });
});
