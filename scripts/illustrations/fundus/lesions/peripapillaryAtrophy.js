import {getGaussian, movePoint, smoothstep, toRadians} from '../../common/math.js';
import {DISC, getDiscDistance} from '../anatomy.js';
import {absorbLight, blendColor, computeMask, modulateMask} from '../raster.js';

const PERIPAPILLARY_ATROPHY_COLOR = [222, 166, 108];
const CHOROIDAL_VESSEL_COLOR = [200, 98, 56];
const PIGMENT_ABSORBANCE = [0.26, 0.26, 0.22];

/** Beta-zone atrophy: a pale crescent, `width` disc radii at its widest, centered on the direction `degrees`. */
export function drawPeripapillaryAtrophy({view, image}, random, {degrees, width}) {
  const bounds = {center: DISC, radius: 2 + width};
  const outlineNoise = random.createNoise(0.6, 3);
  const textureNoise = random.createNoise(0.3, 3);
  const getBorderOffset = (x, y) => {
    const alignment = Math.cos(Math.atan2(y - DISC.y, x - DISC.x) - toRadians(degrees));
    return getDiscDistance(x, y) - 1 - width * (0.3 + 0.7 * alignment) + 0.03 * outlineNoise(x, y);
  };
  const crescentMask = computeMask(view, bounds, (x, y) => smoothstep(0.04, -0.04, getBorderOffset(x, y)));
  const atrophyMask = modulateMask(view, crescentMask, (x, y) => 0.62 + 0.2 * textureNoise(x, y));
  blendColor(image, atrophyMask, PERIPAPILLARY_ATROPHY_COLOR);
  const vesselNoise = random.createNoise(0.45);
  const vesselMask = modulateMask(view, crescentMask, (x, y) => getGaussian(vesselNoise(0.6 * x, y), 0.16));
  blendColor(image, vesselMask, CHOROIDAL_VESSEL_COLOR, 0.4);

  const grainNoise = random.createNoise(0.09, 2);
  const pigmentMask = computeMask(view, bounds, (x, y, index) => {
    const border = getGaussian(getBorderOffset(x, y) - 0.04, 0.07) * smoothstep(-1.2, 1, textureNoise(y, x));
    return (border + 0.25 * crescentMask[index]) * (1 + 0.55 * grainNoise(x, y));
  });
  absorbLight(image, pigmentMask, PIGMENT_ABSORBANCE);
  return {crescent: movePoint(DISC, toRadians(degrees), (1 + width / 2) * DISC.radiusX)};
}
