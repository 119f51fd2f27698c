import clamp from 'lodash/clamp';
import {roundForComparison, roundTo} from './numbers';
import {findBand, listTrueKeys} from './rules';

export function calculateIopCct({iopMmHg, cctUm}, {bands, tableSpanUm, dresden, minAdjustedIopMmHg}) {
  const adjustIop = (correction) =>
    roundForComparison(iopMmHg + correction) < minAdjustedIopMmHg ? null : roundTo(iopMmHg + correction, 1);
  const {correctionMmHg} = findBand(bands, cctUm);
  const clampedCctUm = clamp(cctUm, tableSpanUm.min, tableSpanUm.max);
  const adjustedIopMmHg = adjustIop(correctionMmHg);
  const dresdenIopMmHg = adjustIop((dresden.referenceUm - clampedCctUm) / dresden.umPerMmHg);
  return {
    correctionMmHg,
    adjustedIopMmHg,
    dresdenIopMmHg,
    tableSpanUm,
    warnings: listTrueKeys({
      outsideTableSpan: clampedCctUm !== cctUm,
      adjustedBelowRange: adjustedIopMmHg === null || dresdenIopMmHg === null,
    }),
  };
}
