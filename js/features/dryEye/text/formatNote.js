import {t} from 'i18next';
import compact from 'lodash/compact';
import {hasEntry} from '../../calculators/formulas/activeFields';
import {collectMeasurements, listEyeValues} from '../../calculators/formulas/dryEye/measurements';
import {INSTRUMENTS} from '../../calculators/formulas/dryEye/questionnaires';
import {EYES} from '../../calculators/formulas/validateInputs';
import {RATING_KEYS} from '../state/sections';
import {findField, formatValue, getEyeLabel, getInstrumentLabel} from './describeFields';
import {
  describePlanOption,
  formatByEye,
  formatDiagnosis,
  formatEvidence,
  formatTriage,
  getCriteriaLabel,
  listPositiveDrivers,
  listScores,
} from './describeResult';

function formatLine(labelKey, text) {
  return text && `${t(`dryEye.note.${labelKey}`)}: ${text}`;
}

function formatScore({instrument, label, total, max, band}, {inputs: {previous}, result: {scoreChange}}) {
  const score = compact([`${label} ${total}/${max}`, band && `(${t(`dryEye.bands.${band}`)})`]).join(' ');
  if (!scoreChange || previous.instrument !== instrument) {
    return score;
  }
  const {delta} = scoreChange;
  return t('dryEye.note.scoreWithChange', {score, previous: previous.total, delta: delta > 0 ? `+${delta}` : delta});
}

function formatPartialScore(instrument, {definition, inputs}) {
  const {items} = inputs[instrument];
  return t('dryEye.note.partialScore', {
    label: getInstrumentLabel(definition, instrument),
    answerCount: items.filter(hasEntry).length,
    itemCount: items.length,
  });
}

// A partly answered questionnaire has no score, but can still make the symptoms positive.
function formatSymptoms(run) {
  const partialInstruments = INSTRUMENTS.filter((key) => hasEntry(run.inputs[key]?.items) && !run.result.scores[key]);
  return [
    ...listScores(run).map((score) => formatScore(score, run)),
    ...partialInstruments.map((instrument) => formatPartialScore(instrument, run)),
  ].join('. ');
}

function formatTestLine({label, noteLabel = label, unit, min, max}, text) {
  const scale = unit ?? (max && `${min}-${max}`);
  return scale ? `${noteLabel} (${scale}): ${text}` : `${noteLabel}: ${text}`;
}

function listTestLines({definition, inputs}) {
  const measurements = collectMeasurements(inputs);

  function formatEyeTestLine(field) {
    const [od, os] = EYES.map((eye) => measurements[eye]?.[field.key]).map((value) =>
      value === undefined ? t('dryEye.note.notTested') : formatValue(field, value).toLowerCase(),
    );
    return formatTestLine(field, formatByEye({od, os}));
  }

  const isEntered = ({key}) => listEyeValues(measurements, key).some((value) => value !== undefined);
  return [
    ...RATING_KEYS.map((key) => inputs[key] && formatTestLine(findField(definition, key), inputs[key])),
    ...definition.inputsSchema.filter(isEntered).map(formatEyeTestLine),
  ];
}

function formatAssessment(run) {
  const {outcome, severityLevel, mgdStage} = run.result;
  const drivers = listPositiveDrivers(run).map(({driver, eyes}) => {
    const eyeLabel = eyes.length === EYES.length ? t('taxonomy.eyeAbbreviations.OU') : getEyeLabel(eyes[0]);
    return `${t(`dryEye.note.driverNames.${driver}`)} ${eyeLabel}`;
  });
  return compact([
    formatDiagnosis(run),
    outcome === 'incomplete' && formatEvidence(run),
    formatLine(outcome === 'dryEye' ? 'drivers' : 'findings', drivers.join(', ')),
    formatLine('severityLevel', severityLevel),
    formatLine('mgdStage', formatByEye(mgdStage)),
  ]).join('. ');
}

function formatMissingTest(missingTest) {
  const [marker, eye] = missingTest.split('.');
  return compact([t(`dryEye.missing.tests.${marker}`), eye && getEyeLabel(eye)]).join(' ');
}

function formatPlanOption(option, plan) {
  const {title, detail} = describePlanOption(option, plan);
  return detail ? `${title} (${detail})` : title;
}

/** Returns the plain-text chart note of a run. */
export function formatNote(run) {
  const {version, inputs, result} = run;
  return compact([
    t('dryEye.note.title', {criteria: getCriteriaLabel(run), version}),
    formatLine('history', formatTriage(run)),
    formatLine('symptoms', formatSymptoms(run)),
    ...listTestLines(run),
    formatLine('assessment', formatAssessment(run)),
    formatLine('missing', result.missingTests.map(formatMissingTest).join('; ')),
    formatLine('alerts', result.flags.map((flag) => t(`dryEye.flags.${flag}`)).join('; ')),
    formatLine('plan', inputs.selectedOptions.map((option) => formatPlanOption(option, result.plan)).join('; ')),
    t('calculators.disclaimer'),
  ]).join('\n');
}
