import mapValues from 'lodash/mapValues';
import {assessBreakup} from './markers';
import {listEyeValues} from './measurements';
import {assessSymptoms} from './questionnaires';
import {combineLenient, combineStrict, UNKNOWN} from './status';

const STAINING_MARKERS = ['cornea', 'conjunctiva', 'lidWiper'];

const OUTCOMES_BY_SYMPTOMS_AND_SIGNS = {
  positive: {positive: 'dryEye', negative: 'symptomsWithoutSigns'},
  negative: {positive: 'signsWithoutSymptoms', negative: 'neither'},
};

function assessSigns({osmolarity, markersByEye}, criteria) {
  const breakup = combineStrict(listEyeValues(markersByEye, 'breakup'));
  if (criteria === 'ades') {
    return {signs: breakup, requiredMarkers: ['breakup']};
  }
  const tearFilm = combineLenient([breakup, osmolarity]);
  return {
    signs: combineStrict([tearFilm, ...listEyeValues(markersByEye, ...STAINING_MARKERS)]),
    requiredMarkers: tearFilm === UNKNOWN ? ['breakup', ...STAINING_MARKERS] : STAINING_MARKERS,
  };
}

/** Applies one set of diagnostic criteria: 'dews3', 'dews2' or 'ades'. */
export function applyCriteria(criteria, {questionnaires, measurements, osmolarity, stainingByEye}, {breakupCutoffs}) {
  const {symptoms, usesSubstituteQuestionnaire} = assessSymptoms(questionnaires, criteria);
  const markersByEye = mapValues(measurements, (values, eye) => ({
    breakup: assessBreakup(values, breakupCutoffs[criteria]),
    ...stainingByEye[eye],
  }));
  const {signs, requiredMarkers} = assessSigns({osmolarity, markersByEye}, criteria);
  const outcome = OUTCOMES_BY_SYMPTOMS_AND_SIGNS[symptoms]?.[signs] ?? 'incomplete';
  return {outcome, symptoms, signs, markersByEye, requiredMarkers, usesSubstituteQuestionnaire};
}

function listUnknownMarkers(markers, markersByEye) {
  return markers.flatMap((marker) =>
    Object.keys(markersByEye)
      .filter((eye) => markersByEye[eye][marker] === UNKNOWN)
      .map((eye) => `${marker}.${eye}`),
  );
}

/** Takes a result of `applyCriteria`. */
export function listMissingTests({symptoms, signs, requiredMarkers, markersByEye}) {
  return [
    ...(symptoms === UNKNOWN ? ['questionnaire'] : []),
    ...(signs === UNKNOWN ? listUnknownMarkers(requiredMarkers, markersByEye) : []),
  ];
}
