// A vertical sheet of light from the temporal side. Depth is in mm behind the corneal apex; the deeper a structure
// lies, the farther nasally the beam crosses it.
import times from 'lodash/times.js';
import {clamp, getFalloff, getLength, lerp, smoothstep} from '../../common/math.js';
import {createRandom} from '../../common/random.js';
import {getPupilDistance} from '../anatomy/dimensions.js';
import {mixColors, parseColor} from '../core/color.js';
import {addLight, COLOR_CHANNELS, scaleLight} from '../core/layer.js';
import {drawDots} from '../core/mask.js';
import {forEachPixel} from '../core/view.js';

const CORNEAL_CURVATURE_RADIUS = 7.8;
const CORNEAL_THICKNESS = 0.55;
const LIMBUS_RADIUS = 5.6;
const LID_THICKNESS = 1.5;
const LENS_THICKNESS = 4.5;
// closureRadius is where the chamber depth extrapolates to 0.
const NORMAL_CHAMBER = {depth: 2.9, closureRadius: 6.2};
const STROMA_SAMPLE_COUNT = 12;
const SCATTER_COLOR = parseColor('#bfd6ee');
const CORTEX_COLOR = parseColor('#93a39c');
const OUTER_NUCLEUS_COLOR = parseColor('#b0ab66');
const INNER_NUCLEUS_COLOR = parseColor('#bd8530');

/**
 * Lights the eye with a beam of `width` that crosses depth 0 at entryX and moves 1 mm nasally per mm of depth.
 * `ambient` is the background illuminance. Apply it after the lesions, because it lights their corneal deposits.
 */
export function addSlitBeam(eye, parameters) {
  const {entryX, width, ambient, chamber = NORMAL_CHAMBER, stromalScatter = 0.3} = parameters;
  const {view, seed, pupil, illuminance, backscatter} = eye;
  const random = createRandom(`${seed}:slitBeam`);
  const getBeam = (x, depth, softness = 0.06 + 0.05 * width) =>
    smoothstep(softness, -softness, Math.abs(x - entryX - depth) - width / 2);
  // Opaque tissue spreads the beam into a glow.
  const getDiffusedBeam = (x, depth) =>
    getBeam(x, depth, 0.14 + 0.2 * eye.cornealEdema) + 0.1 * getFalloff(x - entryX - depth, 0.8 + width / 2);
  const beam = {...parameters, chamber, stromalScatter, getBeam};
  const cells = drawDots(view, createCells(random, parameters.cellCount ?? 0), 0.008);
  forEachPixel(view, (x, y, index) => {
    const pupilWeight = smoothstep(0.02, -0.04, getPupilDistance(pupil, x, y));
    const clarity = (1 - eye.conjunctiva.coverage[index]) * (1 - eye.lids.coverage[index]);
    const irisDepth = getIrisDepth(chamber, x, y) + 0.05 * random.sampleFractal(x, y * 1.5, 2);
    const outerDepth = getSurfaceDepth(x, y) - LID_THICKNESS * smoothstep(0, 1.6, eye.lids.aperture.distance[index]);
    const irisLight = 2.4 * (1 - 0.8 * pupilWeight) * getDiffusedBeam(x, irisDepth);
    const background = ambient * lerp(0.45, 1, getFalloff(getLength(x, y), 8));
    illuminance[index] = background + lerp(1.3 * getDiffusedBeam(x, outerDepth), irisLight, clarity);

    if (clarity === 0) return;
    addChamberScatter(eye, beam, cells, x, y, index);
    if (parameters.hasNuclearSclerosis) addLensSection(eye, beam, random, x, y, index);
    scaleLight(backscatter, index, pupilWeight);
    addCornealSection(eye, beam, random, x, y, index);
    scaleLight(backscatter, index, clarity);
  });
  return getBeamLandmarks(beam);
}

function getSurfaceDepth(x, y) {
  const radius = getLength(x, y);
  const cornealRadius = Math.min(radius, LIMBUS_RADIUS);
  const sagitta = CORNEAL_CURVATURE_RADIUS - Math.sqrt(CORNEAL_CURVATURE_RADIUS ** 2 - cornealRadius ** 2);
  return sagitta + 0.55 * Math.min(radius - cornealRadius, 2);
}

function getIrisDepth({depth, closureRadius}, x, y) {
  return getSurfaceDepth(x, y) + CORNEAL_THICKNESS + depth * Math.max(0, 1 - (getLength(x, y) / closureRadius) ** 2);
}

