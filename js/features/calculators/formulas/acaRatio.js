import {roundTo} from './numbers';

function calculateGradientRatio({baselineDeviation, withLensDeviation, lensD}) {
  return (withLensDeviation - baselineDeviation) / -lensD;
}

function calculateHeterophoriaRatio({pupillaryDistanceMm, nearDistanceCm, distanceDeviation, nearDeviation}) {
  return pupillaryDistanceMm / 10 + (nearDistanceCm / 100) * (nearDeviation - distanceDeviation);
}

function classifyRatio(ratio, {min, max}) {
  if (ratio < min) {
    return 'low';
  }
  return ratio > max ? 'high' : 'normal';
}

export function calculateAcaRatio(inputs, {normalRatio}) {
  const calculateRatio = inputs.method === 'gradient' ? calculateGradientRatio : calculateHeterophoriaRatio;
  const ratio = roundTo(calculateRatio(inputs), 1);
  return {
    ratio,
    ratioClass: classifyRatio(ratio, normalRatio),
    classThresholds: [normalRatio.min, normalRatio.max],
    warnings: [],
  };
}
