import times from 'lodash/times.js';
import {getFalloff, getLength, getPolarPoint, lerp, sampleCurve, smoothstep, TAU} from '../../common/math.js';
import {createRandom} from '../../common/random.js';
import {parseColor} from '../core/color.js';
import {blurField} from '../core/field.js';
import {paintPixel, scaleLight} from '../core/layer.js';
import {drawDots, drawStrokes} from '../core/mask.js';
import {forEachPixel} from '../core/view.js';

const CORTEX_COLOR = parseColor('#cdd0cb');
const NUCLEUS_COLOR = parseColor('#42433a');
const LENS_RADIUS = 4.9;
const FIBERS_PER_SPOKE = 70;
const VACUOLE_COUNT = 260;
// Cortical opacity usually starts in the inferonasal quadrant.
const DENSEST_ANGLE = TAU / 7;

/** Cuneiform spokes that taper from the lens equator toward the visual axis. The base needs a dilated pupil. */
export function addCorticalCataract({view, seed, lens, pupil}, {spokeCount}) {
  const random = createRandom(`${seed}:cataract`);
  const anteriorSpokes = createSpokes(random, spokeCount);
  const anterior = drawSpokes(view, random, anteriorSpokes, 0.025);
  const posterior = drawSpokes(view, random, createSpokes(random, spokeCount), 0.11);
  const scatter = blurField(view, anterior, 0.3);
  const vacuoles = drawDots(view, createVacuoles(random), 0.02);
  forEachPixel(view, (x, y, index) => {
    const radius = getLength(x, y);
    if (radius > LENS_RADIUS) return;
    const flocculence = 1 + 0.75 * random.sampleFractal(x * 0.9, y * 0.9, 5) + 0.12 * random.sampleNoise(x * 9, y * 9);
    const opacity =
      0.42 * anterior[index] ** 2 + 0.08 * posterior[index] + 0.13 * scatter[index] + 0.1 * vacuoles[index];
    const irisShadow = smoothstep(-0.6, 0.2, getLength(x - 0.1, y - 0.2) - pupil.getRadius(Math.atan2(y, x)));
    paintPixel(lens, index, NUCLEUS_COLOR, 0.3 + 0.6 * getFalloff(getLength(x - 0.8, y - 0.8), 2.8));
    paintPixel(lens, index, CORTEX_COLOR, opacity * flocculence);
    scaleLight(lens, index, 1 - 0.55 * irisShadow);
  });
  const [longest] = anteriorSpokes.toSorted((first, second) => first.tipRadius - second.tipRadius);
  return {spoke: getPolarPoint(longest.angle, lerp(longest.tipRadius, LENS_RADIUS, 0.55)), visualAxis: {x: 0, y: 0}};
}

function createSpokes(random, count) {
  return times(count, (index) => {
    const angle = (TAU * (index + random.sampleUniform(-0.4, 1.4))) / count;
    const size = (0.78 + 0.22 * Math.cos(angle - DENSEST_ANGLE)) * random.sampleUniform(0.3, 1);
    return {angle, size, tipRadius: lerp(3.2, 0.4, size), halfAngle: 0.25 * size * random.sampleUniform(0.5, 1.2)};
  });
}

function drawSpokes(view, random, spokes, blurSigma) {
  const fibers = spokes.flatMap((spoke) => times(FIBERS_PER_SPOKE, () => createFiber(random, spoke)));
  return drawStrokes(view, fibers, blurSigma);
}

/** A spoke is a bundle of opaque lens fibers, longest along its axis. */
function createFiber(random, {angle, size, tipRadius, halfAngle}) {
  const offset = random.sampleNormal(0.6);
  const endRadius = lerp(tipRadius, LENS_RADIUS, 0.3 * Math.abs(offset) + random.sampleUniform(0, 0.35));
  const width = halfAngle * random.sampleUniform(0.2, 1.5);
  const points = sampleCurve(24, (fraction) => ({
    ...getPolarPoint(
      angle +
        offset * halfAngle +
        0.035 * random.sampleFractal(lerp(endRadius, LENS_RADIUS, fraction) * 0.8, 3 * angle + offset),
      lerp(endRadius, LENS_RADIUS, fraction),
    ),
    width: width * fraction ** 0.2 * random.sampleUniform(0.6, 1.3),
  }));
  return {points, opacity: size * random.sampleUniform(0.06, 0.34)};
}

function createVacuoles(random) {
  return times(VACUOLE_COUNT, () => ({
    ...getPolarPoint(DENSEST_ANGLE + random.sampleNormal(1.6), random.sampleUniform(1.8, LENS_RADIUS)),
    radius: 0.015 + 0.05 * random.sampleUniform() ** 3,
    opacity: random.sampleUniform(0.2, 1),
  }));
}
