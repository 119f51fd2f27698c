import sumBy from 'lodash/sumBy';
import {roundForComparison, roundTo} from './numbers';
import {findBand} from './rules';

const PREDICTOR_KEYS = ['ageYears', 'iopMmHg', 'cctUm', 'cupDiscRatio', 'psdDb'];

// Each threshold that the value passes adds one point. A thinner cornea scores higher, so it has `pointsBelow`.
function countPoints({pointsFrom, pointsBelow}, input) {
  const value = roundForComparison(input);
  return pointsFrom
    ? pointsFrom.filter((threshold) => value >= threshold).length
    : pointsBelow.filter((threshold) => value < threshold).length;
}

function classifyRisk(riskPercent, {moderateFromPercent, highAbovePercent}) {
  if (riskPercent > highAbovePercent) {
    return 'high';
  }
  return riskPercent >= moderateFromPercent ? 'moderate' : 'low';
}

function getRiskBound(pointsRisks, band) {
  if (band === pointsRisks[0]) {
    return 'atMost';
  }
  return band === pointsRisks[pointsRisks.length - 1] ? 'atLeast' : 'about';
}

export function calculateGlaucomaRisk(inputs, {predictors, baselineSurvival, pointsRisks, riskClasses}) {
  const points = sumBy(PREDICTOR_KEYS, (key) => countPoints(predictors[key], inputs[key]));
  const prognosticIndex = sumBy(PREDICTOR_KEYS, (key) => {
    const {coefficient, divisor, mean} = predictors[key];
    return coefficient * (inputs[key] / divisor - mean);
  });
  const riskPercent = roundTo(100 * (1 - baselineSurvival ** Math.exp(prognosticIndex)), 1);
  const pointsBand = findBand(pointsRisks, points);
  return {
    riskPercent,
    riskClass: classifyRisk(riskPercent, riskClasses),
    classThresholds: [riskClasses.moderateFromPercent, riskClasses.highAbovePercent],
    points,
    pointsRiskPercent: pointsBand.riskPercent,
    pointsRiskBound: getRiskBound(pointsRisks, pointsBand),
    warnings: [],
  };
}
