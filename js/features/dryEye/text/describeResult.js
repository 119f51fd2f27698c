import {t} from 'i18next';
import uniq from 'lodash/uniq';
import {LAST_STEP} from '../../calculators/formulas/dryEye/plan';
import {INSTRUMENTS} from '../../calculators/formulas/dryEye/questionnaires';
import {POSITIVE} from '../../calculators/formulas/dryEye/status';
import {EYES} from '../../calculators/formulas/validateInputs';
import {findField, getEyeLabel, getInstrumentLabel, getOptionLabel} from './describeFields';

// The Asia Dry Eye Society judges signs by break-up time alone, so its strings must not say "no signs".
function getCriteriaContext({ruleTable}, criteria) {
  return {context: criteria, seconds: ruleTable.breakupCutoffs.ades.fbutSeconds.value};
}

export function formatOutcome({definition, inputs, result}, criteria = inputs.criteria) {
  return t(`dryEye.outcomes.${result.outcomeByCriteria[criteria]}`, getCriteriaContext(definition, criteria));
}

export function getCriteriaLabel({definition, inputs}) {
  return getOptionLabel(findField(definition, 'criteria'), inputs.criteria);
}

function countPositiveMarkers({osmolarity, od = {}, os = {}}) {
  const entries = [{osmolarity}, od, os].flatMap(Object.entries);
  return uniq(entries.filter(([, status]) => status === POSITIVE).map(([marker]) => marker)).length;
}

/** Returns what is known so far, such as "Symptoms and 2 signs". */
export function formatEvidence({definition, inputs, result}) {
  if (result.outcome === 'dryEye') {
    return t('dryEye.evidence.confirmed', {count: countPositiveMarkers(result.markers)});
  }
  const signs = t(`dryEye.evidence.signs.${result.signs}`, getCriteriaContext(definition, inputs.criteria));
  return `${t(`dryEye.evidence.symptoms.${result.symptoms}`)}, ${signs}`;
}

/** Returns the outcome with its subtype, such as "Dry eye disease, evaporative". */
export function formatDiagnosis(run) {
  const {subtype} = run.result;
  return subtype && subtype !== 'undetermined'
    ? `${formatOutcome(run)}, ${t(`dryEye.subtypes.${subtype}`)}`
    : formatOutcome(run);
}

/** Returns undefined if triage was skipped. */
export function formatTriage({definition, inputs: {triageFindings}}) {
  const labels = triageFindings?.map((finding) => getOptionLabel(findField(definition, 'triageFindings'), finding));
  return labels && (labels.join(', ').toLowerCase() || t('dryEye.triage.noFindings'));
}

/** Returns each score with its `instrument`, `label` and `max`. */
export function listScores({definition, result: {scores}}) {
  return INSTRUMENTS.filter((instrument) => scores[instrument]).map((instrument) => ({
    ...scores[instrument],
    instrument,
    label: getInstrumentLabel(definition, instrument),
    max: findField(definition, `${instrument}.total`).max,
  }));
}

/** Returns the line that the history list shows. */
export function formatHeadline(run) {
  return [formatDiagnosis(run), ...listScores(run).map(({label, total}) => `${label} ${total}`)].join(' · ');
}

/** Returns {driver, eyes} for each driver that is positive in an eye. */
export function listPositiveDrivers({definition, result}) {
  return definition.ruleTable.drivers
    .map(({driver}) => ({driver, eyes: EYES.filter((eye) => result.drivers[eye]?.[driver] === POSITIVE)}))
    .filter(({eyes}) => eyes.length > 0);
}

/** Returns "OD 2, OS 1" for the eyes that have a value. */
export function formatByEye(valuesByEye) {
  return EYES.filter((eye) => eye in valuesByEye)
    .map((eye) => `${getEyeLabel(eye)} ${valuesByEye[eye]}`)
    .join(', ');
}

/** Returns the {title, detail?} of a plan option. A surgical opinion that is due early is for repair only. */
export function describePlanOption(option, plan) {
  const isDueEarly = plan.step < LAST_STEP && plan.currentOptions.includes(option);
  const textKey = option === 'surgicalOpinion' && isDueEarly ? 'surgicalRepair' : option;
  return t(`dryEye.plan.options.${textKey}`, {returnObjects: true});
}
