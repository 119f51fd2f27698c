// Builds the arterial and venous trees: growth, then caliber, bifurcation angles and tortuosity.
import sumBy from 'lodash/sumBy.js';
import {findNearest, getGaussian, getDistance, lerp, smoothstep, toRadians} from '../common/math.js';
import {requireEntry} from '../common/validation.js';
import {DISC, FOVEA, getAxisY, getFiberAngle} from './anatomy.js';
import {addTortuosity, displaceIntoCup, relaxBifurcations} from './vesselCourse.js';
import {mergeSelfCrossings} from './vesselCrossings.js';
import {growTree, NODE_SPACING} from './vesselGrowth.js';
import {RIM_ARTERIOLES, RIM_VENULES, TRUNK_LAYOUTS} from './vesselTrunks.js';

const VEIN_DIAMETER = 0.172;
const ARTERY_TO_VEIN_RATIO = 2 / 3;
const VEIN = {rimVessels: RIM_VENULES, diameter: VEIN_DIAMETER, macularPhase: 0.25};
const ARTERY = {
  rimVessels: RIM_ARTERIOLES,
  diameter: VEIN_DIAMETER * ARTERY_TO_VEIN_RATIO,
  macularPhase: 0.75,
};

/** Murray's law: flow is proportional to diameter raised to this power. */
const MURRAY_EXPONENT = 2.5;
const MACULAR_FLOW_GAIN = 3;
const MIN_TRUNK_FLOW_FRACTION = 0.08;
const MIN_CROSSING_DIAMETER = 0.045;
const LAYOUT_WARP_WAVELENGTH = 8;
const LAYOUT_WARP_AMPLITUDE = 0.5;

/** Returns `{arteries, veins}`: flat lists of nodes `{x, y, parent, diameter, opacity}`, parents first. */
export function buildVessels(view, random, base) {
  const warpPoint = createLayoutWarp(random, base.mirrorTrunks);
  const layout = requireEntry(TRUNK_LAYOUTS, 'trunkLayout', base.trunkLayout);
  const buildTree = (kind, trunks, settings) => {
    const branches = growTree(view, random, {...kind, trunks, vascularZone: base.vascularZone}, warpPoint);
    const grownNodes = [branches[0][0].parent, ...branches.flat()];
    const caliberNoise = random.createNoise(0.55, 2);
    assignDiameters(grownNodes, kind.diameter);
    relaxBifurcations(grownNodes);
    applySettings(grownNodes, caliberNoise, settings);
    addTortuosity(branches, random);
    mergeSelfCrossings(grownNodes);

    // Merging reroutes flow, so the diameters are assigned again.
    const nodes = listSubtree(grownNodes[0]);
    assignDiameters(nodes, kind.diameter);
    applySettings(nodes, caliberNoise, settings);
    nodes.forEach((node) => displaceIntoCup(node, base.disc.cup));
    return nodes;
  };
  return {
    arteries: buildTree(ARTERY, layout.arteries, base.arteries),
    veins: buildTree(VEIN, layout.veins, base.veins),
  };
}

export const listNodes = ({arteries, veins}) => [...arteries, ...veins];

/** Returns `root` and all nodes distal to it, parents first. */
export function listSubtree(root) {
  const nodes = [root];
  for (const node of nodes) {
    nodes.push(...node.children);
  }
  return nodes;
}

const getTrunkNodes = (nodes) => nodes.filter((node) => node.flow > MIN_TRUNK_FLOW_FRACTION * nodes[0].flow);

/** Returns the node nearest to `target` on a large vessel of the tree `nodes`. */
export const findTrunkNode = (nodes, target) => findNearest(getTrunkNodes(nodes), target);

/** Returns the nodes of large veins that an artery crosses. */
export function listCrossings({arteries, veins}) {
  const visibleArteries = arteries.filter((node) => node.diameter > MIN_CROSSING_DIAMETER);
  const isCrossed = (vein) => visibleArteries.some((artery) => getDistance(artery, vein) < 0.7 * NODE_SPACING);
  return getTrunkNodes(veins).filter(isCrossed);
}

/** Both trees share one smooth warp, so arteries and veins stay paired. It fades to 0 at the disc. */
function createLayoutWarp(random, mirrorTrunks) {
  const noiseX = random.createNoise(LAYOUT_WARP_WAVELENGTH, 2);
  const noiseY = random.createNoise(LAYOUT_WARP_WAVELENGTH, 2);
  return (point) => {
    const {x} = point;
    const y = mirrorTrunks ? 2 * getAxisY(x) - point.y : point.y;
    const amplitude = LAYOUT_WARP_AMPLITUDE * Math.min(1, getDistance(DISC, {x, y}) / 3);
    return {x: x + amplitude * noiseX(x, y), y: y + amplitude * noiseY(x, y)};
  };
}

/** Flow that the retina around a node consumes: the fovea needs more than the periphery. */
const getLocalFlow = (node) => 1 + MACULAR_FLOW_GAIN * getGaussian(getDistance(FOVEA, node), 0.9);

/** Flow accumulates toward the root, so a vessel tapers along its length and steps down at each branch. */
function assignDiameters(nodes, trunkDiameter) {
  for (const node of nodes.toReversed()) {
    node.flow = getLocalFlow(node) + sumBy(node.children, 'flow');
  }
  const trunkFlow = nodes[0].flow / 2;
  for (const node of nodes) {
    node.diameter = trunkDiameter * Math.min(1, node.flow / trunkFlow) ** (1 / MURRAY_EXPONENT);
  }
}

/** Applies a plate's vessel settings inside the bundle `fiberDegrees`, beyond `minPathLength` from the root. */
function applySettings(nodes, caliberNoise, settings) {
  const {caliber = 1, tortuosity = 1, beading = 0, density = 1, reflex = 1} = settings;
  const {fiberDegrees = [-360, 360], minPathLength = -Infinity} = settings;
  const [minAngle, maxAngle] = fiberDegrees.map(toRadians);
  for (const node of nodes) {
    const angle = getFiberAngle(node.x, node.y);
    const weight = smoothstep(0, 0.2, Math.min(angle - minAngle, maxAngle - angle, node.pathLength - minPathLength));
    node.diameter *= lerp(1, caliber, weight) * (1 + (0.045 + beading * weight) * caliberNoise(node.x, node.y));
    node.opacity = lerp(1, density, weight);
    node.reflex = lerp(1, reflex, weight);
    node.tortuosity = lerp(1, tortuosity, weight);
  }
}
