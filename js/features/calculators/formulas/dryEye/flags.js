import intersection from 'lodash/intersection';
import some from 'lodash/some';
import {listTrueKeys} from '../rules';
import {listEyeValues} from './measurements';
import {meetsCutoff, NEGATIVE, POSITIVE} from './status';

const SJOGREN_STAINING_KEYS = ['siccaScore', 'vanBijsterveldScore'];

function meetsCutoffInEitherEye(measurements, key, cutoff) {
  return listEyeValues(measurements, key).some((value) => meetsCutoff(value, cutoff));
}

/** Returns the ocular points (0-2) of the ACR/EULAR classification, or null if none of its tests was entered. */
export function countSjogrenPoints(measurements, {cutoffs, flags}) {
  if (!listEyeValues(measurements, 'schirmerMm', ...SJOGREN_STAINING_KEYS).some(Number.isFinite)) {
    return null;
  }
  const hasLowSchirmer = meetsCutoffInEitherEye(measurements, 'schirmerMm', flags.sjogrenSchirmer);
  const hasStaining = SJOGREN_STAINING_KEYS.some((key) => meetsCutoffInEitherEye(measurements, key, cutoffs[key]));
  return Number(hasLowSchirmer) + Number(hasStaining);
}

function hasUrgentHistory(findings, {acuteFindings, urgentFindings, minUrgentFindingCount}) {
  return (
    intersection(findings, acuteFindings).length > 0 &&
    intersection(findings, urgentFindings).length >= minUrgentFindingCount
  );
}

function hasNeurotrophicRisk({measurements, diagnosis: {markersByEye, symptoms}}) {
  return some(measurements, ({hasCornealDefect, cornealSensation}, eye) => {
    const hasCornealDamage = markersByEye[eye].cornea === POSITIVE || hasCornealDefect;
    const mayLackSensation = cornealSensation ? cornealSensation === 'reduced' : symptoms === NEGATIVE;
    return hasCornealDamage && mayLackSensation;
  });
}

function hasUnexplainedSymptoms(diagnoses) {
  return diagnoses.dews3.outcome === 'symptomsWithoutSigns' && !some(diagnoses, {outcome: 'dryEye'});
}

function listClinicalFlags(assessment, {cutoffs, flags: rules}) {
  const {inputs, measurements, diagnoses, scores, sjogrenOcularPoints} = assessment;
  const findings = inputs.triageFindings ?? [];
  return listTrueKeys({
    urgentReview: some(measurements, 'hasCornealDefect') || hasUrgentHistory(findings, rules),
    considerDifferential: intersection(findings, rules.differentialFindings).length > 0,
    neurotrophicRisk: hasNeurotrophicRisk(assessment),
    neuropathicPain:
      hasUnexplainedSymptoms(diagnoses) ||
      meetsCutoffInEitherEye(measurements, 'anestheticRelief', cutoffs.anestheticRelief),
    sjogrenWorkup:
      sjogrenOcularPoints > 0 || findings.includes('dryMouth') || meetsCutoff(scores.deq5?.total, rules.sjogrenDeq5),
    treatBeforeSurgery: findings.includes('surgeryPlanned') && some(diagnoses, {signs: POSITIVE}),
  });
}

function listDataQualityFlags(assessment, {breakupCutoffs, flags: rules}) {
  const {inputs, measurements, diagnosis, drivers} = assessment;
  const questionnaireStatuses = Object.values(assessment.questionnaires);
  const fbutCutoff = breakupCutoffs[inputs.criteria].fbutSeconds;
  const {above, below} = rules.borderlineSchirmer;
  return listTrueKeys({
    triageSkipped: inputs.triageFindings === undefined,
    substituteQuestionnaire: diagnosis.usesSubstituteQuestionnaire,
    questionnairesDisagree: questionnaireStatuses.includes(POSITIVE) && questionnaireStatuses.includes(NEGATIVE),
    breakupMethodsDisagree: some(
      measurements,
      ({fbutSeconds}, eye) => diagnosis.markersByEye[eye].breakup === NEGATIVE && meetsCutoff(fbutSeconds, fbutCutoff),
    ),
    schirmerBorderline: listEyeValues(measurements, 'schirmerMm', 'schirmerAnesthetizedMm').some(
      (lengthMm) => lengthMm > above && lengthMm < below,
    ),
    mmp9LowVolume: some(
      measurements,
      ({isMmp9Positive}, eye) => isMmp9Positive === false && drivers[eye].aqueous === POSITIVE,
    ),
    subtypeProvisional: assessment.isSubtypeProvisional,
  });
}

/** Returns the flags, most urgent first. None of them changes the outcome. */
export function listFlags(assessment, ruleTable) {
  return [...listClinicalFlags(assessment, ruleTable), ...listDataQualityFlags(assessment, ruleTable)];
}
