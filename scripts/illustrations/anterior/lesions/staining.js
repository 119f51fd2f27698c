import maxBy from 'lodash/maxBy.js';
import times from 'lodash/times.js';
import {findNearest, getDistance, getFalloff, lerp, smoothstep} from '../../common/math.js';
import {createRandom} from '../../common/random.js';
import {requireEntry} from '../../common/validation.js';
import {CORNEA_RADIUS, getLimbusDistance} from '../anatomy/dimensions.js';
import {blurField} from '../core/field.js';
import {absorbLight} from '../core/layer.js';
import {drawDots} from '../core/mask.js';
import {forEachPixel} from '../core/view.js';

// Oxford grades 0-4 end near these counts per zone; grade 5 is any higher count.
const DOT_COUNT_BY_GRADE = [0, 10, 32, 100, 316, 1000];
// Larger than life, so that the grades differ in a thumbnail.
const DOT_RADIUS_BY_GRADE = [0, 0.088, 0.082, 0.07, 0.056, 0.046];
const NEIGHBOR_CELL_COUNT = 4;
// In dot radii. Corneal clusters are tight, so that each still counts as one dot.
const CORNEAL_CLUSTER_SPREAD = 0.65;
const CONJUNCTIVAL_CLUSTER_SPREAD = 4.5;
const LISSAMINE_ABSORBANCE = [2.9, 1, 1.25];
const SAMPLING_BOUNDS = {halfWidth: 12, halfHeight: 5};

/** Returns the dots of an Oxford grade. They start inferiorly and spread across the visual axis as the grade rises. */
export function createGradedDots(random, grade) {
  const count = requireEntry(DOT_COUNT_BY_GRADE, 'grade', grade);
  const radius = DOT_RADIUS_BY_GRADE[grade];
  const getDensity = createCornealBand(3.1 - 0.42 * grade, 1.1 + 0.34 * grade);
  // Dots stay countable through grade 4 and coalesce in grade 5.
  return scatterDots(random, {count, radius, getDensity, minSpacing: grade < 5 ? 3.4 * radius : 0});
}

/** Corneal staining of Oxford grade 0-5. Needs cobalt-blue light. */
export function addGradedStaining(eye, {grade}) {
  const random = createRandom(`${eye.seed}:gradedStaining`);
  return stainCornea(eye, random, createGradedDots(random, grade));
}

/** Life-size erosions in a horizontal band around centerY. Needs cobalt-blue light. */
export function addPunctateErosions(eye, {count, centerY, halfHeight}) {
  const random = createRandom(`${eye.seed}:punctateErosions`);
  const getDensity = createCornealBand(centerY, halfHeight);
  return stainCornea(eye, random, scatterDots(random, {count, radius: 0.025, getDensity}));
}

function createCornealBand(centerY, halfHeight) {
  return (x, y) => (getLimbusDistance(x, y) < -0.5 ? getFalloff(y - centerY, halfHeight) : 0);
}

function stainCornea({view, fluoresceinStain}, random, dots) {
  const erosions = drawCellClusters(view, random, dots, CORNEAL_CLUSTER_SPREAD);
  const confluence = blurField(view, erosions, 0.2);
  forEachPixel(view, (x, y, index) => {
    if (confluence[index] < 0.0001) return;
    const patches = smoothstep(0.09, 0.36, confluence[index]) * (1 + 0.9 * random.sampleFractal(x * 9, y * 9, 2));
    fluoresceinStain[index] += 0.95 * erosions[index] ** 1.6 + 0.2 * patches;
  });
  const countNeighbors = (dot) => dots.filter((other) => getDistance(dot, other) < 0.8).length;
  return {
    erosion: findNearest(dots, {x: -2.5, y: 0.8}),
    centralErosion: findNearest(dots, {x: 0, y: 0}),
    densestCluster: maxBy(dots, countNeighbors),
    nasalCluster: maxBy(
      dots.filter(({x}) => x > 1.8),
      countNeighbors,
    ),
  };
}

