import {calculateAcaRatio} from './acaRatio';
import {calculateAltitudeGat} from './altitudeGat';
import {calculateDiabeticRetinopathy} from './diabeticRetinopathy';
import {calculateDryEye, validateDryEyeInputs} from './dryEye';
import {calculateGlaucomaRisk} from './glaucomaRisk';
import {calculateHydroxychloroquine} from './hydroxychloroquine';
import {calculateInducedAstigmatism} from './inducedAstigmatism';
import {calculateIolSelector} from './iolSelector';
import {calculateIopCct} from './iopCct';
import {calculateOcularTraumaScore} from './ocularTraumaScore';
import {calculatePrenticeRule} from './prenticeRule';
import {calculateRdOgi} from './rdOgi';
import {calculateTransposition, calculateVertexDistance} from './refraction';
import {calculateRetinoblastoma} from './retinoblastoma';
import {calculateThyroidEyeDisease} from './thyroidEyeDisease';
import {validateInputs} from './validateInputs';
import {calculateVisualAcuity} from './visualAcuity';

const FORMULAS_BY_ID = {
  acaRatio: calculateAcaRatio,
  altitudeGat: calculateAltitudeGat,
  diabeticRetinopathy: calculateDiabeticRetinopathy,
  dryEye: calculateDryEye,
  glaucomaRisk: calculateGlaucomaRisk,
  hydroxychloroquine: calculateHydroxychloroquine,
  inducedAstigmatism: calculateInducedAstigmatism,
  iolSelector: calculateIolSelector,
  iopCct: calculateIopCct,
  ocularTraumaScore: calculateOcularTraumaScore,
  prenticeRule: calculatePrenticeRule,
  rdOgi: calculateRdOgi,
  retinoblastoma: calculateRetinoblastoma,
  thyroidEyeDisease: calculateThyroidEyeDisease,
  transposition: calculateTransposition,
  vertexDistance: calculateVertexDistance,
  visualAcuity: calculateVisualAcuity,
};

const VALIDATORS_BY_ID = {dryEye: validateDryEyeInputs};

/**
 * Validates `inputs` (numbers or typed text) against the definition's fields, then applies its formula.
 *
 * @returns {{values: object, result: object}} The parsed values of the valid fields, and the calculator's result or
 *   `{errors: [{field, code}]}`.
 */
export function evaluateInputs(definition, inputs) {
  const calculate = FORMULAS_BY_ID[definition.id];
  if (!calculate) {
    throw new Error(`No formula is registered for calculator "${definition.id}"`);
  }
  const validate = VALIDATORS_BY_ID[definition.id] ?? validateInputs;
  const {values, errors} = validate(definition.inputsSchema, inputs);
  return {values, result: errors.length > 0 ? {errors} : calculate(values, definition.ruleTable)};
}

export function calculateResult(definition, inputs) {
  return evaluateInputs(definition, inputs).result;
}
