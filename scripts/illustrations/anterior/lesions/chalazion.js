import {getFalloff, getLength, lerp, smoothstep} from '../../common/math.js';
import {createRandom} from '../../common/random.js';
import {BLOOD_ABSORBANCE, SHADOW_ABSORBANCE, parseColor} from '../core/color.js';
import {blurField} from '../core/field.js';
import {absorbLight, paintPixel} from '../core/layer.js';
import {forEachPixel} from '../core/view.js';

const LIPID_COLOR = parseColor('#dcae8c');

/** A smooth nodule in the tarsal plate that stretches the skin over it. */
export function addChalazion({view, seed, lids, skin}, {center, radius}) {
  const random = createRandom(`${seed}:chalazion`);
  const smoothHeight = blurField(view, skin.height, 1.6);
  forEachPixel(view, (x, y, index) => {
    const extent = getLength((x - center.x) / 1.15, y - center.y) / radius + 0.04 * random.sampleNoise(x / 3, y / 3);
    if (extent > 2.5) return;
    const marginFade = smoothstep(0.3, 1.8, lids.margin.distance[index]);
    const dome = smoothstep(1.75, -0.35, extent ** 1.8);
    const shadow =
      getFalloff(getLength((x - center.x - 0.7) / 1.15, y - center.y - 0.9) / radius, 0.95) *
      smoothstep(0.55, 1.05, extent);
    skin.contour[index] += 0.85 * radius * dome + 0.5 * getFalloff(extent, 1.3);
    skin.height[index] = lerp(
      skin.height[index],
      smoothHeight[index],
      0.8 * smoothstep(1.5, 0.95, extent) * marginFade,
    );
    absorbLight(
      skin.color,
      index,
      BLOOD_ABSORBANCE,
      0.24 * getFalloff(extent, 1.2) * (1 + 0.3 * random.sampleFractal(x, y, 4)),
    );
    absorbLight(
      skin.color,
      index,
      SHADOW_ABSORBANCE,
      0.6 * shadow + smoothstep(1.5, 0.7, extent) * (0.06 * (x - center.x + y - center.y) - 0.12),
    );
    skin.gloss[index] += 0.7 * dome;
    skin.height[index] += 0.008 * dome * random.sampleFractal(x * 2, y * 3);
    paintPixel(skin.color, index, LIPID_COLOR, 0.2 * getFalloff(extent, 0.45));
  });
  return {nodule: center};
}
