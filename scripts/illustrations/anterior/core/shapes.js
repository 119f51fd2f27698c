import {getDistance, movePoint, sampleCurve} from '../../common/math.js';
import {packShapes} from '../../common/packing.js';

const MEANDER_STEP = 0.04;

/** Returns the points of a stroke that wanders from `start` along `heading` and tapers at both ends. */
export function createMeander(random, {start, heading, length, width, tortuosity}) {
  const noiseRow = random.sampleUniform(0, 1000);
  const pointCount = Math.ceil(length / MEANDER_STEP) + 2;
  let point = start;
  return sampleCurve(pointCount, (fraction) => {
    const distance = fraction * length;
    point = movePoint(point, heading + tortuosity * random.sampleFractal(distance * 0.6, noiseRow), MEANDER_STEP);
    const caliber = 1 + 0.35 * random.sampleNoise(distance * 2, noiseRow + 9);
    return {...point, width: width * caliber * Math.sqrt(Math.sin(Math.PI * fraction))};
  });
}

/** Keeps each dot that is clear of the dots kept before it. */
export function removeOverlaps(dots) {
  return packShapes(dots, (dot, other) => getDistance(dot, other) > 1.25 * (dot.radius + other.radius));
}
