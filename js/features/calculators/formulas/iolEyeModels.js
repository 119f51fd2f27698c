import clamp from 'lodash/clamp';
import {convertToRadians} from './numbers';

// Each published formula reduces to a thin-lens eye: {opticalLengthMm, lensPositionMm, cornealPowerD}.

function evaluateLinear({slope, intercept}, value) {
  return slope * value + intercept;
}

function calculateSagitta(radiusMm, chordMm) {
  return radiusMm - Math.sqrt(Math.max(0, radiusMm ** 2 - chordMm ** 2 / 4));
}

function buildSrkTEye({axialLengthMm, radiusMm, aConstant}, rules, keratometricFactor) {
  const {longEye, cornealWidth} = rules;
  const correctedLengthMm =
    axialLengthMm > longEye.aboveMm
      ? longEye.quadratic * axialLengthMm ** 2 + evaluateLinear(longEye, axialLengthMm)
      : axialLengthMm;
  const cornealWidthMm =
    evaluateLinear(cornealWidth, correctedLengthMm) + (cornealWidth.perDiopter * keratometricFactor) / radiusMm;
  const cornealHeightMm = calculateSagitta(radiusMm, cornealWidthMm);
  return {
    opticalLengthMm: axialLengthMm + evaluateLinear(rules.retinalThickness, axialLengthMm),
    lensPositionMm: cornealHeightMm + evaluateLinear(rules.acdFromAConstant, aConstant) - rules.acdOffsetMm,
    cornealPowerD: rules.cornealFactor / radiusMm,
    cornealHeightMm,
  };
}

// Per the errata, the length is clamped inside the lens position only, and the position itself is not clamped.
function buildHofferQEye({axialLengthMm, meanKD, aConstant, pAcd}, rules) {
  const isShort = axialLengthMm <= rules.shortEyeUpToMm;
  const [sign, pivotMm] = isShort ? [1, rules.shortEyePivotMm] : [-1, rules.referenceLengthMm];
  const clampedLengthMm = clamp(axialLengthMm, rules.minLengthMm, rules.maxLengthMm);
  const excessLengthMm = clampedLengthMm - rules.referenceLengthMm;
  const lengthTangent = Math.tan(convertToRadians(rules.tangentFactor * (pivotMm - clampedLengthMm) ** 2));
  const chamberDepthMm =
    (pAcd ?? evaluateLinear(rules.pAcdFromAConstant, aConstant)) +
    rules.lengthSlope * excessLengthMm +
    Math.tan(convertToRadians(meanKD)) ** 2 +
    rules.curveFactor * sign * excessLengthMm ** 2 * lengthTangent -
    rules.acdOffsetMm;
  return {
    opticalLengthMm: axialLengthMm,
    lensPositionMm: chamberDepthMm + rules.principalPlaneMm,
    cornealPowerD: meanKD,
  };
}

function buildHolladay1Eye({axialLengthMm, radiusMm, aConstant, surgeonFactor}, rules) {
  const angleWidthMm = Math.min(rules.maxAngleWidthMm, (rules.angleWidthMm * axialLengthMm) / rules.referenceLengthMm);
  const irisPlaneMm = rules.cornealThicknessMm + calculateSagitta(Math.max(radiusMm, rules.minRadiusMm), angleWidthMm);
  return {
    opticalLengthMm: axialLengthMm + rules.retinalThicknessMm,
    lensPositionMm: irisPlaneMm + (surgeonFactor ?? evaluateLinear(rules.surgeonFactorFromAConstant, aConstant)),
    cornealPowerD: (1000 * (rules.cornealIndex - 1)) / radiusMm,
  };
}

function buildHaigisEye({axialLengthMm, radiusMm, acdMm, haigisA0, haigisA1, haigisA2}, rules) {
  return {
    opticalLengthMm: axialLengthMm,
    lensPositionMm: haigisA0 + (haigisA1 ?? rules.defaultA1) * acdMm + (haigisA2 ?? rules.defaultA2) * axialLengthMm,
    cornealPowerD: rules.cornealFactor / radiusMm,
  };
}

/** Returns the thin-lens eye of every formula that applies to `inputs`, by formula name. */
export function buildEyeModels(inputs, ruleTable) {
  const {keratometricFactor, wangKoch} = ruleTable;
  const {k1D, k2D, axialLengthMm} = inputs;
  const radiusMm = (keratometricFactor / k1D + keratometricFactor / k2D) / 2;
  const biometry = {...inputs, radiusMm, meanKD: (k1D + k2D) / 2};
  const eyeModels = {
    srkT: buildSrkTEye(biometry, ruleTable.srkT, keratometricFactor),
    hofferQ: buildHofferQEye(biometry, ruleTable.hofferQ),
    holladay1: buildHolladay1Eye(biometry, ruleTable.holladay1),
  };
  if (inputs.acdMm !== undefined && inputs.haigisA0 !== undefined) {
    eyeModels.haigis = buildHaigisEye(biometry, ruleTable.haigis);
  }
  if (axialLengthMm > ruleTable.longEyeAboveMm) {
    const adjustedBiometry = {...biometry, axialLengthMm: evaluateLinear(wangKoch, axialLengthMm)};
    eyeModels.holladay1WangKoch = buildHolladay1Eye(adjustedBiometry, ruleTable.holladay1);
  }
  return eyeModels;
}
