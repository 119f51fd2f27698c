import {t} from 'i18next';
import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';
import {calculateOsmolarityDifference, collectMeasurements} from '../../calculators/formulas/dryEye/measurements';
import {assessTest, POSITIVE, UNKNOWN} from '../../calculators/formulas/dryEye/status';
import {findField, formatAmount, formatCutoff, formatValue} from './describeFields';
import {listScores} from './describeResult';

const OSMOLARITY_DIFFERENCE_SCALE_MAX = 30;
const MARKERS_BY_OXFORD_KEY = {oxfordCornea: 'cornea', oxfordNasal: 'conjunctiva', oxfordTemporal: 'conjunctiva'};

/**
 * An entered test as the result shows it. Positions on the scale are fractions of its length.
 *
 * @typedef {object} Finding
 * @property {string} label
 * @property {string} [detail]
 * @property {string} [cutoffText]
 * @property {{cutoffPosition: number, isLowAbnormal: boolean}} [scale]
 * @property {{eye?: string, text: string, isAbnormal: boolean, position?: number}[]} readings
 */

function createFinding(field, cutoff, entries) {
  const {min, max, step = 1} = field.item ?? field;
  const getPosition = (value) => Math.max(0, Math.min(1, (value - min) / ((field.scaleMax ?? max) - min)));
  const cutoffText = formatCutoff(cutoff, field.unit);
  // The boundary is drawn between the last normal and the first abnormal value, so no marker sits on it.
  const boundaryOffset = ['>', '<='].includes(cutoff?.operator) ? step / 2 : -step / 2;
  return {
    label: field.label,
    cutoffText,
    scale: cutoffText && {
      cutoffPosition: getPosition(cutoff.value + boundaryOffset),
      isLowAbnormal: cutoff.operator.startsWith('<'),
    },
    readings: entries
      .filter(({value}) => value !== undefined)
      .map(({eye, value}) => ({
        eye,
        text: formatValue(field, value),
        isAbnormal: assessTest(value, cutoff) === POSITIVE,
        position: cutoffText && getPosition(value),
      }))
      .map((reading) => (cutoffText ? reading : {...reading, text: formatAmount(reading.text, field.unit)})),
  };
}

function formatScoreDetail({band, subscales = {}}) {
  const subscaleTexts = ['symptoms', 'function', 'triggers']
    .filter((subscale) => Number.isFinite(subscales[subscale]))
    .map((subscale) => t(`dryEye.subscales.${subscale}`, {score: subscales[subscale]}));
  return upperFirst(compact([band && t(`dryEye.bands.${band}`), ...subscaleTexts]).join(' · '));
}

/** Returns a Finding for each questionnaire and per-eye test of a run. */
export function listFindings(run) {
  const {
    definition,
    inputs,
    result: {cutoffs, markers},
  } = run;
  const measurements = collectMeasurements(inputs);
  const scoreFindings = listScores(run).map((score) => ({
    ...createFinding(findField(definition, `${score.instrument}.total`), cutoffs[score.instrument], [
      {value: score.total},
    ]),
    label: score.label,
    detail: formatScoreDetail(score),
  }));

  function listFieldFindings(field) {
    const entries = Object.entries(measurements).map(([eye, values]) => ({eye, value: values[field.key]}));
    const finding = createFinding(field, cutoffs[field.key], entries);
    if (entries.some(({eye, value}) => value > 0 && markers[eye][MARKERS_BY_OXFORD_KEY[field.key]] === UNKNOWN)) {
      return [{...finding, detail: t('dryEye.result.needsCount')}];
    }
    if (field.key !== 'osmolarity') {
      return [finding];
    }
    const differenceField = {
      label: t('dryEye.result.osmolarityDifference'),
      unit: field.unit,
      min: 0,
      max: OSMOLARITY_DIFFERENCE_SCALE_MAX,
    };
    return [
      finding,
      createFinding(differenceField, cutoffs.osmolarityDifference, [
        {value: calculateOsmolarityDifference(measurements)},
      ]),
    ];
  }

  const eyeFindings = definition.inputsSchema.filter((field) => field.isPerEye).flatMap(listFieldFindings);
  return [...scoreFindings, ...eyeFindings].filter(({readings}) => readings.length > 0);
}
