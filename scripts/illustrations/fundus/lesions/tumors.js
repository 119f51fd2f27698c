import maxBy from 'lodash/maxBy.js';
import {clamp, getAngle, getDistance, getGaussian, lerp, movePoint, smoothstep} from '../../common/math.js';
import {CAST_SHADOW_ABSORBANCE} from '../absorbance.js';
import {DISC} from '../anatomy.js';
import {addDefocus, createPatch, shadeRelief} from '../patch.js';
import {absorbLight, blendColor, drawMask, erodeMask, findMaskPeak, multiplyMasks} from '../raster.js';
import {sampleSpots, selectLabelPoint} from '../regions.js';
import {fillBlob, fillTaperedStroke, sampleWalk} from '../shapes.js';
import {listNodes} from '../vesselTree.js';

const NEVUS_COLOR = [112, 80, 60];
const MELANOMA_COLOR = [112, 72, 50];
const PALE_MELANOMA_COLOR = [158, 126, 92];
const LIPOFUSCIN_COLOR = [240, 130, 52];
const SUBRETINAL_FLUID_COLOR = [214, 176, 138];
const RETINOBLASTOMA_COLOR = [248, 220, 176];
const CALCIUM_COLOR = [268, 264, 250];
const TUMOR_VESSEL_ABSORBANCE = [0.12, 0.62, 0.62];
const TUMOR_VESSELS_PER_LOBE = 9;

/** Flat, slate-gray choroidal pigment with a feathered margin. */
export function drawChoroidalNevus({view, image}, random, {lobes}) {
  const patch = createPatch(view, random, {lobes, roughness: 0.13, fillet: 0.2});
  const textureNoise = random.createNoise(0.6, 4);
  blendColor(
    image,
    patch.computeMask((offset, x, y) => smoothstep(0.4, -0.65, offset) * (0.76 + 0.05 * textureNoise(x, y))),
    NEVUS_COLOR,
  );
  const [lobe] = lobes;
  return {
    nevus: movePoint(lobe, -2.55, 0.6 * lobe.radius),
    margin: movePoint(lobes.at(-1), 1.15, lobes.at(-1).radius),
  };
}

/** Returns `(x, y) => height` of merged domes, one for each lobe, each about half as high as its radius. */
function createDomeProfile(lobes) {
  const getLobeHeight = (lobe, point) =>
    0.55 * lobe.radius * clamp(1 - (getDistance(lobe, point) / (1.1 * lobe.radius)) ** 2) ** 1.1;
  return (x, y) => lobes.reduce((sum, lobe) => sum + getLobeHeight(lobe, {x, y}) ** 3, 0) ** (1 / 3);
}

/** A mottled brown dome with orange pigment on its surface and subretinal fluid (`fluidLobes`) below it. */
export function drawChoroidalMelanoma(scene, random, {lobes, fluidLobes}) {
  const {view, image, vessels} = scene;
  const [dome] = lobes;
  const fluid = createPatch(view, random, {lobes: fluidLobes, roughness: 0.2, wavelength: 4, fillet: 0.5});
  const patch = createPatch(view, random, {lobes, roughness: 0.22, wavelength: 2.8, fillet: 0.3});
  const mottleNoise = random.createNoise(2, 5);
  const lipofuscinNoise = random.createNoise(0.45, 3);
  const getHeight = createDomeProfile(lobes);

  blendColor(
    image,
    fluid.computeMask((offset) => 0.26 * smoothstep(0.15, -0.5, offset) + 0.09 * getGaussian(offset + 0.05, 0.08)),
    SUBRETINAL_FLUID_COLOR,
  );
  absorbLight(
    image,
    fluid.computeMask((offset) => getGaussian(offset - 0.15, 0.16)),
    CAST_SHADOW_ABSORBANCE,
    0.2,
  );
  blendColor(
    image,
    patch.computeMask((offset) => smoothstep(0.55, -0.7, offset)),
    MELANOMA_COLOR,
    0.94,
  );
  const paleMask = patch.computeMask((offset, x, y) => smoothstep(0, -2.6, offset) * (0.55 + 0.24 * mottleNoise(x, y)));
  blendColor(image, paleMask, PALE_MELANOMA_COLOR);
  const melaninMask = patch.computeMask(
    (offset, x, y) => smoothstep(0, -1, offset) * smoothstep(0.5, -1.3, mottleNoise(0.7 * x, 0.7 * y)),
  );
  absorbLight(image, melaninMask, CAST_SHADOW_ABSORBANCE, 0.85);
  const lipofuscinMask = patch.computeMask(
    (offset, x, y) =>
      smoothstep(-0.3, -0.9, offset) *
      smoothstep(0.45, 1.25, 0.7 * lipofuscinNoise(x, y) + 0.7 * mottleNoise(0.7 * y, 0.7 * x)),
  );
  blendColor(image, lipofuscinMask, LIPOFUSCIN_COLOR, 0.78);
  const heights = patch.computeMask((offset, x, y) => getHeight(x, y) * smoothstep(0.5, -1.1, offset));
  shadeRelief(scene, heights, 0.5);
  addDefocus(scene, heights, 0.3);

  // Parallax shifts the vessels where they climb the dome.
  for (const node of listNodes(vessels)) {
    node.y -= 0.32 * getHeight(node.x, node.y);
  }
  return {
    mass: movePoint(dome, 0.8, 0.3 * dome.radius),
    orangePigment: findMaskPeak(view, lipofuscinMask, movePoint(dome, 2.6, 0.55 * dome.radius)),
    fluid: movePoint(fluidLobes.at(-1), Math.PI / 2, 0.42 * fluidLobes.at(-1).radius),
  };
}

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

  const [artery] = [vessels.arteries, vessels.veins].map((nodes) => dilateFeeders(nodes, patch));
  return {
    mass: lobes[1],
    calcification: findMaskPeak(view, calciumMask, movePoint(lobes[0], -Math.PI / 2, 0.5 * lobes[0].radius)),
    feederVessel: artery,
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