function addCornealSection({cornea, backscatter}, {getBeam, stromalScatter}, random, x, y, index) {
  const surfaceDepth = getSurfaceDepth(x, y);
  let stroma = 0;
  for (let sampleIndex = 0; sampleIndex < STROMA_SAMPLE_COUNT; sampleIndex++) {
    stroma += getBeam(x, surfaceDepth + (CORNEAL_THICKNESS * sampleIndex) / STROMA_SAMPLE_COUNT) / STROMA_SAMPLE_COUNT;
  }
  if (stroma === 0) return;
  const keratocytes = 1 + 0.35 * random.sampleFractal(x * 11, y * 6, 2) + 0.1 * random.sampleNoise(x, y * 0.5);
  const scatter = (stroma * keratocytes + 0.3 * getBeam(x, surfaceDepth)) * lerp(0.45, 1, getFalloff(y, 4.5));
  addLight(backscatter, index, SCATTER_COLOR, stromalScatter * scatter);
  const depositColor = COLOR_CHANNELS.map((channel) => cornea[channel][index]);
  addLight(backscatter, index, depositColor, getBeam(x, surfaceDepth + CORNEAL_THICKNESS));
}

function addChamberScatter({backscatter}, {entryX, width, chamber, flare = 0}, cells, x, y, index) {
  const depth = x - entryX;
  const pathLength =
    Math.min(depth + width / 2, getIrisDepth(chamber, x, y)) -
    Math.max(depth - width / 2, getSurfaceDepth(x, y) + CORNEAL_THICKNESS);
  addLight(backscatter, index, SCATTER_COLOR, clamp(pathLength / width) * (flare + 0.8 * cells[index]));
}

/** The biconvex optical section of a lens with a yellow-brown nucleus. */
function addLensSection({pupil, backscatter}, {entryX, chamber}, random, x, y, index) {
  const depth = x - entryX - getIrisDepth(chamber, 0, 0);
  const [anteriorDistance, posteriorDistance] = [depth - y ** 2 / 17, LENS_THICKNESS - y ** 2 / 10 - depth];
  const capsuleDistance = Math.min(anteriorDistance, posteriorDistance);
  const axialOffset = depth - 0.49 * LENS_THICKNESS + 0.02 * y ** 2;
  const nuclearRadius = getLength(axialOffset / 1.62, y / 3.2);
  const texture =
    1 + 0.14 * random.sampleFractal(x * 1.6, y * 0.8, 6) + 0.07 * random.sampleFractal(nuclearRadius * 5, 0.2 * y);
  // The pupil limits the height of the beam, and the lens absorbs it along its path.
  const light = smoothstep(0.93, 0.55, Math.abs(y) / pupil.getRadius(Math.PI / 2)) * Math.exp(-0.2 * depth) * texture;
  const capsule = getFalloff(capsuleDistance, 0.07) + 0.25 * getFalloff(capsuleDistance - 0.36, 0.14);
  const cortex =
    0.02 * smoothstep(-1.2, 0, capsuleDistance) +
    0.2 * smoothstep(-0.1, 0.1, capsuleDistance) +
    0.5 * capsule * Math.exp(-0.25 * depth);
  const nucleus = smoothstep(1.25, 0.55, nuclearRadius) * (1 - 0.22 * getFalloff(axialOffset, 0.2) * getFalloff(y, 2));
  const browning = clamp(0.75 * smoothstep(1, 0.2, nuclearRadius) + 0.3 * axialOffset);
  addLight(
    backscatter,
    index,
    mixColors(CORTEX_COLOR, OUTER_NUCLEUS_COLOR, 0.7 * smoothstep(1, 4, depth)),
    cortex * light * (1 - 0.7 * nucleus),
  );
  addLight(
    backscatter,
    index,
    mixColors(OUTER_NUCLEUS_COLOR, INNER_NUCLEUS_COLOR, browning),
    1.05 * nucleus * light + 0.05 * getFalloff(nuclearRadius, 1.6),
  );
}

function createCells(random, count) {
  return times(count, () => ({
    x: random.sampleUniform(-3, 3),
    y: random.sampleUniform(-3, 3),
    radius: random.sampleSkewed(0.011, 0.024),
    opacity: random.sampleUniform(0.2, 1),
  }));
}

function getBeamLandmarks({entryX, chamber}) {
  // Fixed-point iteration, because the depth at which the beam meets a surface depends on x.
  const findCrossing = (getDepth, y) => {
    let x = entryX;
    for (let iteration = 0; iteration < 12; iteration++) x = lerp(x, entryX + getDepth(x, y), 0.5);
    return {x, y};
  };
  const lensX = entryX + getIrisDepth(chamber, 0, 0);
  return {
    cornealSection: findCrossing((x, y) => getSurfaceDepth(x, y) + CORNEAL_THICKNESS / 2, -2.8),
    peripheralChamber: findCrossing((x, y) => getSurfaceDepth(x, y) + CORNEAL_THICKNESS, 4),
    chamberBeam: {x: lensX - chamber.depth / 2, y: -0.3},
    anteriorCortex: {x: lensX + 0.4, y: 1.8},
    nucleus: {x: lensX + 0.58 * LENS_THICKNESS, y: -0.3},
  };
}
