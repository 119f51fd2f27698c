import partition from 'lodash/partition';
import {listEyeValues} from './measurements';
import {POSITIVE} from './status';

const FIRST_STEP = 1;
export const LAST_STEP = 4;

/** Returns whether `indication`, a driver or a boolean input, is present in either eye. */
export function hasIndication({drivers, measurements}, indication) {
  return (
    listEyeValues(drivers, indication).includes(POSITIVE) || listEyeValues(measurements, indication).includes(true)
  );
}

function selectStep({severityLevel, inputs: {failedStep = 0}}, {severeLevel, severeStartStep}) {
  const startStep = severityLevel >= severeLevel ? severeStartStep : FIRST_STEP;
  return Math.max(startStep, Math.min(LAST_STEP, failedStep + 1));
}

/** Returns null unless the outcome is dry eye and needs no urgent review. An option without indications always applies. */
export function createPlan(assessment, {plan: rules}) {
  if (assessment.outcome !== 'dryEye' || assessment.flags.includes('urgentReview')) {
    return null;
  }
  const step = selectStep(assessment, rules);
  const isPresent = (indication) => hasIndication(assessment, indication);
  const indicatedRows = rules.options.filter(
    ({indications}) => indications.length === 0 || indications.some(isPresent),
  );
  const [currentRows, deferredRows] = partition(
    indicatedRows,
    (row) => row.step <= step || row.firstStepIndications.some(isPresent),
  );
  return {
    step,
    currentOptions: currentRows.map(({option}) => option),
    deferredOptions: deferredRows.map(({option}) => option),
  };
}
