import mapValues from 'lodash/mapValues';
import {calculateOsmolarityDifference, listEyeValues} from './measurements';
import {assessTest, combineStrict, findFirstKnown, meetsCutoff, NEGATIVE, POSITIVE, resolveStatus} from './status';

function assessTests(testKeys, values, cutoffs) {
  return testKeys.map((key) => assessTest(values[key], cutoffs[key]));
}

function assessOsmolarity(measurements, {cutoffs}) {
  if (meetsCutoff(calculateOsmolarityDifference(measurements), cutoffs.osmolarityDifference)) {
    return POSITIVE;
  }
  return combineStrict(listEyeValues(measurements, 'osmolarity').map((value) => assessTest(value, cutoffs.osmolarity)));
}

// An Oxford grade between the negative grade and its cut-off spans the spot count's cut-off, so it is unknown.
function assessStaining(countKey, oxfordKeys, values, {cutoffs, maxNegativeOxfordGrade}) {
  return resolveStatus({
    isPositive: assessTests([countKey, ...oxfordKeys], values, cutoffs).includes(POSITIVE),
    isNegative: values[countKey] !== undefined || oxfordKeys.every((key) => values[key] <= maxNegativeOxfordGrade),
  });
}

function assessLidWiper(values, {cutoffs}) {
  const statuses = assessTests(['lidWiperLengthMm', 'lidWiperWidthPercent'], values, cutoffs);
  return resolveStatus({
    isPositive: statuses.every((status) => status === POSITIVE),
    isNegative: statuses.includes(NEGATIVE),
  });
}

/** Returns the markers that all criteria share: osmolarity, which covers both eyes, and each eye's staining. */
export function assessSharedMarkers(measurements, ruleTable) {
  return {
    osmolarity: assessOsmolarity(measurements, ruleTable),
    stainingByEye: mapValues(measurements, (values) => ({
      cornea: assessStaining('cornealSpotCount', ['oxfordCornea'], values, ruleTable),
      conjunctiva: assessStaining('conjunctivalSpotCount', ['oxfordNasal', 'oxfordTemporal'], values, ruleTable),
      lidWiper: assessLidWiper(values, ruleTable),
    })),
  };
}

/** Returns the break-up marker of one eye, under the `breakupCutoffs` of one set of criteria. */
export function assessBreakup(values, breakupCutoffs) {
  return findFirstKnown(assessTests(['nibutSeconds', 'fbutSeconds'], values, breakupCutoffs));
}
