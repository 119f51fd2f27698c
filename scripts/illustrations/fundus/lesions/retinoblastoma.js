import maxBy from 'lodash/maxBy.js';
import {getAngle, getDistance, getGaussian, lerp, movePoint, smoothstep} from '../../common/math.js';
import {CAST_SHADOW_ABSORBANCE} from '../absorbance.js';
import {DISC} from '../anatomy.js';
import {addDefocus, createDomeProfile, shadeRelief} from '../elevation.js';
import {findMaskPeak, selectLabelPoint} from '../labelPoints.js';
import {createPatch} from '../patch.js';
import {absorbLight, blendColor, drawMask, erodeMask, multiplyMasks} from '../raster.js';
import {sampleSpots} from '../regions.js';
import {fillBlob, fillTaperedStroke, sampleWalk} from '../shapes.js';

const RETINOBLASTOMA_COLOR = [248, 220, 176];
const CALCIUM_COLOR = [268, 264, 250];
const TUMOR_VESSEL_ABSORBANCE = [0.12, 0.62, 0.62];
const TUMOR_VESSELS_PER_LOBE = 9;

/** A creamy, lobulated retinal mass with chalky calcification. Dilated retinal vessels dip into it. */
export function drawRetinoblastoma(scene, random, {lobes}) {
  const {view, image, vessels} = scene;
  const patch = createPatch(view, random, {lobes, roughness: 0.08, wavelength: 1.5, fillet: 0.15});
  const noduleNoise = random.createNoise(1.5, 2);
  const calciumNoise = random.createNoise(0.9, 4);
  const getHeight = createDomeProfile(lobes);

  absorbLight(
    image,
    patch.computeMask((offset) => getGaussian(offset, 0.42)),
    CAST_SHADOW_ABSORBANCE,
    0.45,
  );
  const massMask = patch.computeMask(
    (offset) => 0.45 * smoothstep(0.18, -0.18, offset) + 0.52 * smoothstep(0.1, -1, offset),
  );
  blendColor(image, massMask, RETINOBLASTOMA_COLOR);
  absorbLight(image, multiplyMasks(drawTumorVesselMask(view, random, lobes), massMask), TUMOR_VESSEL_ABSORBANCE);
  const blushMask = patch.computeMask(
    (offset, x, y) => smoothstep(0, -0.5, offset) * smoothstep(0.6, -1.2, calciumNoise(0.6 * x, 0.6 * y)),
  );
  absorbLight(image, blushMask, TUMOR_VESSEL_ABSORBANCE, 0.11);
  const calciumMask = patch.computeMask((offset, x, y) =>
    smoothstep(0.5, 0.85, calciumNoise(x, y) * smoothstep(-0.4, -1.3, offset)),
  );
  blendColor(image, calciumMask, CALCIUM_COLOR, 0.85);
  const heights = patch.computeMask(
    (offset, x, y) => getHeight(x, y) + 0.055 * noduleNoise(x, y) * smoothstep(0, -0.5, offset),
  );
  shadeRelief(scene, heights, 0.36);
  addDefocus(scene, heights, 0.3);

  const feederArtery = dilateFeeders(vessels.arteries, patch);
  dilateFeeders(vessels.veins, patch);
  return {
    mass: lobes[1],
    calcification: findMaskPeak(view, calciumMask, movePoint(lobes[0], -Math.PI / 2, 0.5 * lobes[0].radius)),
    feederVessel: feederArtery,
  };
}

function drawTumorVesselMask(view, random, lobes) {
  return drawMask(view, 0.018, (context) => {
    for (const lobe of lobes) {
      for (let index = 0; index < TUMOR_VESSELS_PER_LOBE; index++) {
        const start = movePoint(lobe, random.sampleAngle(), random.sampleUniform(0.5, 1) * lobe.radius);
        const points = sampleWalk(random, {
          start,
          direction: getAngle(start, lobe),
          length: 0.7 * lobe.radius,
          stepCount: 24,
          turnSigma: 0.3,
        });
        context.globalAlpha = random.sampleUniform(0.2, 0.7);
        fillTaperedStroke(context, points, (position) => 0.035 * Math.sin(Math.PI * position));
      }
    }
  });
}

/** Widens each vessel that leads to the tumor and fades it inside. Returns the widest feeder near the tumor's edge. */
function dilateFeeders(nodes, patch) {
  const offsets = new Map(nodes.map((node) => [node, patch.getOffset(node.x, node.y)]));
  const feeders = new Set(nodes.filter((node) => offsets.get(node) < -0.5));
  for (const node of feeders) {
    feeders.add(node.parent ?? node);
    node.diameter *= lerp(1, 1.6, smoothstep(0.3, 1.8, getDistance(DISC, node)));
    node.opacity *= smoothstep(-1.5, -0.4, offsets.get(node));
  }
  return maxBy(
    [...feeders].filter((node) => Math.abs(offsets.get(node) - 0.6) < 0.1),
    'diameter',
  );
}

/** Clumps of tumor cells that float in front of the retina. */
export function drawVitreousSeeds({view, image, vessels}, random, lesion) {
  const spots = sampleSpots(random, lesion);
  const mask = drawMask(view, 0.045, (context) => {
    for (const spot of spots) {
      context.globalAlpha = random.sampleUniform(0.55, 0.95);
      fillBlob(context, random, spot, spot.size / 2, 0.5);
    }
  });
  blendColor(image, erodeMask(view, mask, random.createNoise(0.15), 0.3), RETINOBLASTOMA_COLOR);
  return {spot: selectLabelPoint(view, vessels, spots, lesion.labelTarget)};
}
