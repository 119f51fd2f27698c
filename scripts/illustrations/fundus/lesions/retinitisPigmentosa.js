import {Delaunay} from 'd3-delaunay';
import times from 'lodash/times.js';
import {findNearest, getDistance, getGaussian, getLength, lerpPoint, movePoint, smoothstep} from '../../common/math.js';
import {FOVEA} from '../anatomy.js';
import {drawChoroidalVesselMask} from '../background.js';
import {selectLabelPoint} from '../labelPoints.js';
import {absorbLight, blendColor, computeMask, drawMask, erodeMask, modulateMask, multiplyMasks} from '../raster.js';
import {sampleRegion} from '../regions.js';
import {createWarp, fillTaperedStroke} from '../shapes.js';

const ATROPHIC_RPE_COLOR = [142, 110, 80];
const CHOROIDAL_VESSEL_COLOR = [214, 124, 70];
const SPICULE_COLOR = [40, 28, 24];
const MOTTLE_ABSORBANCE = [0.05, 0.05, 0.045];
const CAPILLARY_CELLS_PER_MM2 = 8;
const PERIVASCULAR_DISTANCE = 0.2;

/** Gray, granular RPE atrophy that spares an island of `sparedRadius` around the fovea. */
export function drawPeripheralAtrophy({view, image}, random, {sparedRadius}) {
  const outlineNoise = random.createNoise(2.2, 3);
  const mottleNoise = random.createNoise(0.16, 2);
  const atrophyMask = computeMask(view, view, (x, y) => {
    return smoothstep(0.7 * sparedRadius, 1.8 * sparedRadius, getLength(x / 1.15, y) + 0.35 * outlineNoise(x, y));
  });
  blendColor(image, atrophyMask, ATROPHIC_RPE_COLOR, 0.75);
  const vesselMask = multiplyMasks(drawChoroidalVesselMask(view, random, 0.035), atrophyMask);
  blendColor(image, vesselMask, CHOROIDAL_VESSEL_COLOR, 0.45);
  absorbLight(image, modulateMask(view, atrophyMask, mottleNoise), MOTTLE_ABSORBANCE);
  return {sparedMacula: FOVEA, atrophy: movePoint(FOVEA, 0.44 * Math.PI, 1.95 * sparedRadius)};
}

/**
 * Black intraretinal pigment in the ring `region`. Migrating RPE cells coat vessels, so each spicule grows from a
 * junction of the capillary net (a Voronoi diagram), in patches and most densely beside the veins.
 */
export function drawBoneSpicules({view, image, vessels}, random, {region}) {
  const spots = sampleSpicules(random, region, vessels.veins);
  const warpPoint = createWarp(random, 0.4, 0.05);
  const mask = drawMask(view, 0.016, (context) => {
    for (const spot of spots) {
      context.globalAlpha = random.sampleUniform(0.5, 1);
      const width = random.sampleSkewed(0.05, 0.07 + 0.14 * spot.size);
      for (const neighbor of spot.neighbors) {
        const lengthFraction = Math.min(1, spot.size * random.sampleUniform(0.4, 1.3));
        const points = [0, 0.2, 0.45, 0.7, 1].map((position) =>
          warpPoint(lerpPoint(spot, neighbor, position * lengthFraction)),
        );
        fillTaperedStroke(context, points, (position) => width * (1 - 0.85 * Math.sqrt(position)));
      }
    }
  });
  blendColor(image, erodeMask(view, mask, random.createNoise(0.09, 2), 0.9), SPICULE_COLOR, 0.95);
  return {spot: warpPoint(selectLabelPoint(view, vessels, spots))};
}

/** Returns the pigmented junctions. `size` is the fraction of each capillary that the pigment covers. */
function sampleSpicules(random, region, veins) {
  const patchNoise = random.createNoise(2, 3);
  const veinNodes = veins.filter((node, index) => index % 4 === 0 && node.diameter > 0.02);
  const spots = [];
  for (const junction of sampleCapillaryJunctions(random, region)) {
    const onset = smoothstep(0, 2.6, getDistance(region.center, junction) - region.innerRadius);
    const veinAffinity = getGaussian(getDistance(findNearest(veinNodes, junction), junction), PERIVASCULAR_DISTANCE);
    const density = onset * smoothstep(-0.9, 1.3, patchNoise(junction.x, junction.y) + veinAffinity);
    if (random.sampleUniform() < density) spots.push({...junction, size: random.sampleUniform(0.15, 0.4 + density)});
  }
  return spots;
}

/** Returns Voronoi vertices `{x, y, neighbors}`. */
function sampleCapillaryJunctions(random, {center, radius}) {
  const cellCenters = sampleRegion(random, {center, radius}, CAPILLARY_CELLS_PER_MM2 * Math.PI * radius ** 2);
  const delaunay = Delaunay.from(cellCenters.map(({x, y}) => [x, y]));
  const {circumcenters} = delaunay.voronoi();
  const getVertex = (triangle) => ({x: circumcenters[2 * triangle], y: circumcenters[2 * triangle + 1]});
  return times(circumcenters.length / 2, (triangle) => {
    const sharedEdges = [...delaunay.halfedges.subarray(3 * triangle, 3 * triangle + 3)].filter((edge) => edge >= 0);
    return {...getVertex(triangle), neighbors: sharedEdges.map((edge) => getVertex(Math.floor(edge / 3)))};
  });
}
