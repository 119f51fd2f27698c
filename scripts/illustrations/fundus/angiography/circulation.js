// The normal fluorescein angiogram: choroidal flush, capillary net, disc and large vessels.
import {Delaunay} from 'd3-delaunay';
import {getAngle, getGaussian, getLength, lerpPoint, movePoint, sampleCurve, smoothstep} from '../../common/math.js';
import {strokePolyline} from '../../common/polyline.js';
import {requireEntry} from '../../common/validation.js';
import {DISC, FOVEA, getCupDistance, getDiscDistance} from '../anatomy.js';
import {drawChoroidalVesselMask} from '../background.js';
import {findVesselLandmarks} from '../labelPoints.js';
import {createStriationNoise, getFiberThickness} from '../nerveFibers.js';
import {computeMask, createMask, drawMask, modulateMask} from '../raster.js';
import {sampleRegion} from '../regions.js';
import {createWarp} from '../shapes.js';
import {computeTreeMasks} from '../vesselPainting.js';
import {blendFluorescence, blockFluorescence} from './fluorescence.js';

/** Gray levels at about 30 seconds (venous) and 5 to 10 minutes (late) after the injection. */
const PHASES = {
  venous: {choroid: 92, capillaries: 190, disc: 150, arteries: 222, veins: 258, capillaryOpacity: 0.42},
  late: {choroid: 88, capillaries: 130, disc: 150, arteries: 150, veins: 166, capillaryOpacity: 0.16},
};
const CAPILLARY_CELLS_PER_MM2 = 75;
const CAPILLARY_DIAMETER = 0.013;
/** No capillary cell but the avascular zone has its center nearer to the fovea than this. */
const PERIFOVEAL_CELL_DISTANCE = 0.36;

const getPhase = (base) => requireEntry(PHASES, 'phase', base.phase);

export function drawChoroidalFlush({view, image, base}, random) {
  blendFluorescence(image, createMask(view).fill(1), getPhase(base).choroid);
  const vesselMask = drawChoroidalVesselMask(view, random, 0.09);
  const lobuleNoise = random.createNoise(1.8, 5);
  const grainNoise = random.createNoise(0.1, 2);
  // Xanthophyll and the taller RPE of the macula block the choroid.
  const pigmentMask = computeMask(view, view, (x, y, index) => {
    const distance = getLength(x / 1.08, y);
    const mottle =
      0.05 * lobuleNoise(x, y) + 0.04 * grainNoise(x, y) - 0.08 * vesselMask[index] * smoothstep(2, 6, distance);
    return mottle + 0.85 * getGaussian(distance, 0.55) + 0.7 * getGaussian(distance, 1.5);
  });
  blockFluorescence(image, pigmentMask, 1);
  return {choroid: {x: -3.4, y: 0.2}};
}

const widenAvascularZone = (point) =>
  movePoint(point, getAngle(FOVEA, point), 0.13 * getGaussian(getLength(point.x, point.y), 0.35));

/** The capillary net is a Voronoi diagram whose central cell is the foveal avascular zone. */
export function drawCapillaries({view, image, base}, random) {
  const phase = getPhase(base);
  const region = {center: view.center, radius: view.radius + 0.3, minDiscDistance: 0};
  const cellCenters = [
    FOVEA,
    ...sampleRegion(random, region, CAPILLARY_CELLS_PER_MM2 * Math.PI * region.radius ** 2).filter(
      ({x, y}) => getLength(x, y) > PERIFOVEAL_CELL_DISTANCE,
    ),
  ];
  const extent = view.imageSize / view.pixelsPerMm;
  const voronoi = Delaunay.from(cellCenters.map(({x, y}) => [x, y])).voronoi([
    view.left,
    view.top,
    view.left + extent,
    view.top + extent,
  ]);
  const warpPoint = createWarp(random, 0.2, 0.02);
  const netMask = drawMask(view, 0.008, (context) => {
    for (const polygon of voronoi.cellPolygons()) {
      const corners = polygon.map(([x, y]) => ({x, y}));
      const outline = corners
        .slice(1)
        .flatMap((corner, index) => sampleCurve(3, (fraction) => lerpPoint(corners[index], corner, fraction)));
      context.globalAlpha = polygon.index === 0 ? 0.9 : random.sampleUniform(0.15, 0.7);
      strokePolyline(context, outline.map(widenAvascularZone).map(warpPoint), CAPILLARY_DIAMETER);
    }
  });
  // The net is one layer thick, and so best resolved, beside the fovea.
  const resolvedMask = modulateMask(view, netMask, (x, y) => 0.65 + 0.35 * getGaussian(getLength(x, y), 1.5));
  blendFluorescence(image, resolvedMask, phase.capillaries, phase.capillaryOpacity);

  const striationNoise = createStriationNoise(random, 0.04);
  const peripapillaryMask = computeMask(
    view,
    view,
    (x, y) => getFiberThickness(x, y) * (0.6 + 0.2 * striationNoise(x, y)),
  );
  blendFluorescence(image, peripapillaryMask, phase.capillaries, phase.capillaryOpacity);
  return {avascularZone: FOVEA};
}

export function drawDiscFluorescence({view, image, base}, random) {
  const textureNoise = random.createNoise(0.4, 4);
  const computeDiscMask = (getWeight) =>
    computeMask(view, {center: DISC, radius: 1.6}, (x, y) =>
      getWeight(getDiscDistance(x, y) + 0.02 * textureNoise(x, y), x, y),
    );
  const {disc} = getPhase(base);
  blendFluorescence(
    image,
    computeDiscMask((distance, x, y) => smoothstep(1.08, 0.9, distance) * (0.8 + 0.15 * textureNoise(y, x))),
    disc,
  );
  blendFluorescence(
    image,
    computeDiscMask(
      (distance, x, y) => getGaussian(distance - 0.95, 0.07) * (0.4 + 0.2 * textureNoise(0.4 * x, 0.4 * y)),
    ),
    1.3 * disc,
  );
  blockFluorescence(
    image,
    computeDiscMask(
      (distance, x, y) =>
        smoothstep(1.5, 0.4, getCupDistance(base.disc.cup, x, y)) + 0.6 * getGaussian(distance - 1.14, 0.07),
    ),
    0.28,
  );
  return {disc: {x: DISC.x - 0.6, y: DISC.y}};
}

export function drawFilledVessels({view, image, base, vessels}, random) {
  for (const treeName of ['veins', 'arteries']) {
    const {bloodMask} = computeTreeMasks(view, random, vessels[treeName]);
    // Dye shows small vessels with more contrast than blood does.
    blendFluorescence(
      image,
      bloodMask.map((weight) => weight ** 0.8),
      getPhase(base)[treeName],
    );
  }
  return findVesselLandmarks(vessels);
}
