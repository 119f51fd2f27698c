import maxBy from 'lodash/maxBy.js';
import {getGaussian, smoothstep} from '../../common/math.js';
import {THIN_BLOOD_ABSORBANCE} from '../absorbance.js';
import {createPatch} from '../patch.js';
import {absorbLight, blendColor} from '../raster.js';
import {drawVesselMask} from '../vesselPainting.js';
import {listNodes} from '../vesselTree.js';

const THICK_BLOOD_COLOR = [140, 46, 32];
const SUB_RPE_BLOOD_COLOR = [80, 32, 26];
const ELEVATED_RETINA_COLOR = [200, 140, 124];

/** Blood under the retina (`lobes`), around a darker mound of blood under the RPE (`subRpeLobes`). */
export function drawSubmacularHemorrhage({view, image, vessels}, random, {lobes, subRpeLobes}) {
  const pool = createPatch(view, random, {lobes, roughness: 0.15, wavelength: 1.7});
  const mound = createPatch(view, random, {lobes: subRpeLobes, roughness: 0.13, wavelength: 1.6});
  const clotNoise = random.createNoise(1.3, 5);

  const filmMask = pool.computeMask(
    (offset, x, y) =>
      smoothstep(0.1, -0.2, offset) * (1 + 0.3 * clotNoise(x, y)) +
      0.3 * getGaussian(offset, 0.22) * smoothstep(-0.3, 1, clotNoise(y, x)),
  );
  absorbLight(image, filmMask, THIN_BLOOD_ABSORBANCE, 0.8);
  // Gravity thickens the inferior part.
  const clotMask = pool.computeMask(
    (offset, x, y) => smoothstep(0, -0.7, offset) * (0.62 + 0.2 * clotNoise(x, y) + 0.07 * y),
  );
  blendColor(image, clotMask, THICK_BLOOD_COLOR);
  blendColor(
    image,
    mound.computeMask((offset, x, y) => smoothstep(0.4, -0.45, offset) * (0.8 + 0.16 * clotNoise(y, x))),
    SUB_RPE_BLOOD_COLOR,
  );
  const sheenMask = pool.computeMask(
    (offset, x, y) => smoothstep(-0.2, -1, offset) * (1 + 0.5 * clotNoise(0.6 * y, 0.6 * x)),
  );
  blendColor(image, sheenMask, ELEVATED_RETINA_COLOR, 0.09);

  const overlyingNodes = listNodes(vessels).filter(({x, y}) => pool.getOffset(x, y) < -0.35);
  blendColor(
    image,
    drawVesselMask(view, 0.04, overlyingNodes, (node) => 2.5 * node.diameter),
    ELEVATED_RETINA_COLOR,
    0.12,
  );
  return {subretinalBlood: lobes.at(-1), subRpeBlood: mound.center, overlyingVessel: maxBy(overlyingNodes, 'diameter')};
}
