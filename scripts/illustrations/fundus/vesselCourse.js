// Bends a grown vessel tree: bifurcation angles, tortuosity and the descent into the optic cup.
import {getAngle, getDistance, lerp, lerpPoint, movePoint, smoothstep, TAU} from '../common/math.js';
import {DISC, FOVEA, getCupDistance, getDiscDistance} from './anatomy.js';
import {NODE_SPACING} from './vesselGrowth.js';

const RELAXATION_PASS_COUNT = 90;
/** Amplitude of the sideways wave at `tortuosity` 1, as a fraction of its wavelength. */
const WAVE_AMPLITUDE = 0.028;
const MAX_NASAL_SHIFT = 0.22;
const ZERO_OFFSET = {x: 0, y: 0};
const TANGENT_WINDOW_NODES = 12;

/** Pulls each node toward its neighbors in proportion to their cross-sections, which turns T-junctions into Ys. */
export function relaxBifurcations(nodes) {
  const movableNodes = nodes.filter((node) => node.children.length > 0 && getDiscDistance(node.x, node.y) > 0.7);
  for (let pass = 0; pass < RELAXATION_PASS_COUNT; pass++) {
    for (const node of movableNodes) {
      let totalWeight = node.diameter ** 2;
      let sumX = node.parent.x * totalWeight;
      let sumY = node.parent.y * totalWeight;
      for (const child of node.children) {
        const weight = child.diameter ** 2;
        sumX += child.x * weight;
        sumY += child.y * weight;
        totalWeight += weight;
      }
      node.x = sumX / totalWeight;
      node.y = sumY / totalWeight;
    }
  }
}

/** Displaces each branch in an irregular wave. Wider vessels have longer waves. */
export function addTortuosity(branches, random) {
  const offsets = new Map();
  for (const branch of branches) {
    const noise = random.createNoise(1, 2);
    let parentVesselNode = branch[0].parent;
    let phase = random.sampleUniform();
    let diameter = branch[0].diameter;
    branch.forEach((node, index) => {
      // A running average keeps the wave continuous where the diameter steps down at a branch.
      diameter = lerp(diameter, node.diameter, 0.05);
      const wavelength = 0.6 + (10 * diameter) / node.tortuosity ** 0.35;
      phase += (NODE_SPACING / wavelength) * Math.exp(0.6 * noise(0.35 * phase, 10));
      const ramp = smoothstep(0, 0.5 * wavelength * node.tortuosity ** 0.6, index * NODE_SPACING);
      const discDamping = smoothstep(0, 10 * diameter, getDistance(DISC, node));
      const scale = wavelength * ramp * discDamping * smoothstep(0, 1, getDistance(FOVEA, node));
      const {sideways, lengthwise} = getWaveOffset(noise, phase, diameter, node.tortuosity);
      const tangent = getTangent(branch, index);
      // A branch follows its parent vessel's wave until the two have diverged, so that they do not cross.
      parentVesselNode = parentVesselNode.children[0] ?? parentVesselNode;
      const offset = lerpPoint(offsets.get(parentVesselNode) ?? ZERO_OFFSET, ZERO_OFFSET, ramp);
      offsets.set(node, movePoint(movePoint(offset, tangent, scale * lengthwise), tangent + TAU / 4, scale * sideways));
    });
  }
  for (const [node, offset] of offsets) {
    node.x += offset.x;
    node.y += offset.y;
  }
}

/** Offsets in wavelengths. The lengthwise second harmonic rounds the zigzag of a tall sine wave into loops. */
function getWaveOffset(noise, phase, diameter, tortuosity) {
  const meander = lerp(0.1, 0.05, smoothstep(0.02, 0.1, diameter)) * noise(0.5 * phase, 20);
  const amplitude = WAVE_AMPLITUDE * tortuosity * (1 + 0.55 * noise(0.3 * phase, 30));
  return {
    sideways: meander + amplitude * Math.sin(TAU * phase),
    lengthwise: 0.06 * smoothstep(0, 0.25, amplitude) * Math.sin(-2 * TAU * phase),
  };
}

function getTangent(branch, index) {
  return getAngle(
    branch[index - TANGENT_WINDOW_NODES] ?? branch[0],
    branch[index + TANGENT_WINDOW_NODES] ?? branch.at(-1),
  );
}

/** Vessels taper into the nerve. In a deep cup they also shift nasally and kink at the margin (bayoneting). */
export function displaceIntoCup(node, cup) {
  const cupDistance = getCupDistance(cup, node.x, node.y);
  const depth = cup.depth ** 2 * smoothstep(1.02, 0.88, cupDistance);
  const nasalWallX = DISC.x + cup.offset.x + cup.horizontalRatio * DISC.radiusX;
  node.x += depth * Math.min(MAX_NASAL_SHIFT, 0.5 * (nasalWallX - node.x));
  node.diameter *= lerp(0.7, 1, smoothstep(0, 0.35, node.pathLength));
  node.opacity *= (1 - 0.22 * depth) * lerp(0.6, 1, smoothstep(-0.3, 1.3, node.pathLength));
}
