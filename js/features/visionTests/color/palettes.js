import sum from 'lodash/sum';

const WIDE_LUMINANCE_NOISE = [0.7, 0.82, 0.94, 1.06, 1.18, 1.3];
const NARROW_LUMINANCE_NOISE = [0.8, 1, 1.2];
// The red-green pairs lie between the protan and deutan confusion lines. This masks the remaining S-cone signal.
const RED_GREEN_NOISE = {luminanceFactors: WIDE_LUMINANCE_NOISE, sConeFactors: [0.75, 1, 1.25]};

// A pair named after a deficiency lies on its confusion line, so its digit vanishes for that observer.
const COLOR_PAIRS = {
  demonstration: {figure: '#c2571a', ground: '#b4c4d4', luminanceFactors: NARROW_LUMINANCE_NOISE},
  redGreenHigh: {figure: '#c49078', ground: '#76a778', ...RED_GREEN_NOISE},
  redGreenMedium: {figure: '#bc9378', ground: '#83a478', ...RED_GREEN_NOISE},
  redGreenLow: {figure: '#b59678', ground: '#8fa178', ...RED_GREEN_NOISE},
  protan: {figure: '#e28693', ground: '#949494', luminanceFactors: NARROW_LUMINANCE_NOISE},
  deutan: {figure: '#cf7096', ground: '#949494', luminanceFactors: NARROW_LUMINANCE_NOISE},
  tritan: {figure: '#9c8dbc', ground: '#949494', luminanceFactors: WIDE_LUMINANCE_NOISE},
};

// The S row of the Smith-Pokorny matrix for linear sRGB, and the S column of its inverse.
const S_CONE_WEIGHTS = [0.01772, 0.10946, 0.87282];
const S_CONE_DIRECTION = [0.20449, -0.17828, 1.16392];

const decodeGamma = (value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
const encodeGamma = (value) => (value <= 0.0031308 ? 12.92 * value : 1.055 * value ** (1 / 2.4) - 0.055);

function applyNoise(hexColor, luminanceFactor, sConeFactor) {
  const linearChannels = hexColor.match(/\w\w/g).map((digits) => decodeGamma(parseInt(digits, 16) / 255));
  const sConeChange = (sConeFactor - 1) * sum(linearChannels.map((value, index) => value * S_CONE_WEIGHTS[index]));
  const channels = linearChannels.map((value, index) =>
    Math.round(255 * encodeGamma(luminanceFactor * (value + sConeChange * S_CONE_DIRECTION[index]))),
  );
  return `rgb(${channels.join(', ')})`;
}

/** Returns the colors of a pair's 'figure' or 'ground', one for each combination of its noise factors. */
export function createPalette(pairName, part) {
  const {[part]: hexColor, luminanceFactors, sConeFactors = [1]} = COLOR_PAIRS[pairName];
  return luminanceFactors.flatMap((luminanceFactor) =>
    sConeFactors.map((sConeFactor) => applyNoise(hexColor, luminanceFactor, sConeFactor)),
  );
}
