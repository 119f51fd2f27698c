import {absorbLight, blendColor} from '../raster.js';

/** Blends toward the gray level `brightness`. Values above 255 saturate the sensor. */
export function blendFluorescence(image, mask, brightness, opacity = 1) {
  blendColor(image, mask, [brightness, brightness, brightness], opacity);
}

/** Pigment and blood absorb the light of the dye beneath them. */
export function blockFluorescence(image, mask, density) {
  absorbLight(image, mask, [1, 1, 1], density);
}
