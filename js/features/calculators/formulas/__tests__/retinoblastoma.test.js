import {createCalculator} from './definitions';

const calculate = createCalculator('retinoblastoma', {largestTumorMm: 3, foveolaDistanceMm: 4, discDistanceMm: 2});

test.each([
  [{}, 'A', 'A', 'cT1a', 100],
  [{largestTumorMm: 3.1}, 'B', 'B', 'cT1b', 93],
  [{foveolaDistanceMm: 3}, 'B', 'A', 'cT1a', 93],
  [{discDistanceMm: 1.5}, 'B', 'A', 'cT1b', 93],
  [{subretinalFluid: 'upTo3Mm'}, 'B', 'B', 'cT1a', 93],
  [{largestTumorMm: 12, subretinalFluid: 'upTo5Mm'}, 'C', 'B', 'cT1b', 90],
  [{subretinalFluid: 'upToOneQuadrant'}, 'C', 'C', 'cT2a', 90],
  [{subretinalFluid: 'overOneQuadrant'}, 'D', 'D', 'cT2a', 47],
  [{seeding: 'focal'}, 'C', 'C', 'cT2b', 90],
  [{largestTumorMm: 20, seeding: 'diffuse', features: ['overHalfGlobe']}, 'E', 'D', 'cT2b', null],
  [{features: ['diffuseInfiltrating']}, 'E', 'E', 'cT1a', null],
  [{features: ['neovascularGlaucoma', 'massiveHemorrhage']}, 'E', 'E', 'cT3d', null],
])('%j is ICRB %s, IIRC %s and %s', (inputs, icrbGroup, iircGroup, ajccCategory, chemoreductionSuccessPercent) => {
  expect(calculate(inputs)).toMatchObject({icrbGroup, iircGroup, ajccCategory, chemoreductionSuccessPercent});
});

test('warns when the two systems differ', () => {
  expect(calculate({foveolaDistanceMm: 3}).warnings).toEqual(['groupsDiffer']);
});

test('warns of extraocular disease', () => {
  expect(calculate({features: ['extraocularOnImaging']})).toMatchObject({
    ajccCategory: 'cT4a',
    warnings: ['extraocular'],
  });
});
