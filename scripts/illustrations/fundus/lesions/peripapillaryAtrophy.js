import {getGaussian, movePoint, smoothstep, toRadians} from '../../common/math.js';
import {DISC, getDiscDistance} from '../anatomy.js';
import {absorbLight, blendColor, computeMask, modulateMask} from '../raster.js';

const PERIPAPILLARY_ATROPHY_COLOR = [228, 162, 104];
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
  const atrophyMask = modulateMask(view, crescentMask, (x, y) => 0.55 + 0.15 * textureNoise(x, y));
  blendColor(image, atrophyMask, PERIPAPILLARY_ATROPHY_COLOR);
  const pigmentMask = computeMask(view, bounds, (x, y) => {
    return getGaussian(getBorderOffset(x, y) - 0.04, 0.05) * smoothstep(-1, 1.2, textureNoise(y, x));
  });
  absorbLight(image, pigmentMask, PIGMENT_ABSORBANCE, 0.7);
  return {crescent: movePoint(DISC, toRadians(degrees), (1 + width / 2) * DISC.radiusX)};
}
