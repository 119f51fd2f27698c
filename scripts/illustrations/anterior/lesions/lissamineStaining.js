import {findNearest, getFalloff, smoothstep} from '../../common/math.js';
import {createRandom} from '../../common/random.js';
import {requireEntry} from '../../common/validation.js';
import {CORNEA_RADIUS, getLimbusDistance} from '../anatomy/dimensions.js';
import {blurField} from '../core/field.js';
import {absorbLight} from '../core/layer.js';
import {forEachPixel} from '../core/view.js';
import {DOT_COUNT_BY_GRADE, drawCellClusters, scatterDots} from './stainedCells.js';

/** In dot radii. */
const CONJUNCTIVAL_CLUSTER_SPREAD = 4.5;
const LISSAMINE_ABSORBANCE = [2.9, 1, 1.25];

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