/** Lissamine green uptake in the nasal and temporal interpalpebral conjunctiva, grade 0-5. */
export function addLissamineStaining({view, seed, lids, conjunctiva, skin}, {grade}) {
  const random = createRandom(`${seed}:lissamineStaining`);
  const count = requireEntry(DOT_COUNT_BY_GRADE, 'grade', grade);
  const nasalDots = scatterDots(random, {count, radius: 0.026, getDensity: getWedgeDensity});
  const temporalDots = scatterDots(random, {count, radius: 0.026, getDensity: (x, y) => getWedgeDensity(-x, y)});
  const stain = drawCellClusters(view, random, [...nasalDots, ...temporalDots], CONJUNCTIVAL_CLUSTER_SPREAD);
  const confluence = blurField(view, stain, 0.16);
  forEachPixel(view, (x, y, index) => {
    const lowerLidWeight = 1 - lids.upperWeight[index];
    const meniscus = lowerLidWeight * getFalloff(lids.aperture.distance[index] + 0.1, 0.15);
    const marxLine =
      lowerLidWeight *
      getFalloff(lids.margin.distance[index] - 0.2, 0.07) *
      (1 + 0.5 * random.sampleFractal(x * 0.4, y));
    const dye = 0.8 * stain[index] + 0.6 * confluence[index] + 0.2 * meniscus;
    absorbLight(conjunctiva.color, index, LISSAMINE_ABSORBANCE, dye);
    absorbLight(skin.color, index, LISSAMINE_ABSORBANCE, 0.33 * marxLine);
  });
  return {
    nasalStaining: findNearest(nasalDots, {x: CORNEA_RADIUS + 2, y: 1}),
    temporalStaining: findNearest(temporalDots, {x: -CORNEA_RADIUS - 2, y: 1.5}),
    marxLine: {x: 2, y: lids.margin.getLowerY(2) + 0.2},
  };
}

/** The exposed nasal wedge, with its base at the limbus. */
function getWedgeDensity(x, y) {
  const limbusDistance = getLimbusDistance(x, y);
  if (x < 0 || limbusDistance < 0.2 || limbusDistance > 5) return 0;
  return getFalloff(y - 1, 2.5 - 0.35 * limbusDistance) * smoothstep(5, 2, limbusDistance);
}

/** Each dot is drawn with a few faint neighboring cells, which roughens its outline. */
function drawCellClusters(view, random, dots, spread) {
  const neighbors = dots.flatMap(({x, y, radius}) =>
    times(NEIGHBOR_CELL_COUNT, () => ({
      x: x + random.sampleNormal(spread * radius),
      y: y + random.sampleNormal(spread * radius),
      radius: radius * random.sampleUniform(0.4, 0.8),
      opacity: random.sampleUniform(0.15, 0.5),
    })),
  );
  return drawDots(view, [...dots, ...neighbors], 0.014);
}

/** Rejection sampling from getDensity (0..1), clustered by noise. */
function scatterDots(random, {count, radius, getDensity, minSpacing = 0}) {
  const dots = [];
  while (dots.length < count) {
    const x = SAMPLING_BOUNDS.halfWidth * random.sampleUniform(-1, 1);
    const y = SAMPLING_BOUNDS.halfHeight * random.sampleUniform(-1, 1);
    const clustering = 0.12 + 0.88 * smoothstep(-0.2, 0.6, random.sampleFractal(x * 0.5, y * 0.7));
    if (random.sampleUniform() >= getDensity(x, y) * clustering) continue;
    if (minSpacing > 0 && dots.some((dot) => getDistance(dot, {x, y}) < minSpacing)) continue;
    dots.push({
      x,
      y,
      radius: radius * random.sampleSkewed(0.65, 1.3),
      opacity: random.sampleUniform(lerp(0.85, 0.35, smoothstep(0, 500, dots.length)), 1),
      aspect: random.sampleUniform(1, 1.4),
      rotation: random.sampleAngle(),
    });
  }
  return dots;
}
