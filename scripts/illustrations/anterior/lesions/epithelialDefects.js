// Lesions that show under cobalt-blue light.
import times from 'lodash/times.js';
import {clamp, findNearest, getFalloff, getLength, getPolarPoint, sampleCurve, smoothstep} from '../../common/math.js';
import {createRandom} from '../../common/random.js';
import {getLimbusDistance} from '../anatomy/dimensions.js';
import {blurField} from '../core/field.js';
import {drawStrokes} from '../core/mask.js';
import {createMeander} from '../core/shapes.js';
import {forEachPixel, translateView} from '../core/view.js';

const PLAQUE_BRANCH_COUNT = 2;

/** A sharply bordered epithelial defect, elongated along `heading`, with a rolled flap at its far end. */
export function addAbrasion({view, seed, fluoresceinStain}, {center, heading, halfLength, halfWidth}) {
  const random = createRandom(`${seed}:abrasion`);
  const axis = getPolarPoint(heading, 1);
  const getExtent = (x, y) => {
    const [along, across] = [(x * axis.x + y * axis.y) / halfLength, (y * axis.x - x * axis.y) / halfWidth];
    return getLength(along, across / (1 + 0.3 * clamp(along, -1, 1))) + 0.2 * random.sampleFractal(x * 0.4, y * 0.4, 4);
  };
  forEachPixel(translateView(view, center), (x, y, index) => {
    if (getLength(x, y) > 2 * halfLength) return;
    const extent = getExtent(x, y);
    const flapWeight = smoothstep(0.45, 0.8, (x * axis.x + y * axis.y) / halfLength);
    const bed =
      0.2 + 0.065 * random.sampleFractal(x * 0.5 + 9, y * 0.5, 6) + 0.025 * y + 0.11 * smoothstep(0.7, 1, extent);
    const flap = flapWeight * getFalloff(extent - 0.93, 0.04);
    const seepage = (0.02 + 0.1 * flapWeight) * smoothstep(1.15 + 0.15 * flapWeight, 0.95, extent);
    fluoresceinStain[index] += (bed * smoothstep(1.012, 0.988, extent) + seepage) * (1 - 0.85 * flap);
  });
  const findEdge = (angle) => {
    const offsets = sampleCurve(100, (fraction) => getPolarPoint(angle, 1.5 * halfLength * fraction));
    const offset = offsets.find(({x, y}) => getExtent(x, y) > 0.95);
    return {x: center.x + offset.x, y: center.y + offset.y};
  };
  return {defect: center, flap: findEdge(heading), defectEdge: findEdge(heading + Math.PI)};
}

/** Near-vertical scratches that a foreign body under the upper lid leaves around centerX with each blink. */
export function addForeignBodyTracks({view, seed, lids, fluoresceinStain}, {centerX, count}) {
  const random = createRandom(`${seed}:foreignBodyTracks`);
  const tracks = times(count, () => ({
    points: createMeander(random, {
      start: {x: centerX + random.sampleNormal(0.85), y: random.sampleSkewed(-5.4, -2.5)},
      heading: Math.PI / 2 + random.sampleNormal(0.15),
      length: random.sampleUniform(1.2, 5),
      width: random.sampleSkewed(0.02, 0.075),
      tortuosity: 0.12,
    }),
    opacity: random.sampleUniform(0.35, 1),
  }));
  const scratches = drawStrokes(view, tracks, 0.012);
  forEachPixel(view, (x, y, index) => {
    if (scratches[index] < 0.001) return;
    const continuity = smoothstep(-0.7, 0.4, random.sampleFractal(x * 6, y * 2.5));
    fluoresceinStain[index] += 0.75 * scratches[index] * continuity * smoothstep(0, -0.5, getLimbusDistance(x, y));
  });
  const widePoints = tracks.flatMap(({points}) => points).filter(({width}) => width > 0.05);
  return {
    tracks: findNearest(widePoints, {x: centerX, y: -2.2}),
    overlyingLid: {x: centerX, y: lids.margin.getUpperY(centerX) - 0.5},
  };
}

/** Raised plaques with tapered ends that take up little dye. A plaque is {start, heading, length}. */
export function addPseudodendrites({view, seed, fluoresceinStain, tearFilm}, {plaques}) {
  const random = createRandom(`${seed}:pseudodendrites`);
  const trunks = plaques.map((plaque) => createMeander(random, {...plaque, width: 0.27, tortuosity: 1.5}));
  const branches = trunks.flatMap((points, plaqueIndex) =>
    times(PLAQUE_BRANCH_COUNT, (index) =>
      createMeander(random, {
        start: points[Math.floor(points.length * random.sampleUniform(0.25, 0.7))],
        heading: plaques[plaqueIndex].heading + (-1) ** index * random.sampleUniform(0.8, 1.4),
        length: plaques[plaqueIndex].length * random.sampleUniform(0.18, 0.36),
        width: 0.18,
        tortuosity: 1.2,
      }),
    ),
  );
  const height = drawStrokes(
    view,
    [...trunks, ...branches].map((points) => ({points})),
    0.035,
  );
  const pooling = blurField(view, height, 0.16);
  forEachPixel(view, (x, y, index) => {
    if (pooling[index] < 0.0001) return;
    const swollenCells = smoothstep(-0.5, 0.6, random.sampleFractal(x * 4, y * 4, 3));
    fluoresceinStain[index] += height[index] ** 1.5 * (0.09 + 0.2 * swollenCells);
    // The tear film thins over a raised plaque and pools around its base.
    tearFilm[index] *= (1 + 5 * pooling[index]) * (1 - height[index]);
  });
  const [longest, second] = trunks;
  return {
    pseudodendrite: longest[Math.floor(0.25 * longest.length)],
    taperedEnd: longest.at(-3),
    secondPlaque: second[Math.floor(second.length / 2)],
  };
}
