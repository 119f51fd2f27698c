import {createCalculator} from '../../__tests__/definitions';

export const UNSTAINED_EYE = {cornealSpotCount: 0, conjunctivalSpotCount: 0, lidWiperLengthMm: 0};
export const NORMAL_EYE = {nibutSeconds: [15], ...UNSTAINED_EYE};

/** Runs the calculator with a triage that found nothing. */
export const calculate = createCalculator('dryEye', {triageFindings: []});

/** Runs the calculator on `inputs` added to an OSDI-6 and a break-up time that confirm dry eye. */
export function calculateWithDryEye(inputs = {}) {
  return calculate({osdi6: {total: 10}, ...inputs, od: {nibutSeconds: [5], ...inputs.od}});
}
