import maxBy from 'lodash/maxBy.js';
import {clamp, findNearest, getDistance, getFalloff, lerp, sampleCurve, smoothstep} from '../../common/math.js';
import {createRandom} from '../../common/random.js';
import {requireEntry} from '../../common/validation.js';
import {computeTarsusMask} from '../anatomy/tarsus.js';
import {parseColor} from '../core/color.js';
import {blurField} from '../core/field.js';
import {paintPixel, scaleLight} from '../core/layer.js';
import {drawDots} from '../core/mask.js';
import {forEachPixel} from '../core/view.js';

// Mean share of gland length lost for meiboscore 0-3: none, under 1/3, 1/3 to 2/3, over 2/3.
const LOSS_BY_GRADE = [0, 0.26, 0.48, 0.79];
const GLAND_COUNT = 27;
const TORTUOUS_GLAND_COUNT = 22;
const GLAND_COLOR = parseColor('#f4ecdc');
const ACINUS_SPACING = 0.03;

/**
 * Meibomian glands of the upper tarsus with dropout of grade 0-3. tortuosity is the largest sideways excursion of a
 * distorted gland, in mm. Needs lids.upperEversion and infrared light.
 */
export function addMeibomianGlands(eye, parameters) {
  const {view, seed, lids, skin} = eye;
  const random = createRandom(`${seed}:tarsalMottling`);
  const acini = createAcini(eye, parameters);
  const survivingAcini = acini.filter(({opacity}) => opacity > 0);
  const glands = drawDots(view, survivingAcini, 0.045);
  const scatter = blurField(view, glands, 0.4);
  const tarsus = computeTarsusMask(eye);
  forEachPixel(view, (x, y, index) => {
    if (tarsus[index] === 0) return;
    // Glints would hide the glands that the grade is read from.
    skin.gloss[index] = 1 - 0.95 * tarsus[index];
    const mottling = random.sampleFractal(x / 2.5, y / 2.5, 5);
    const visibility = tarsus[index] * smoothstep(0.1, 1.2, lids.aperture.distance[index]) * (1 + 0.55 * mottling);
    scaleLight(skin.color, index, 1 - tarsus[index] * (0.72 - 0.07 * mottling));
    paintPixel(skin.color, index, GLAND_COLOR, visibility * (0.46 * glands[index] + 0.1 * scatter[index]));
  });
  return findGlandLandmarks(lids, acini);
}

/** Returns the acini of every gland. remainingLength is negative in an acinus that has atrophied. */
export function createAcini({seed, lids}, {grade, tortuosity = 0}) {
  const meanLoss = requireEntry(LOSS_BY_GRADE, 'grade', grade);
  const random = createRandom(`${seed}:meibomianGlands`);
  return sampleCurve(tortuosity > 0 ? TORTUOUS_GLAND_COUNT : GLAND_COUNT, (fraction) => {
    const orificeX = lerp(-11.4, 10.2, fraction) + random.sampleNormal(0.06);
    return createGland(random, lids, {orificeX, meanLoss, tortuosity});
  }).flat();
}

function findGlandLandmarks(lids, acini) {
  const intactAcini = acini.filter(({remainingLength}) => remainingLength > 0);
  const centralAcini = acini.filter(({x, y}) => Math.abs(x) < 7 && y < lids.aperture.getUpperY(x) - 2);
  const getGlandDistance = (acinus) => getDistance(acinus, findNearest(intactAcini, acinus));
  const glandTips = intactAcini.filter(({remainingLength}) => remainingLength > 0.3 && remainingLength < 0.6);
  return {
    gland: findNearest(intactAcini, {x: -0.9, y: lids.margin.getUpperY(0) + 3.5}),
    glandTip: findNearest(glandTips, {x: -4, y: lids.aperture.getUpperY(-4) - 3}),
    dropout: maxBy(
      centralAcini.filter(({x, remainingLength}) => x > 0 && remainingLength < 0),
      getGlandDistance,
    ),
    glandBend: maxBy(centralAcini, ({distortion}) => Math.abs(distortion)),
  };
}

/** Acini along a duct that runs from the lid margin to the fold. Atrophy shortens the gland from the fold. */
function createGland(random, lids, {orificeX, meanLoss, tortuosity}) {
  const noiseRow = random.sampleUniform(0, 1000);
  const [marginY, foldY] = [lids.margin.getUpperY(orificeX) + 0.2, lids.aperture.getUpperY(orificeX) - 0.3];
  const fullLength = Math.max(foldY - marginY, 0.2);
  const lossVariation = 0.8 * Math.sin(orificeX * 0.55 - 1.5) + random.sampleNormal(0.55);
  const length = fullLength * (1 - clamp(meanLoss + lossVariation * meanLoss * (1 - meanLoss)));
  const halfWidth = random.sampleUniform(0.14, 0.25);
  const brightness = random.sampleUniform(0.65, 1.1);
  // Distortion affects two groups of neighboring glands and spares the central ones.
  const excursion = tortuosity * (getFalloff(orificeX - 4.2, 2.8) + 0.85 * getFalloff(orificeX + 5.4, 2.6));
  return sampleCurve(Math.ceil(fullLength / ACINUS_SPACING), (fraction) => {
    const distance = fraction * fullLength;
    const sharedBend = 0.55 * Math.sqrt(fraction) * random.sampleFractal(orificeX * 0.12, distance * 0.12, 2);
    const ownBend = (0.11 + 0.08 * meanLoss) * random.sampleNoise(distance * 0.38, noiseRow);
    const phase =
      2.1 * distance + Math.sign(orificeX + 0.7) + 1.3 * random.sampleNoise(orificeX * 0.04, distance * 0.13 + 40);
    const distortion =
      excursion *
      smoothstep(0.08, 0.4, fraction) *
      (0.8 * Math.sin(phase) + 0.08 * random.sampleNoise(distance * 0.7, noiseRow + 3));
    const caliber = halfWidth * (1 + 0.35 * random.sampleNoise(distance * 0.7, noiseRow + 7));
    const remainingLength = length - distance;
    const taper = lerp(0.45, 1, smoothstep(0, 1.2, Math.min(remainingLength + 0.5, 2 * distance)));
    return {
      x:
        orificeX * (1 - 0.02 * fraction) +
        sharedBend +
        ownBend +
        distortion +
        caliber * taper * random.sampleUniform(-1, 1),
      y: marginY + distance,
      radius: random.sampleUniform(0.06, 0.115),
      aspect: 1.4,
      opacity: brightness * random.sampleUniform(0.25, 0.7) * smoothstep(-0.5, 0.4, remainingLength),
      remainingLength,
      distortion,
    };
  });
}
