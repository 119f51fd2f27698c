import times from 'lodash/times.js';
import {getGaussian, movePoint, smoothstep, TAU} from '../../common/math.js';
import {DISC} from '../anatomy.js';
import {selectLabelPoint} from '../labelPoints.js';
import {createPatch} from '../patch.js';
import {absorbLight, blendColor, drawMask, erodeMask, multiplyMasks} from '../raster.js';
import {removeOverlaps, sampleSpots} from '../regions.js';
import {fillBlob} from '../shapes.js';

const CROWDED_DISC_COLOR = [244, 164, 100];
const DRUSEN_COLOR = [256, 218, 144];
const GLINT_COLOR = [265, 244, 196];
const SHADOW_ABSORBANCE = [0.12, 0.2, 0.22];
const MARGINAL_DRUSEN_COUNT = 13;
const INNER_DRUSEN = {
  region: {center: DISC, innerRadius: 0.15, radius: 0.85, minDiscDistance: 0},
  count: 60,
  sizeRange: [0.14, 0.32],
};
const LOBULES = {region: {center: DISC, radius: 1.15, minDiscDistance: 0}, count: 900, sizeRange: [0.1, 0.2]};

/** Refractile nodules that fill the cup and scallop the disc margin. The vessels over them stay sharp. */
export function drawDiscDrusen({view, image, vessels}, random) {
  const marginalDrusen = times(MARGINAL_DRUSEN_COUNT, (index) => ({
    ...movePoint(
      DISC,
      (TAU * (index + random.sampleUniform(0, 0.7))) / MARGINAL_DRUSEN_COUNT,
      random.sampleUniform(0.72, 0.9),
    ),
    size: random.sampleUniform(0.2, 0.44),
  }));
  const drusen = removeOverlaps([...marginalDrusen, ...sampleSpots(random, INNER_DRUSEN)], 0.75);
  const lobes = [{...DISC, radius: 0.85}, ...marginalDrusen.map((spot) => ({...spot, radius: 0.55 * spot.size}))];
  const patch = createPatch(view, random, {lobes, roughness: 0.01, fillet: 0.04});
  const textureNoise = random.createNoise(0.14, 2);
  absorbLight(
    image,
    patch.computeMask((offset) => getGaussian(offset - 0.05, 0.12)),
    SHADOW_ABSORBANCE,
  );
  blendColor(
    image,
    patch.computeMask((offset) => smoothstep(0.07, -0.07, offset)),
    CROWDED_DISC_COLOR,
    0.62,
  );

  const drawNoduleMask = (blur, scale, shift) =>
    drawMask(view, blur, (context) => {
      for (const spot of drusen) {
        // Buried drusen are fainter than exposed ones.
        context.globalAlpha = 0.7 + 0.3 * random.sampleNoise(3 * spot.x, 3 * spot.y);
        fillBlob(context, random, movePoint(spot, 1, shift * spot.size), (scale * spot.size) / 2, 0.4);
      }
    });
  absorbLight(image, drawNoduleMask(0.03, 1.1, 0.1), SHADOW_ABSORBANCE, 1.15);
  const noduleMask = erodeMask(view, drawNoduleMask(0.018, 0.92, 0), textureNoise, 0.6);
  blendColor(image, noduleMask, DRUSEN_COLOR, 0.8);
  blendColor(image, drawNoduleMask(0.035, 0.5, -0.1), GLINT_COLOR, 0.5);
  drawCalcifiedLobules({view, image}, random, noduleMask);
  return {
    nodule: selectLabelPoint(
      view,
      vessels,
      drusen.filter(({x, y}) => x > DISC.x + 0.7 && y < DISC.y),
    ),
    margin: movePoint(marginalDrusen[5], 2.5, 0.5 * marginalDrusen[5].size),
  };
}

/** Each nodule is a cluster of calcified spheres, with a glint on one side of each and a shadow on the other. */
function drawCalcifiedLobules({view, image}, random, noduleMask) {
  const lobules = removeOverlaps(sampleSpots(random, LOBULES), 0.8);
  const drawLobuleMask = (blur, scale, shift) =>
    multiplyMasks(
      noduleMask,
      drawMask(view, blur, (context) => {
        for (const lobule of lobules) {
          context.globalAlpha = random.sampleUniform(0.3, 1);
          fillBlob(context, random, movePoint(lobule, 1, shift * lobule.size), (scale * lobule.size) / 2, 0.4);
        }
      }),
    );
  absorbLight(image, drawLobuleMask(0.014, 1, 0.2), SHADOW_ABSORBANCE, 0.5);
  blendColor(image, drawLobuleMask(0.014, 0.8, -0.05), GLINT_COLOR, 0.5);
  blendColor(image, drawLobuleMask(0.01, 0.3, -0.15), GLINT_COLOR, 0.7);
}
