// Detail of the nerve head that only a close view resolves.
import {getGaussian, smoothstep} from '../../common/math.js';
import {DISC, getCupDistance, getDiscDistance} from '../anatomy.js';
import {createStriationNoise} from '../nerveFibers.js';
import {absorbLight, computeMask} from '../raster.js';
import {computeTreeMasks} from '../vesselPainting.js';

const BACKLIT_BLOOD_ABSORBANCE = [0.11, 0.72, 0.95];
const PALE_TISSUE_GREEN_RANGE = [60, 170];
const GLIAL_ABSORBANCE = [0.07, 0.075, 0.06];
const RESIDUAL_CAPILLARY_ABSORBANCE = [0.005, 0.11, 0.2];
const DISC_BOUNDS = {center: DISC, radius: 1.4};

/** Blood absorbs nearly all green light, so the vessels stay deep red in front of the bright disc. */
export function drawBacklitVessels({view, image, vessels}, random) {
  const [arteryMask, veinMask] = [vessels.arteries, vessels.veins].map(
    (nodes) => computeTreeMasks(view, random, nodes).bloodMask,
  );
  const mask = computeMask(view, DISC_BOUNDS, (x, y, index) => {
    const backlight = smoothstep(...PALE_TISSUE_GREEN_RANGE, image[3 * index + 1]);
    return Math.max(arteryMask[index], veinMask[index]) * backlight * smoothstep(1.4, 1, getDiscDistance(x, y));
  });
  absorbLight(image, mask, BACKLIT_BLOOD_ABSORBANCE);
}

/** An atrophic rim is unevenly gray. It is palest temporally, and its nasal side keeps a trace of pink. */
export function drawAtrophicRim({view, image, base}, random) {
  const glialNoise = random.createNoise(0.5, 5);
  const striationNoise = createStriationNoise(random, 0.16);
  const computeRimMask = (getWeight) =>
    computeMask(view, DISC_BOUNDS, (x, y) => {
      const rim =
        smoothstep(1.03, 0.9, getDiscDistance(x, y)) * smoothstep(0.5, 1.3, getCupDistance(base.disc.cup, x, y));
      return rim * getWeight(x, y);
    });
  const glialMask = computeRimMask(
    (x, y) => 0.25 + 0.35 * glialNoise(x, y) + 0.6 * getGaussian(getDiscDistance(x, y) - 0.85, 0.14),
  );
  absorbLight(image, glialMask, GLIAL_ABSORBANCE);
  const capillaryMask = computeRimMask(
    (x, y) => smoothstep(DISC.x - 0.8, DISC.x + 0.7, x) * (1 + 0.25 * striationNoise(x, y) + 0.3 * glialNoise(y, x)),
  );
  absorbLight(image, capillaryMask, RESIDUAL_CAPILLARY_ABSORBANCE);
}
