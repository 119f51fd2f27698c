import mapValues from 'lodash/mapValues';
import {calculateOsmolarityDifference, listEyeValues} from './measurements';
import {
  assessTest,
  combineStrict,
  findFirstKnown,
  meetsCutoff,
  NEGATIVE,
  POSITIVE,
  resolveStatus,
  selectCutoffs,
} from './status';

function assessOsmolarity(measurements, cutoffs) {
  if (meetsCutoff(calculateOsmolarityDifference(measurements), cutoffs.osmolarityDifference)) {
    return POSITIVE;
  }
  return combineStrict(listEyeValues(measurements, 'osmolarity').map((value) => assessTest(value, cutoffs.osmolarity)));
}

function assessEyeMarkers(values, cutoffs, {maxNegativeOxfordGrade}) {
  const assessTests = (testKeys) => testKeys.map((key) => assessTest(values[key], cutoffs[key]));

  // An Oxford grade between the negative grade and its cut-off spans the spot count's cut-off, so it is unknown.
  const assessStaining = (countKey, oxfordKeys) =>
    resolveStatus({
      isPositive: assessTests([countKey, ...oxfordKeys]).includes(POSITIVE),
      isNegative: values[countKey] !== undefined || oxfordKeys.every((key) => values[key] <= maxNegativeOxfordGrade),
    });

  const lidWiperStatuses = assessTests(['lidWiperLengthMm', 'lidWiperWidthPercent']);
  return {
    breakup: findFirstKnown(assessTests(['nibutSeconds', 'fbutSeconds'])),
    cornea: assessStaining('cornealSpotCount', ['oxfordCornea']),
    conjunctiva: assessStaining('conjunctivalSpotCount', ['oxfordNasal', 'oxfordTemporal']),
    lidWiper: resolveStatus({
      isPositive: lidWiperStatuses.every((status) => status === POSITIVE),
      isNegative: lidWiperStatuses.includes(NEGATIVE),
    }),
  };
}

/** Returns the status of the osmolarity marker, which covers both eyes, and of each eye's other markers. */
export function assessMarkers(measurements, criteria, ruleTable) {
  const cutoffs = selectCutoffs(ruleTable, criteria);
  return {
    osmolarity: assessOsmolarity(measurements, cutoffs),
    markersByEye: mapValues(measurements, (values) => assessEyeMarkers(values, cutoffs, ruleTable)),
  };
}
