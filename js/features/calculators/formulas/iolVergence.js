import minBy from 'lodash/minBy';
import {roundForComparison, roundTo} from './numbers';
import {propagateVergence} from './refraction';

const OPTION_STEP_OFFSETS = [2, 1, 0, -1, -2];

function calculateImageVergence({opticalLengthMm, lensPositionMm}, {aqueousIndex}) {
  return (1000 * aqueousIndex) / (opticalLengthMm - lensPositionMm);
}

function calculateLensPower(eye, targetD, optics) {
  const vergenceAtCornea = eye.cornealPowerD + propagateVergence(targetD, optics.vertexMm);
  const vergenceAtLens = propagateVergence(vergenceAtCornea, eye.lensPositionMm / optics.aqueousIndex);
  return calculateImageVergence(eye, optics) - vergenceAtLens;
}

function predictRefraction(eye, lensPowerD, optics) {
  const vergenceAtLens = calculateImageVergence(eye, optics) - lensPowerD;
  const vergenceAtCornea = propagateVergence(vergenceAtLens, -eye.lensPositionMm / optics.aqueousIndex);
  return propagateVergence(vergenceAtCornea - eye.cornealPowerD, -optics.vertexMm);
}

/** Returns the unrounded lens power for `targetD`, the nearest available power and [power, refraction] around it. */
export function selectLensPower(eye, targetD, optics) {
  const {powerStepD} = optics;
  const powerD = calculateLensPower(eye, targetD, optics);
  const lowerPowerD = Math.floor(powerD / powerStepD) * powerStepD;
  // minBy keeps the first of equal candidates, so a tie takes the higher power.
  const nearestPowerD = minBy([lowerPowerD + powerStepD, lowerPowerD], (candidateD) =>
    roundForComparison(Math.abs(predictRefraction(eye, candidateD, optics) - targetD)),
  );
  const powerOptions = OPTION_STEP_OFFSETS.map((offset) => {
    const optionD = nearestPowerD + offset * powerStepD;
    return [optionD, roundTo(predictRefraction(eye, optionD, optics), 2)];
  });
  return {powerD, nearestPowerD, powerOptions};
}
