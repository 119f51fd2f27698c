import mapValues from 'lodash/mapValues';
import mean from 'lodash/mean';
import sum from 'lodash/sum';
import {roundTo} from '../numbers';
import {findBand} from '../rules';
import {combineLenient, findFirstKnown, meetsCutoff, resolveStatus, UNKNOWN} from './status';

export const INSTRUMENTS = ['osdi6', 'osdi12', 'deq5', 'speed'];

// Scales a mean item score of 0-4 to an index of 0-100.
const OSDI_INDEX_SCALE = 25;
const OSDI_SUBSCALE_SLICES = {symptoms: [0, 5], function: [5, 9], triggers: [9, 12]};

function calculateOsdiIndex(items) {
  const answers = items.filter(Number.isFinite);
  return answers.length === 0 ? null : roundTo(OSDI_INDEX_SCALE * mean(answers), 1);
}

function calculateTotals(instrument, {items, total} = {}) {
  if (!items || items.includes(null)) {
    return {total};
  }
  if (instrument !== 'osdi12') {
    return {total: sum(items)};
  }
  const subscales = mapValues(OSDI_SUBSCALE_SLICES, (slice) => calculateOsdiIndex(items.slice(...slice)));
  return {total: calculateOsdiIndex(items), subscales};
}

/** Returns {total, band?, subscales?} for each instrument that has a total or an answer to every item. */
export function scoreQuestionnaires(inputs, {scoreBands}) {
  const scores = {};
  for (const instrument of INSTRUMENTS) {
    const score = calculateTotals(instrument, inputs[instrument]);
    const bands = scoreBands[instrument];
    if (score.total !== undefined) {
      scores[instrument] = bands ? {...score, band: findBand(bands, score.total).band} : score;
    }
  }
  return scores;
}

/** Returns the status of each diagnostic questionnaire. SPEED is for monitoring, so it has none. */
export function assessQuestionnaires(inputs, scores, {cutoffs}) {
  // Further answers cannot lower a plain sum, so a partial sum can be positive. They can lower the OSDI-12 index.
  const sumAnswers = (instrument) => inputs[instrument]?.items && sum(inputs[instrument].items.filter(Number.isFinite));
  const lowerBounds = {osdi6: sumAnswers('osdi6'), osdi12: undefined, deq5: sumAnswers('deq5')};
  return mapValues(lowerBounds, (lowerBound, instrument) =>
    resolveStatus({
      isPositive: meetsCutoff(scores[instrument]?.total ?? lowerBound, cutoffs[instrument]),
      isNegative: instrument in scores,
    }),
  );
}

/** Returns the status of the questionnaires that `criteria` prefers or, if that is unknown, of the others. */
export function assessSymptoms({osdi6, osdi12, deq5}, criteria) {
  const dews2Status = combineLenient([osdi12, deq5]);
  const [preferredStatus, otherStatus] = criteria === 'dews3' ? [osdi6, dews2Status] : [dews2Status, osdi6];
  return {
    symptoms: findFirstKnown([preferredStatus, otherStatus]),
    usesSubstituteQuestionnaire: preferredStatus === UNKNOWN && otherStatus !== UNKNOWN,
  };
}
