import maxBy from 'lodash/maxBy.js';
import {findNearest, getDistance, getFalloff, smoothstep} from '../../common/math.js';
import {createRandom} from '../../common/random.js';
import {requireEntry} from '../../common/validation.js';
import {getLimbusDistance} from '../anatomy/dimensions.js';
import {blurField} from '../core/field.js';
import {forEachPixel} from '../core/view.js';
import {DOT_COUNT_BY_GRADE, drawCellClusters, scatterDots} from './stainedCells.js';

// Larger than life, so that the grades differ in a thumbnail.
const DOT_RADIUS_BY_GRADE = [0, 0.088, 0.082, 0.07, 0.056, 0.046];
// In dot radii. Corneal clusters are tight, so that each still counts as one dot.
const CORNEAL_CLUSTER_SPREAD = 0.65;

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
