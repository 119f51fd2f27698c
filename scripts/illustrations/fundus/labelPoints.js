// Selects the point of a lesion or vessel that its label marks.
import {findNearest, getDistance, getLength} from '../common/math.js';
import {findTrunkNode, listCrossings} from './vesselTree.js';
import {forEachPixel} from './view.js';

/** Labels stay inside this fraction of the view radius, clear of the vignette. */
const LABEL_RADIUS_FRACTION = 0.8;
const LABEL_CLEARANCE = 0.1;
const MIN_VISIBLE_DIAMETER = 0.03;
const ARTERY_LABEL_TARGET = {x: 2.8, y: 2.3};
const CROSSING_LABEL_TARGET = {x: 4.2, y: -2.2};
const MARGINAL_VEIN_LABEL_TARGET = {x: 4.6, y: 0.7};
const VEIN_LABEL_TARGET = {x: 2.6, y: -3.6};

/**
 * Selects the spot that carries the label: the largest that is well lit and clear of vessels, if there is one.
 * With a `target`, spots near it are preferred.
 */
export function selectLabelPoint(view, vessels, spots, target) {
  const visibleNodes = [...vessels.arteries, ...vessels.veins].filter((node) => node.diameter > MIN_VISIBLE_DIAMETER);
  const isWellLit = (spot) => getDistance(view.center, spot) < LABEL_RADIUS_FRACTION * view.radius;
  const isClear = (spot) => visibleNodes.every((node) => getDistance(node, spot) > node.diameter / 2 + LABEL_CLEARANCE);
  const getScore = (spot) => spot.size / (1 + getDistance(target ?? spot, spot));
  const rankedSpots = spots.toSorted((first, second) => getScore(second) - getScore(first));
  return rankedSpots.find((spot) => isWellLit(spot) && isClear(spot)) ?? findNearest(spots, view.center);
}

/** Returns the point where `mask` is strongest, with a preference for points near `target`. */
export function findMaskPeak(view, mask, target) {
  let peak = {score: -Infinity};
  forEachPixel(view, view, (index, x, y) => {
    const score = mask[index] / (view.radius + getLength(x - target.x, y - target.y));
    if (score > peak.score) peak = {x, y, score};
  });
  return {x: peak.x, y: peak.y};
}

export function findVesselLandmarks(vessels) {
  return {
    artery: findTrunkNode(vessels.arteries, ARTERY_LABEL_TARGET),
    vein: findTrunkNode(vessels.veins, VEIN_LABEL_TARGET),
    marginalVein: findTrunkNode(vessels.veins, MARGINAL_VEIN_LABEL_TARGET),
    crossing: findNearest(listCrossings(vessels), CROSSING_LABEL_TARGET),
  };
}
