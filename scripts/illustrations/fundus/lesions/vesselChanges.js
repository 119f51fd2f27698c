// Changes of the vessel wall and caliber. These run before the vessels are painted.
import maxBy from 'lodash/maxBy.js';
import {findNearest, getDistance, getGaussian, lerp, smoothstep, TAU} from '../../common/math.js';
import {strokePolyline} from '../../common/polyline.js';
import {getDiscDistance} from '../anatomy.js';
import {blendColor, drawMask, modulateMask} from '../raster.js';
import {sampleWalk} from '../shapes.js';
import {drawVesselMask} from '../vesselPainting.js';
import {findTrunkNode, listCrossings, listNodes} from '../vesselTree.js';
import {paintBlood} from './hemorrhages.js';

const SHEATH_COLOR = [244, 226, 184];
const BEAD_SPACING = 0.42;
const IRMA_DIAMETER = 0.038;
const MIN_IRMA_DIAMETER = 0.019;

/** Sausage-like dilations of the large veins within `radius` of `center`. */
export function addVenousBeading({vessels}, random, {center, radius}) {
  const spacingNoise = random.createNoise(1.1);
  for (const node of vessels.veins) {
    const weight = smoothstep(radius, 0.6 * radius, getDistance(center, node)) * smoothstep(0.05, 0.09, node.diameter);
    const bead = Math.sin((TAU * node.pathLength) / BEAD_SPACING + 1.8 * spacingNoise(node.pathLength));
    node.diameter *= 1 + weight * (0.06 + (0.33 + 0.12 * spacingNoise(node.x, node.y)) * bead);
  }
  const trunkNode = findTrunkNode(vessels.veins, center);
  return {
    bead: maxBy(
      vessels.veins.filter((node) => getDistance(node, trunkNode) < BEAD_SPACING),
      'diameter',
    ),
  };
}

/** Arteriovenous nicking: a vein tapers and fades on both sides of each artery that crosses it. */
export function addNicking({vessels}, random, {labelTarget}) {
  const crossings = listCrossings(vessels).filter(({x, y}) => getDiscDistance(x, y) > 1.8);
  for (const node of vessels.veins) {
    const distance = getDistance(node, findNearest(crossings, node));
    node.diameter *= 1 - 0.64 * getGaussian(distance, 0.19) + 0.14 * getGaussian(distance - 0.5, 0.2);
    node.opacity *= 1 - 0.72 * getGaussian(distance, 0.1);
  }
  return {crossing: findNearest(crossings, labelTarget)};
}

/** Constricts a short length of the large artery nearest to `target`. */
export function addFocalNarrowing({vessels}, random, {target}) {
  const constriction = findTrunkNode(vessels.arteries, target);
  for (const node of vessels.arteries) {
    node.diameter *= lerp(1, 0.45, smoothstep(0.55, 0.25, getDistance(node, constriction)));
  }
}

/** Intraretinal microvascular abnormalities: short, kinked shunt vessels around each of `centers`. */
export function drawIrma({view, image}, random, {centers}) {
  const mask = drawMask(view, 0.01, (context) => {
    const drawShunt = (start, direction, diameter) => {
      const points = sampleWalk(random, {start, direction, length: 21 * diameter, stepCount: 22, turnSigma: 0.36});
      strokePolyline(context, points, diameter);
      if (diameter > MIN_IRMA_DIAMETER) {
        drawShunt(points[10], direction + 1.2, 0.66 * diameter);
        drawShunt(points.at(-1), direction - 0.9, 0.7 * diameter);
      }
    };
    for (const center of centers) {
      const direction = random.sampleAngle();
      drawShunt(center, direction, IRMA_DIAMETER);
      drawShunt(center, direction + Math.PI, IRMA_DIAMETER);
    }
  });
  paintBlood(
    image,
    mask.map((weight) => 0.7 * weight),
  );
  return {shunt: centers[0]};
}

/** Patchy white cuffs of inflammatory cells along the vessels within `radius` of `center`. */
export function drawSheathing({view, image, vessels}, random, {center, radius, labelTarget = center}) {
  const nodes = listNodes(vessels).filter((node) => node.diameter > 0.04 && getDistance(center, node) < radius);
  const cuff = findNearest(nodes, labelTarget);
  const patchNoise = random.createNoise(0.9, 4);
  const cuffMask = modulateMask(
    view,
    drawVesselMask(view, 0.025, nodes, (node) => node.diameter + 0.12),
    (x, y) => {
      const patchiness = smoothstep(-0.7, 0.7, patchNoise(x, y) + getGaussian(getDistance(cuff, {x, y}), 0.5));
      return patchiness * smoothstep(radius, 0.7 * radius, getDistance(center, {x, y}));
    },
  );
  blendColor(image, cuffMask, SHEATH_COLOR, 0.7);
  return {cuff};
}
