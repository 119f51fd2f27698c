import {smoothstep, toRadians} from '../../common/math.js';
import {strokePolyline} from '../../common/polyline.js';
import {MELANIN_ABSORBANCE} from '../absorbance.js';
import {drawChoroidalVesselMask} from '../background.js';
import {findMaskPeak} from '../labelPoints.js';
import {createPatch} from '../patch.js';
import {absorbLight, blendColor, drawMask, modulateMask, multiplyMasks} from '../raster.js';
import {sampleWalk} from '../shapes.js';

const BARE_CHOROID_COLOR = [246, 180, 104];
const CHOROIDAL_VESSEL_COLOR = [208, 92, 48];
const EXPOSED_VESSEL_WIDTH = 0.115;
const MIN_EXPOSED_VESSEL_WIDTH = 0.055;
const EXPOSED_VESSEL_ORIGINS = [
  {x: 1.9, y: -0.7, degrees: 195},
  {x: 2, y: 0, degrees: 178},
  {x: 1.4, y: 0.7, degrees: 160},
  {x: -0.1, y: -0.4, degrees: 205},
  {x: -0.4, y: 0.3, degrees: 155},
];

/** Sharply bordered RPE loss that exposes the choroid. The patch is the union of `lobes` (`{x, y, radius}`). */
export function drawGeographicAtrophy({view, image}, random, {lobes}) {
  const patch = createPatch(view, random, {lobes, fillet: 0.04});
  const textureNoise = random.createNoise(0.7, 4);
  const pigmentNoise = random.createNoise(0.9, 5);
  const patchMask = patch.computeMask((offset) => smoothstep(0.035, -0.035, offset));

  const floorMask = modulateMask(view, patchMask, (x, y) => 0.68 + 0.13 * textureNoise(x, y));
  blendColor(image, floorMask, BARE_CHOROID_COLOR);
  const deepVesselMask = multiplyMasks(drawChoroidalVesselMask(view, random, 0.028), patchMask);
  blendColor(image, deepVesselMask, CHOROIDAL_VESSEL_COLOR, 0.32);
  const vesselMask = multiplyMasks(drawExposedVesselMask(view, random), patchMask);
  blendColor(image, vesselMask, CHOROIDAL_VESSEL_COLOR, 0.64);
  const borderMask = patch.computeMask((offset) => smoothstep(0.18, 0, Math.abs(offset - 0.04)));
  const pigmentMask = modulateMask(view, borderMask, (x, y) => smoothstep(-0.3, 1.4, pigmentNoise(x, y)));
  absorbLight(image, pigmentMask, MELANIN_ABSORBANCE, 0.55);

  return {
    atrophy: lobes[0],
    choroidalVessel: findMaskPeak(view, vesselMask, lobes.at(-1)),
    pigmentedBorder: findMaskPeak(view, pigmentMask, view.center),
  };
}

/** A few sinuous, forking choroidal arteries that run temporally beneath the macula. */
function drawExposedVesselMask(view, random) {
  return drawMask(view, 0.022, (context) => {
    const drawVessel = (start, direction, width) => {
      if (width < MIN_EXPOSED_VESSEL_WIDTH) return;
      const length = random.sampleUniform(0.7, 1.7);
      const points = sampleWalk(random, {start, direction, length, stepCount: 18, turnSigma: 0.11});
      strokePolyline(context, points, width);
      for (const side of [-1, 1]) {
        const branchDirection = direction + side * random.sampleUniform(0.15, 0.5);
        drawVessel(points.at(-1), branchDirection, width * random.sampleUniform(0.55, 0.9));
      }
    };
    EXPOSED_VESSEL_ORIGINS.forEach((origin) => drawVessel(origin, toRadians(origin.degrees), EXPOSED_VESSEL_WIDTH));
  });
}
