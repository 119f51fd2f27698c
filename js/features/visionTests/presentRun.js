import {t} from 'i18next';
import {findChartLine} from './acuity/chart';
import {calculateFieldDegrees} from './amsler/grid';
import {VISION_TESTS} from './visionTests';

const MM_PER_INCH = 25.4;

const translate = (key, values) => t(`visionTests.${key}`, values);

/** Returns a {label, value} row for each entry of valuesByKey that has a value. */
function createRows(valuesByKey) {
  return Object.entries(valuesByKey)
    .filter(([, value]) => value)
    .map(([key, value]) => ({label: translate(`rows.${key}`), value}));
}

export function formatDistance(distanceMm) {
  return translate('distance', {centimeters: distanceMm / 10, inches: Math.round(distanceMm / MM_PER_INCH)});
}

function presentColor({result: {score, total, finding, redGreen, blueYellow, classification}}) {
  return {
    score: `${score}/${total}`,
    finding: translate(`color.findings.${finding}.title`),
    advice: translate(`color.findings.${finding}.advice`),
    needsAttention: finding !== 'normal',
    rows: createRows({
      redGreen: translate('fraction', redGreen),
      blueYellow: translate('fraction', blueYellow),
      classification: translate('fraction', classification),
    }),
  };
}

function presentAcuity({inputs: {lowVisionGrade}, result: {logMar, letterLogMar, isScreenLimited}}) {
  if (logMar === null) {
    return {
      score: translate(`acuity.lowVision.scores.${lowVisionGrade}`),
      finding: translate('acuity.lowVision.title'),
      advice: translate('acuity.lowVision.advice'),
      needsAttention: true,
      rows: createRows({lowVision: translate(`acuity.lowVision.grades.${lowVisionGrade}`)}),
    };
  }
  const {snellen, metricSnellen, jaeger} = findChartLine(logMar);
  const limitedScore = translate('acuity.orBetter', {snellen});
  return {
    score: isScreenLimited ? limitedScore : snellen,
    finding: translate(isScreenLimited ? 'acuity.screenLimit' : 'acuity.finding', {logMar: logMar.toFixed(1), jaeger}),
    advice: translate(isScreenLimited ? 'acuity.screenLimitAdvice' : 'acuity.advice'),
    rows: createRows({
      snellen: `${snellen} (${metricSnellen})`,
      logMar: logMar.toFixed(1),
      letterLogMar: letterLogMar?.toFixed(2),
      jaeger,
    }),
  };
}

function presentAmsler({inputs: {fields}, result: {score, total, wavyCount, missingCount}}) {
  const hasMarks = score < total;
  const formatField = ({columnCount, rowCount}) =>
    `${calculateFieldDegrees(columnCount)}° × ${calculateFieldDegrees(rowCount)}°`;
  return {
    score: translate('amsler.score', {score, total}),
    finding: translate('amsler.finding', {count: total - score}),
    advice: translate(hasMarks ? 'amsler.markedAdvice' : 'amsler.clearAdvice'),
    needsAttention: hasMarks,
    rows: createRows({
      wavy: String(wavyCount),
      missing: String(missingCount),
      field: fields.map(formatField).join(', '),
    }),
  };
}

const PRESENTERS = {color: presentColor, acuity: presentAcuity, amsler: presentAmsler};

/** Returns the text of a run's result: {score, finding, advice, needsAttention, rows, conditionRows}. */
export function presentRun(testName, run) {
  const {correction, chartType, distanceMm, brightnessPercent, unitsPerMm, pixelRatio} = run.inputs;
  return {
    ...PRESENTERS[testName](run),
    conditionRows: createRows({
      correction: translate(`settings.correction.${correction}`),
      chart: chartType && translate(`settings.chartType.${chartType}`),
      distance: formatDistance(distanceMm),
      brightness: brightnessPercent !== null && `${brightnessPercent}%`,
      calibration:
        unitsPerMm && translate('calibration.density', {density: Math.round(unitsPerMm * pixelRatio * MM_PER_INCH)}),
    }),
  };
}

/** Scores a finished run, and returns the fields of its HistoryEntry. */
export function createHistoryFields(testName, inputs) {
  const {version, getToolId, scoreTest} = VISION_TESTS[testName];
  const result = scoreTest(inputs);
  const {score, finding} = PRESENTERS[testName]({inputs, result});
  const headline = `${t(`taxonomy.eyeAbbreviations.${inputs.eye}`)} ${score} · ${finding}`;
  return {kind: 'visionTest', toolId: getToolId(inputs), version, inputs, result: {...result, headline}};
}

/** Returns a HistoryEntry as plain text for a chart note. */
export function formatRunNote(testName, entry) {
  const {rows, conditionRows} = presentRun(testName, entry);
  return [
    `${t(`history.visionTests.${entry.toolId}`)}: ${entry.result.headline}`,
    ...[...rows, ...conditionRows].map(({label, value}) => `${label}: ${value}`),
    translate('result.screeningOnly'),
    t('calculators.disclaimer'),
  ].join('\n');
}
