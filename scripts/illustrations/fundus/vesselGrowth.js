// Grows the topology of one vessel tree. A tree is a list of branches; a branch is a list of nodes, proximal first.
// The parent of a branch's first node lies on an earlier branch.
import {sampleSpline} from '../common/curve.js';
import {findNearest, getDistance, lerpPoint, movePoint, TAU, toRadians} from '../common/math.js';
import {AVASCULAR_ZONE_RADIUS, DISC, FOVEA, getFiberDirection} from './anatomy.js';
import {sampleRegion} from './regions.js';

export const NODE_SPACING = 0.05;
/** Only every nth node can start a branch, which shortens the nearest-node searches. */
const BRANCH_SITE_INTERVAL = 4;
const MACULAR_BRANCH_COUNT = 6;
const MACULAR_BRANCH_DEGREES = 54;
/** Growth continues this far beyond the view, so vessels that leave the image keep their caliber. */
const VIEW_MARGIN = 2.5;
const MIN_GROWTH_RADIUS = 11;

/** Coarse to fine: a pass supplies each sampled point that is more than `clearance` from the tree. */
const MAJOR_PASS = {clearance: 1.6, branchDegrees: 36, minFoveaDistance: 4};
const MINOR_PASSES = [
  {clearance: 1.05, branchDegrees: 45, minFoveaDistance: 2},
  {clearance: 0.72, branchDegrees: 55, minFoveaDistance: 1},
];
const MACULAR_PASS = {clearance: 0.46, branchDegrees: 58, minFoveaDistance: 0.5};
const MACULAR_REGION = {center: FOVEA, radius: 3.6};

/**
 * `macularPhase` (0..1) rotates the macular branches so that arterioles and venules alternate around the fovea.
 * `warpPoint` moves the trunk control points, which gives each seed its own layout.
 */
export function growTree(view, random, {trunks, rimVessels, macularPhase, vascularZone}, warpPoint) {
  const tree = {branches: [], sites: [], vascularZone};
  const region = {center: view.center, radius: Math.max(MIN_GROWTH_RADIUS, view.radius + VIEW_MARGIN)};
  Object.values(trunks).forEach((coordinates) => addTrunk(tree, extendToPeriphery(coordinates), warpPoint));
  runGrowthPass(tree, random, region, MAJOR_PASS);
  addMacularBranches(tree, random, macularPhase);
  rimVessels.forEach((coordinates) => addTrunk(tree, coordinates, warpPoint));
  MINOR_PASSES.forEach((pass) => runGrowthPass(tree, random, region, pass));
  runGrowthPass(tree, random, MACULAR_REGION, MACULAR_PASS);
  return tree.branches;
}

const isRapheCrossing = (from, to) => to.x < 0 && from.y * to.y < 0;

const isVascularized = ({vascularZone}, point) =>
  getDistance(FOVEA, point) >= AVASCULAR_ZONE_RADIUS && getDistance(vascularZone.center, point) < vascularZone.radius;

const extendToPeriphery = (coordinates) => [...coordinates, coordinates.at(-1).map((value) => 1.3 * value)];

function createNode({x, y}, parent) {
  const pathLength = parent ? parent.pathLength + NODE_SPACING : 0;
  const node = {x, y, parent, children: [], pathLength, flow: 0, diameter: 0, tortuosity: 1, opacity: 1, reflex: 1};
  parent?.children.push(node);
  return node;
}

function addTrunk(tree, coordinates, warpPoint) {
  const [start, ...controlPoints] = coordinates.map(([x, y]) => warpPoint({x, y}));
  addBranch(tree, findNearest(tree.sites, start) ?? createNode(start, null), controlPoints);
}

/** Adds branches that leave the arcades, converge on the fovea and stop at the avascular zone. */
function addMacularBranches(tree, random, phase) {
  const arcadeSites = [...tree.sites];
  for (let index = 0; index < MACULAR_BRANCH_COUNT; index++) {
    const angle = (TAU * (index + phase)) / MACULAR_BRANCH_COUNT;
    const entry = movePoint(FOVEA, angle + random.sampleNormal(0.1), random.sampleUniform(1.4, 1.9));
    const tipDistance = AVASCULAR_ZONE_RADIUS + random.sampleUniform(0, 0.2);
    const tip = movePoint(FOVEA, angle + random.sampleNormal(0.2), tipDistance);
    addBranch(tree, findOrigin(arcadeSites, entry, MACULAR_BRANCH_DEGREES), [entry, tip]);
  }
}

function runGrowthPass(tree, random, region, {clearance, branchDegrees, minFoveaDistance}) {
  const targetCount = (1.5 * Math.PI * region.radius ** 2) / clearance ** 2;
  for (const target of sampleRegion(random, region, targetCount)) {
    if (getDistance(FOVEA, target) < minFoveaDistance || !isVascularized(tree, target)) continue;
    if (tree.sites.some((site) => getDistance(site, target) < clearance)) continue;
    const origin = findOrigin(tree.sites, target, branchDegrees);
    if (isRapheCrossing(origin, target)) continue;
    // The middle control point bends the branch toward the nerve fiber direction.
    const fiberPoint = movePoint(target, getFiberDirection(target), -getDistance(origin, target) / 2);
    addBranch(tree, origin, [lerpPoint(lerpPoint(origin, target, 0.5), fiberPoint, 0.4), target]);
  }
}

/** Walks from the nearest site toward the disc until a branch to `target` would leave at `branchDegrees`. */
function findOrigin(sites, target, branchDegrees) {
  let origin = findNearest(sites, target);
  const pathLength = origin.pathLength - getDistance(origin, target) / Math.tan(toRadians(branchDegrees));
  while (origin.pathLength > Math.max(pathLength, DISC.radiusY / 2)) origin = origin.parent;
  return origin;
}

/** Appends a branch, cut short where it would enter avascular retina or cross the temporal raphe. */
function addBranch(tree, origin, controlPoints) {
  const points = sampleSpline([origin, ...controlPoints], NODE_SPACING).slice(1);
  const branch = [];
  for (const point of points) {
    const parent = branch.at(-1) ?? origin;
    if (isRapheCrossing(parent, point) || !isVascularized(tree, point)) break;
    branch.push(createNode(point, parent));
  }
  if (branch.length === 0) return;
  tree.branches.push(branch);
  tree.sites.push(origin, ...branch.filter((node, index) => (index + 1) % BRANCH_SITE_INTERVAL === 0));
}
