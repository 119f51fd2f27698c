import {getGaussian, smoothstep} from '../../common/math.js';
import {strokePolyline} from '../../common/polyline.js';
import {selectLabelPoint} from '../labelPoints.js';
import {drawBlotMask} from '../lesions/hemorrhages.js';
import {createPatch} from '../patch.js';
import {drawMask, modulateMask} from '../raster.js';
import {sampleRegion, sampleSpots} from '../regions.js';
import {fillBlob, sampleWalk} from '../shapes.js';
import {listNodes} from '../vesselTree.js';
import {getPixelIndex} from '../view.js';
import {blendFluorescence, blockFluorescence} from './fluorescence.js';

const NONPERFUSED_BRIGHTNESS = 56;
const DILATED_CAPILLARY_BRIGHTNESS = 225;
/** Narrower vessels close inside a nonperfused area; wider ones cross it. */
const MIN_PATENT_DIAMETER = 0.048;
const BORDER_SAMPLES_PER_MM2 = 22;

/** Capillary dropout: a dark, featureless area with pruned side branches and a border of dilated capillaries. */
export function drawNonperfusion({view, image, vessels}, random, {lobes}) {
  const patch = createPatch(view, random, {lobes, roughness: 0.28, wavelength: 1.8});
  blendFluorescence(
    image,
    patch.computeMask((offset) => getGaussian(offset - 0.15, 0.2)),
    DILATED_CAPILLARY_BRIGHTNESS,
    0.1,
  );
  const dropoutMask = patch.computeMask((offset) => smoothstep(0.18, -0.2, offset));
  blendFluorescence(image, dropoutMask, NONPERFUSED_BRIGHTNESS, 0.92);
  blockFluorescence(image, modulateMask(view, dropoutMask, random.createNoise(1.2, 5)), 0.075);

  // Parents come first, so a closed vessel also empties its branches.
  for (const node of listNodes(vessels).filter(({diameter, parent}) => parent && diameter < MIN_PATENT_DIAMETER)) {
    node.opacity = Math.min(node.parent.opacity, smoothstep(-0.6, -0.3, patch.getOffset(node.x, node.y)));
  }

  const borderPoints = sampleRegion(
    random,
    patch.bounds,
    BORDER_SAMPLES_PER_MM2 * Math.PI * patch.bounds.radius ** 2,
  ).filter(({x, y}) => Math.abs(patch.getOffset(x, y) - 0.14) < 0.14);
  const borderMask = drawMask(view, 0.01, (context) => {
    for (const start of borderPoints) {
      context.globalAlpha = random.sampleUniform(0.25, 0.8);
      strokePolyline(
        context,
        sampleWalk(random, {
          start,
          direction: random.sampleAngle(),
          length: random.sampleUniform(0.1, 0.4),
          stepCount: 10,
          turnSigma: 0.5,
        }),
        0.016,
      );
      fillBlob(context, random, start, random.sampleSkewed(0.005, 0.04), 0.2);
    }
  });
  blendFluorescence(image, borderMask, DILATED_CAPILLARY_BRIGHTNESS);
  return {
    area: selectLabelPoint(
      view,
      vessels,
      lobes.map((lobe) => ({...lobe, size: lobe.radius})),
    ),
  };
}

/** Microaneurysms fill with dye as bright points with a faint halo. */
export function drawFilledMicroaneurysms({view, image, vessels}, random, lesion) {
  const isPerfused = (spot) => image[3 * getPixelIndex(view, spot)] > 1.3 * NONPERFUSED_BRIGHTNESS;
  const spots = sampleSpots(random, lesion).filter(isPerfused);
  const drawSpotMask = (blur, scale) =>
    drawMask(view, blur, (context) =>
      spots.forEach((spot) => fillBlob(context, random, spot, (scale * spot.size) / 2, 0.15)),
    );
  blendFluorescence(image, drawSpotMask(0.06, 1.8), 255, 0.25);
  blendFluorescence(image, drawSpotMask(0.01, 1), 255);
  return {spot: selectLabelPoint(view, vessels, spots, lesion.labelTarget)};
}

/** Retinal blood hides both the capillaries and the choroid. */
export function drawBlockedFluorescence({view, image, vessels}, random, lesion) {
  const spots = sampleSpots(random, lesion);
  blockFluorescence(image, drawBlotMask(view, random, spots), 2.2);
  return {spot: selectLabelPoint(view, vessels, spots, lesion.labelTarget)};
}
