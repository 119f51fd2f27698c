import {clamp, getDistance, getGaussian, getLength, getSegmentDistance, lerp, smoothstep} from '../common/math.js';
import {strokePolyline} from '../common/polyline.js';
import {findVesselLandmarks} from './labelPoints.js';
import {createStriationNoise} from './nerveFibers.js';
import {absorbLight, blendColor, createMask, drawMask, modulateMask} from './raster.js';
import {listNodes} from './vesselTree.js';
import {forEachPixel} from './view.js';

const VEIN_STYLE = {absorbance: [0.2, 0.75, 0.85], color: [118, 40, 36], opacity: 0.48, reflexOpacity: 0.1};
const ARTERY_STYLE = {absorbance: [0.15, 0.6, 0.65], color: [170, 50, 34], opacity: 0.5, reflexOpacity: 0.32};
const SHEEN_COLOR = [240, 200, 176];
const REFLEX_COLOR = [250, 176, 136];
/** Half-width of the soft vessel edge. Vessels narrower than this lose contrast instead of width. */
const EDGE_SOFTNESS = 0.024;
/** Diameter at which the blood column reaches 63% of full contrast. */
const SATURATION_DIAMETER = 0.058;

export function drawVessels(scene, random) {
  const {arteries, veins} = scene.vessels;
  drawParavascularSheen(scene, random);
  // Arteries are drawn last because they lie over the veins at most crossings.
  drawTree(scene, random, veins, VEIN_STYLE);
  drawTree(scene, random, arteries, ARTERY_STYLE);
  return findVesselLandmarks(scene.vessels);
}

/** Builds a mask of strokes along `nodes`, each `getWidth(node)` wide. */
export function drawVesselMask(view, blur, nodes, getWidth) {
  return drawMask(view, blur, (context) => {
    nodes.filter((node) => node.parent).forEach((node) => strokePolyline(context, [node.parent, node], getWidth(node)));
  });
}

/** Large vessels raise the inner limiting membrane, which glints beside them in young eyes. */
function drawParavascularSheen({view, image, base, vessels}, random) {
  const largeNodes = listNodes(vessels).filter((node) => node.diameter > 0.06);
  const ridgeMask = drawVesselMask(view, 0.07, largeNodes, (node) => 3.2 * node.diameter);
  const patchNoise = random.createNoise(1.1, 3);
  const striationNoise = createStriationNoise(random, 0.025);
  const sheenMask = modulateMask(view, ridgeMask, (x, y) => {
    const glint = smoothstep(-0.4, 1.3, patchNoise(x, y) + 0.35 * striationNoise(x, y));
    return glint * smoothstep(6.5, 3, getLength(x - 1.5, y));
  });
  blendColor(image, sheenMask, SHEEN_COLOR, 0.24 * base.nerveFiberSheen ** 2);
}

function drawTree({view, image}, random, nodes, style) {
  const {bloodMask, reflexMask} = computeTreeMasks(view, random, nodes);
  absorbLight(image, bloodMask, style.absorbance);
  blendColor(image, bloodMask, style.color, style.opacity);
  blendColor(image, reflexMask, REFLEX_COLOR, style.reflexOpacity);
}

/** Returns masks of the blood column and of its central light reflex. */
export function computeTreeMasks(view, random, nodes) {
  const bloodMask = createMask(view);
  const reflexMask = createMask(view);
  const veilNoise = random.createNoise(1.1, 4);
  const reflexNoise = random.createNoise(0.7, 4);
  for (const node of nodes.slice(1)) {
    const radius = node.diameter / 2;
    // Overlying nerve fibers veil a vessel unevenly along its course.
    const exposure = 1.08 + 0.09 * veilNoise(node.x, node.y);
    const contrast = node.opacity * exposure * (1 - Math.exp(-node.diameter / SATURATION_DIAMETER));
    const reflex =
      node.reflex * node.opacity * smoothstep(0.035, 0.1, node.diameter) * (0.8 + 0.4 * reflexNoise(node.x, node.y));
    const bounds = {center: node, radius: getDistance(node, node.parent) + radius + EDGE_SOFTNESS};
    forEachPixel(view, bounds, (index, x, y) => {
      const distance = getSegmentDistance(node.parent, node, x, y);
      const coverage = smoothstep(radius + EDGE_SOFTNESS, radius - EDGE_SOFTNESS, distance);
      const chordLength = Math.sqrt(clamp(1 - (distance / (radius + EDGE_SOFTNESS)) ** 2));
      bloodMask[index] = Math.max(bloodMask[index], contrast * coverage * lerp(0.55, 1, chordLength));
      reflexMask[index] = Math.max(
        reflexMask[index],
        reflex * getGaussian(distance, 0.24 * radius * Math.sqrt(node.reflex)),
      );
    });
  }
  return {bloodMask, reflexMask};
}
