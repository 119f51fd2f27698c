// Simulates a threshold test. The normal values and limits are approximations, not an instrument's normative data.
import mean from 'lodash/mean.js';
import sumBy from 'lodash/sumBy.js';
import {getDistance, getGaussian, getLength} from '../common/math.js';
import {createRandom} from '../common/random.js';
import {createScotoma} from './defects.js';
import {listTestPoints, TEMPORAL_SIGNS, TEST_PATTERNS} from './testPatterns.js';

const PEAK_DECIBELS = 33.6;
const DECIBELS_PER_DEGREE = 0.19;
/** The hill of vision falls more steeply in the superior and nasal field. */
const SUPERIOR_DECIBELS_PER_DEGREE = 0.05;
const NASAL_DECIBELS_PER_DEGREE = 0.02;
/** The recorded value where the brightest stimulus is not seen. */
const UNSEEN_DECIBELS = -2;
const RESPONSE_SIGMA = 1.25;
const RELATIVE_LOSS_SIGMA = 0.09;
const GENERAL_HEIGHT_PERCENTILE = 0.85;
const INTERPOLATION_SIGMA_RATIO = 0.42;
const BLIND_SPOT = {center: {temporalX: 15, y: -1.5}, radiusX: 2.6, radiusY: 3.7, softness: 0.7, loss: 40};

/** Probability levels in percent, rarest first, with their limits in standard deviations. */
const PROBABILITY_LIMITS = [
  {percent: 0.5, limit: -3.3},
  {percent: 1, limit: -2.7},
  {percent: 2, limit: -2.2},
  {percent: 5, limit: -1.7},
];

const getBlindSpotLoss = createScotoma(BLIND_SPOT);
const addTemporalX = (point, eye) => ({...point, temporalX: TEMPORAL_SIGNS[eye] * point.x});

function getNormalSensitivity({temporalX, y}) {
  const asymmetry = NASAL_DECIBELS_PER_DEGREE * temporalX - SUPERIOR_DECIBELS_PER_DEGREE * y;
  return PEAK_DECIBELS - DECIBELS_PER_DEGREE * getLength(temporalX, y) + asymmetry;
}

function measurePoint(point, defects, random) {
  const loss = sumBy(defects, (getLoss) => getLoss(point)) * (1 + random.sampleNormal(RELATIVE_LOSS_SIGMA));
  const normalSensitivity = getNormalSensitivity(point);
  const sensitivity = Math.max(UNSEEN_DECIBELS, normalSensitivity - loss + random.sampleNormal(RESPONSE_SIGMA));
  return {...point, sensitivity, totalDeviation: sensitivity - normalSensitivity};
}

/** Returns one eye's test result. `analyzedPoints` omits the points at the blind spot, as the indices do. */
export function measureField({id, patternName, defects}, eye) {
  const random = createRandom(`${id}/${eye}`);
  const points = listTestPoints(patternName, eye).map((point) =>
    measurePoint(addTemporalX(point, eye), defects, random),
  );
  const analyzedPoints = points.filter((point) => getBlindSpotLoss(point) === 0);
  const deviations = analyzedPoints.map((point) => point.totalDeviation).sort((first, second) => first - second);
  const generalHeight = deviations[Math.floor(GENERAL_HEIGHT_PERCENTILE * deviations.length)];
  const meanDeviation = mean(deviations);
  return {
    eye,
    pattern: TEST_PATTERNS[patternName],
    points,
    analyzedPoints: analyzedPoints.map((point) => ({...point, patternDeviation: point.totalDeviation - generalHeight})),
    meanDeviation,
    patternStandardDeviation: Math.sqrt(mean(deviations.map((deviation) => (deviation - meanDeviation) ** 2))),
  };
}

/** Returns the probability level in percent of a deviation at a point, or undefined within normal limits. */
export function getProbabilityLevel({x, y}, deviation) {
  const populationSigma = 2 + 0.04 * getLength(x, y);
  return PROBABILITY_LIMITS.find(({limit}) => deviation < limit * populationSigma)?.percent;
}

/**
 * Returns the sensitivity at a position, or undefined outside the tested area. Only the test points of the position's
 * quadrant contribute, so no defect leaks across a meridian.
 */
export function interpolateSensitivity({points, pattern: {spacing}, eye}, position) {
  const quadrantPoints = points.filter(({x, y}) => x * position.x > 0 && y * position.y > 0);
  const offsets = quadrantPoints.map(({x, y}) => ({x: Math.abs(x - position.x), y: Math.abs(y - position.y)}));
  const isTested =
    offsets.some(({x}) => x <= spacing / 2) &&
    offsets.some(({y}) => y <= spacing / 2) &&
    offsets.some(({x, y}) => x + y <= spacing);
  if (!isTested) {
    return undefined;
  }
  const getWeight = (point) => getGaussian(getDistance(point, position), INTERPOLATION_SIGMA_RATIO * spacing);
  const weightedSum = sumBy(quadrantPoints, (point) => getWeight(point) * point.sensitivity);
  return weightedSum / sumBy(quadrantPoints, getWeight) - getBlindSpotLoss(addTemporalX(position, eye));
}
