import i18next from 'i18next';
import {presentInducedAstigmatism, presentIolSelector} from './cataract';
import {presentAltitudeGat, presentGlaucomaRisk, presentIopCct} from './glaucoma';
import {
  presentAcaRatio,
  presentPrenticeRule,
  presentTransposition,
  presentVertexDistance,
  presentVisualAcuity,
} from './optics';
import {presentRetinoblastoma, presentThyroidEyeDisease} from './orbitAndOncology';
import {presentDiabeticRetinopathy, presentHydroxychloroquine} from './retina';
import {presentOcularTraumaScore, presentRdOgi} from './trauma';

const PRESENTERS_BY_ID = {
  acaRatio: presentAcaRatio,
  altitudeGat: presentAltitudeGat,
  diabeticRetinopathy: presentDiabeticRetinopathy,
  glaucomaRisk: presentGlaucomaRisk,
  hydroxychloroquine: presentHydroxychloroquine,
  inducedAstigmatism: presentInducedAstigmatism,
  iolSelector: presentIolSelector,
  iopCct: presentIopCct,
  ocularTraumaScore: presentOcularTraumaScore,
  prenticeRule: presentPrenticeRule,
  rdOgi: presentRdOgi,
  retinoblastoma: presentRetinoblastoma,
  thyroidEyeDisease: presentThyroidEyeDisease,
  transposition: presentTransposition,
  vertexDistance: presentVertexDistance,
  visualAcuity: presentVisualAcuity,
};

/** Returns false for a calculator that a sync delivered but that needs a newer app. */
export function hasPresenter(calculatorId) {
  return calculatorId in PRESENTERS_BY_ID;
}

/**
 * Puts a result into words and a figure. It reads no definition, so a saved run looks the same after a rule change.
 * Each presenter gets a `t` scoped to its calculator, whose strings may name any key of the result.
 *
 * @returns {{headline: string, summary: string, tone?: string, figureTitle?: string, figure?: object,
 *   rows: {label: string, value: string}[], advice: string[], warnings: string[]}}
 */
export function presentResult(calculatorId, {inputs, result}) {
  const t = (key, values) => i18next.t(`calculators.${calculatorId}.${key}`, {...result, ...values});
  const {rows = [], advice = [], ...presentation} = PRESENTERS_BY_ID[calculatorId]({inputs, result, t});
  return {
    ...presentation,
    rows: rows.filter(Boolean),
    advice: advice.filter(Boolean),
    warnings: result.warnings.map((warning) => t(`warnings.${warning}`)),
  };
}
