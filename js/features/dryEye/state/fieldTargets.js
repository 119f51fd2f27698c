import {INSTRUMENTS} from '../../calculators/formulas/dryEye/questionnaires';

/**
 * Where a link from the result leads: the tests to show, and the input to focus or the eye to select.
 *
 * @typedef {{testKeys: string[], eye?: string, inputId?: string}} FieldTarget
 */

function selectMarkerTests(marker, eye, inputs) {
  const values = inputs[eye] ?? {};
  const isUsed = (testKey) => (inputs.od?.[testKey] ?? inputs.os?.[testKey]) !== undefined;
  const needsFluorescein = inputs.criteria === 'ades' || (isUsed('fbutSeconds') && !isUsed('nibutSeconds'));
  const needsSpotCount = values.oxfordCornea !== undefined || isUsed('cornealSpotCount');
  return {
    breakup: [needsFluorescein ? 'fbutSeconds' : 'nibutSeconds'],
    cornea: [needsSpotCount ? 'cornealSpotCount' : 'oxfordCornea'],
    conjunctiva: ['conjunctivalSpotCount'],
    lidWiper: ['lidWiperLengthMm', 'lidWiperWidthPercent'].filter((testKey) => values[testKey] === undefined),
  }[marker];
}

/** Returns the FieldTarget that resolves an entry of `missingTests`, by the method used for the other eye if any. */
export function getMissingTestTarget(missingTest, inputs) {
  if (missingTest === 'questionnaire') {
    const instrument = INSTRUMENTS.find((key) => key !== 'speed' && inputs[key]) ?? 'osdi6';
    return {testKeys: [instrument], inputId: `${instrument}.total`};
  }
  const [marker, eye] = missingTest.split('.');
  const testKeys = selectMarkerTests(marker, eye, inputs);
  const path = `${eye}.${testKeys[0]}`;
  return {testKeys, eye, inputId: marker === 'breakup' ? `${path}.0` : path};
}

/** Returns the FieldTarget of an input path, such as `od.nibutSeconds.1` or `osdi6.total`. */
export function getInputTarget(inputId) {
  const [testKey] = inputId.replace(/^o[ds]\./, '').split('.');
  return {testKeys: [testKey], inputId};
}
