import {clamp, getFalloff, getLength, lerp, smoothstep} from '../../common/math.js';
import {createRandom} from '../../common/random.js';
import {forEachPixel, translateView} from '../core/view.js';

const DYE_PATCH = {radiusX: 2.9, radiusY: 1.8};
const WOUND_HALF_LENGTH = 0.75;

/** A positive Seidel test: aqueous from a corneal wound dilutes concentrated dye. Needs cobalt-blue light. */
export function addAqueousLeak(eye, {wound}) {
  const {view, seed, fluoresceinStain, concentratedDye} = eye;
  const random = createRandom(`${seed}:aqueousLeak`);
  const getAxisX = (descent) => 0.42 * smoothstep(0, 2, descent) * random.sampleNoise(descent * 0.2, 8);
  eye.meniscusHeight *= 2;
  forEachPixel(translateView(view, wound), (x, y, index) => {
    if (Math.abs(x) > 2 * DYE_PATCH.radiusX) return;
    const descent = Math.max(0, y);
    const halfWidth =
      (0.26 + 0.3 * Math.sqrt(descent)) * (1 + 0.2 * random.sampleNoise(descent * 0.35, 2)) +
      0.9 * smoothstep(5.5, 9, descent);
    const across = (x - getAxisX(descent)) / halfWidth;
    const streamExtent = getLength(across, Math.min(0, y) / 0.22) + 0.12 * random.sampleFractal(x * 0.9, y * 0.45);
    const streamlines = random.sampleFractal(across * 2, y * 0.16);
    // Pure aqueous in the core has no dye, so fluorescence peaks where the two mix.
    const mixing =
      getFalloff(streamExtent - 0.8, 0.32) + smoothstep(1, 0.5, streamExtent) * 0.55 * smoothstep(0.5, 5, y);
    fluoresceinStain[index] +=
      0.36 *
      mixing *
      (1 + 0.35 * streamlines + 0.25 * random.sampleNoise(x * 0.6, y * 0.5)) *
      lerp(1, 0.4, smoothstep(2, 7, y));

    const patchExtent =
      getLength(x / DYE_PATCH.radiusX, (y - 0.5) / DYE_PATCH.radiusY) +
      0.16 * random.sampleFractal(x * 0.35 + 20, y * 0.5);
    const brushMarks = 1 + 0.2 * random.sampleFractal(x * 0.3, y * 1.6 + 0.5 * x);
    concentratedDye[index] =
      clamp(0.85 * smoothstep(1.1, 0.7, patchExtent) * brushMarks) * smoothstep(0.7, 1.4, streamExtent);
    const laceration =
      getFalloff(y + 0.1 + 0.3 * x + 0.04 * random.sampleNoise(x * 2, 9), 0.045) *
      smoothstep(WOUND_HALF_LENGTH, 0.3, Math.abs(x));
    fluoresceinStain[index] += 0.03 * getFalloff(patchExtent - 1.08, 0.22) * brushMarks + 0.5 * laceration;
  });
  return {wound, stream: {x: wound.x + getAxisX(4), y: wound.y + 4}, dyePatch: {x: wound.x + 1.7, y: wound.y + 0.7}};
}
