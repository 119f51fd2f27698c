import {getGaussian, movePoint, smoothstep} from '../../common/math.js';
import {CAST_SHADOW_ABSORBANCE} from '../absorbance.js';
import {addDefocus, createDomeProfile, shadeRelief} from '../elevation.js';
import {findMaskPeak} from '../labelPoints.js';
import {createPatch} from '../patch.js';
import {absorbLight, blendColor} from '../raster.js';
import {listNodes} from '../vesselTree.js';

const NEVUS_COLOR = [112, 80, 60];
const MELANOMA_COLOR = [112, 72, 50];
const PALE_MELANOMA_COLOR = [158, 126, 92];
const LIPOFUSCIN_COLOR = [240, 130, 52];
const SUBRETINAL_FLUID_COLOR = [214, 176, 138];

/** Flat, slate-gray choroidal pigment with a feathered margin. */
export function drawChoroidalNevus({view, image}, random, {lobes}) {
  const patch = createPatch(view, random, {lobes, roughness: 0.13, fillet: 0.2});
  const textureNoise = random.createNoise(0.6, 4);
  blendColor(
    image,
    patch.computeMask((offset, x, y) => smoothstep(0.4, -0.65, offset) * (0.76 + 0.05 * textureNoise(x, y))),
    NEVUS_COLOR,
  );
  const [lobe] = lobes;
  return {
    nevus: movePoint(lobe, -2.55, 0.6 * lobe.radius),
    margin: movePoint(lobes.at(-1), 1.15, lobes.at(-1).radius),
  };
}

/** A mottled brown dome with orange pigment on its surface and subretinal fluid (`fluidLobes`) below it. */
export function drawChoroidalMelanoma(scene, random, {lobes, fluidLobes}) {
  const {view, image, vessels} = scene;
  const [dome] = lobes;
  const fluid = createPatch(view, random, {lobes: fluidLobes, roughness: 0.2, wavelength: 4, fillet: 0.5});
  const patch = createPatch(view, random, {lobes, roughness: 0.22, wavelength: 2.8, fillet: 0.3});
  const mottleNoise = random.createNoise(2, 5);
  const lipofuscinNoise = random.createNoise(0.45, 3);
  const getHeight = createDomeProfile(lobes);

  blendColor(
    image,
    fluid.computeMask((offset) => 0.26 * smoothstep(0.15, -0.5, offset) + 0.09 * getGaussian(offset + 0.05, 0.08)),
    SUBRETINAL_FLUID_COLOR,
  );
  absorbLight(
    image,
    fluid.computeMask((offset) => getGaussian(offset - 0.15, 0.16)),
    CAST_SHADOW_ABSORBANCE,
    0.2,
  );
  blendColor(
    image,
    patch.computeMask((offset) => smoothstep(0.55, -0.7, offset)),
    MELANOMA_COLOR,
    0.94,
  );
  const paleMask = patch.computeMask((offset, x, y) => smoothstep(0, -2.6, offset) * (0.55 + 0.24 * mottleNoise(x, y)));
  blendColor(image, paleMask, PALE_MELANOMA_COLOR);
  const melaninMask = patch.computeMask(
    (offset, x, y) => smoothstep(0, -1, offset) * smoothstep(0.5, -1.3, mottleNoise(0.7 * x, 0.7 * y)),
  );
  absorbLight(image, melaninMask, CAST_SHADOW_ABSORBANCE, 0.85);
  const lipofuscinMask = patch.computeMask(
    (offset, x, y) =>
      smoothstep(-0.3, -0.9, offset) *
      smoothstep(0.45, 1.25, 0.7 * lipofuscinNoise(x, y) + 0.7 * mottleNoise(0.7 * y, 0.7 * x)),
  );
  blendColor(image, lipofuscinMask, LIPOFUSCIN_COLOR, 0.78);
  const heights = patch.computeMask((offset, x, y) => getHeight(x, y) * smoothstep(0.5, -1.1, offset));
  shadeRelief(scene, heights, 0.5);
  addDefocus(scene, heights, 0.3);

  // Parallax shifts the vessels where they climb the dome.
  for (const node of listNodes(vessels)) {
    node.y -= 0.32 * getHeight(node.x, node.y);
  }
  return {
    mass: movePoint(dome, 0.8, 0.3 * dome.radius),
    orangePigment: findMaskPeak(view, lipofuscinMask, movePoint(dome, -2.56, 1.06 * dome.radius)),
    fluid: movePoint(fluidLobes.at(-1), Math.PI / 2, 0.42 * fluidLobes.at(-1).radius),
  };
}
