import {assessMarkers} from './markers';
import {listEyeValues} from './measurements';
import {assessSymptoms} from './questionnaires';
import {combineLenient, combineStrict, UNKNOWN} from './status';

const STAINING_MARKERS = ['cornea', 'conjunctiva', 'lidWiper'];

const OUTCOMES_BY_SYMPTOMS_AND_SIGNS = {
  positive: {positive: 'dryEye', negative: 'symptomsWithoutSigns'},
  negative: {positive: 'signsWithoutSymptoms', negative: 'neither'},
};

function assessSigns({osmolarity, markersByEye}, criteria) {
  const combineEyes = (marker) => combineStrict(listEyeValues(markersByEye, marker));
  if (criteria === 'ades') {
    return {signs: combineEyes('breakup'), requiredMarkers: ['breakup']};
  }
  const tearFilm = combineLenient([combineEyes('breakup'), osmolarity]);
  return {
    signs: combineStrict([tearFilm, ...STAINING_MARKERS.map(combineEyes)]),
    requiredMarkers: tearFilm === UNKNOWN ? ['breakup', ...STAINING_MARKERS] : STAINING_MARKERS,
  };
}

function listUnknownMarkers(markers, markersByEye) {
  return markers.flatMap((marker) =>
    Object.keys(markersByEye)
      .filter((eye) => markersByEye[eye][marker] === UNKNOWN)
      .map((eye) => `${marker}.${eye}`),
  );
}

/** Applies one set of diagnostic criteria: 'dews3', 'dews2' or 'ades'. */
export function applyCriteria(criteria, {questionnaires, measurements}, ruleTable) {
  const {symptoms, usesSubstituteQuestionnaire} = assessSymptoms(questionnaires, criteria);
  const markers = assessMarkers(measurements, criteria, ruleTable);
  const {signs, requiredMarkers} = assessSigns(markers, criteria);
  return {
    ...markers,
    outcome: OUTCOMES_BY_SYMPTOMS_AND_SIGNS[symptoms]?.[signs] ?? 'incomplete',
    symptoms,
    signs,
    usesSubstituteQuestionnaire,
    missingTests: [
      ...(symptoms === UNKNOWN ? ['questionnaire'] : []),
      ...(signs === UNKNOWN ? listUnknownMarkers(requiredMarkers, markers.markersByEye) : []),
    ],
  };
}
