import sum from 'lodash/sum';
import {roundForComparison} from './numbers';
import {findBand, listBandThresholds} from './rules';

export function calculateRdOgi(inputs, {acuityPoints, zonePoints, vitreousHemorrhagePoints, riskClasses}) {
  const itemPoints = {
    acuity: acuityPoints[inputs.acuity],
    zone: zonePoints[inputs.zone - 1],
    vitreousHemorrhage: inputs.vitreousHemorrhage ? vitreousHemorrhagePoints : 0,
  };
  const score = roundForComparison(sum(Object.values(itemPoints)));
  const maxScore = Math.max(...Object.values(acuityPoints)) + Math.max(...zonePoints) + vitreousHemorrhagePoints;
  const {riskClass, derivationPercent, validationPercent} = findBand(riskClasses, score);
  return {
    score,
    maxScore: roundForComparison(maxScore),
    itemPoints,
    riskClass,
    classThresholds: listBandThresholds(riskClasses),
    derivationPercent,
    validationPercent,
    warnings: [],
  };
}
