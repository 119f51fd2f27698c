import mapValues from 'lodash/mapValues';
import {buildEyeModels} from './iolEyeModels';
import {selectLensPower} from './iolVergence';
import {roundForComparison, roundTo} from './numbers';
import {listTrueKeys, rejectField} from './rules';

function isOutsideRange(value, {min, max}) {
  return value < min || value > max;
}

function calculateSpread(values) {
  return roundForComparison(Math.max(...values) - Math.min(...values));
}

function adviseToric(astigmatismD, conditions, rules) {
  const [advice = 'notIndicated'] = listTrueKeys({
    notSuitable: conditions.some((condition) => rules.excludingConditions.includes(condition)),
    consider: astigmatismD >= rules.considerFromD,
    borderline: astigmatismD >= rules.borderlineFromD,
  });
  return advice;
}

function selectPrimaryFormula({isShortEye, isLongEye, isAtSrkTCusp}) {
  if (isLongEye) {
    return isAtSrkTCusp ? 'holladay1WangKoch' : 'srkT';
  }
  return isShortEye ? 'hofferQ' : 'holladay1';
}

export function calculateIolSelector(inputs, ruleTable) {
  const {axialLengthMm, fellowAxialLengthMm = axialLengthMm, k1D, k2D, targetD, conditions} = inputs;
  const limits = ruleTable.warningLimits;
  const astigmatismD = calculateSpread([k1D, k2D]);
  const lensAdvice = {
    astigmatismD: roundTo(astigmatismD, 2),
    toric: adviseToric(astigmatismD, conditions, ruleTable.toric),
    multifocal: conditions.length > 0 ? 'caution' : 'noCautionEntered',
  };
  if (conditions.includes('priorRefractiveSurgery')) {
    return {primaryFormula: null, formulas: {}, ...lensAdvice, warnings: ['postRefractive']};
  }

  const eyeModels = buildEyeModels(inputs, ruleTable);
  const {haigis, srkT} = eyeModels;
  if (haigis && (haigis.lensPositionMm <= 0 || haigis.lensPositionMm >= axialLengthMm)) {
    return rejectField('haigisA0', 'inconsistent');
  }
  const selections = mapValues(eyeModels, (eye) => selectLensPower(eye, targetD, ruleTable.optics));
  const isShortEye = axialLengthMm < ruleTable.shortEyeBelowMm;
  const isLongEye = axialLengthMm > ruleTable.longEyeAboveMm;
  const isAtSrkTCusp = roundForComparison(srkT.cornealHeightMm) > limits.srkTCornealHeightMm;
  const primaryFormula = selectPrimaryFormula({isShortEye, isLongEye, isAtSrkTCusp});
  return {
    primaryFormula,
    formulas: mapValues(selections, (selection) => ({...selection, powerD: roundTo(selection.powerD, 2)})),
    ...lensAdvice,
    warnings: listTrueKeys({
      shortEye: isShortEye,
      longEye: isLongEye,
      unusualKeratometry: isOutsideRange(roundForComparison((k1D + k2D) / 2), limits.meanKD),
      highAstigmatism: astigmatismD > limits.astigmatismD,
      axialLengthAsymmetry: calculateSpread([axialLengthMm, fellowAxialLengthMm]) > limits.axialLengthDifferenceMm,
      irregularCornea: conditions.includes('irregularCornea'),
      srkTCusp: isAtSrkTCusp,
      formulasDisagree: calculateSpread(Object.values(selections).map(({powerD}) => powerD)) > limits.formulaSpreadD,
      unusualPower: isOutsideRange(selections[primaryFormula].nearestPowerD, limits.powerD),
      hyperopicTarget: targetD > 0,
    }),
  };
}
