import {createRandom} from '../common/random.js';
import {paintChoroid} from './choroid.js';
import {COLUMN_COUNT, createLayers, ROW_COUNT, stackLayers, updateColumns} from './scan.js';
import {paintCapillaries, paintLayers, paintRetinalVessel} from './tissue.js';

/**
 * Returns the stacked layers of a scan, with the `paint` function of each lesion.
 *
 * A lesion is `{apply, ...parameters}`. `apply(layers, random, lesion)` edits the layers before they are stacked and
 * returns `paint(pixels)`, which adds any detail and returns landmarks as `{name: {x, depth}}`.
 */
export function createAnatomy({id, lesions, choroidScale, getBruchDepth, getMacularX}) {
  const layers = createLayers(createRandom(`${id}/layers`), getMacularX);
  updateColumns(layers.choroid.thickness, (value) => value * choroidScale);
  const paintFunctions = lesions.map((lesion, index) =>
    lesion.apply(layers, createRandom(`${id}/lesion/${index}`), lesion),
  );
  stackLayers(layers, getBruchDepth);
  return {layers, paintFunctions};
}

/** Returns `{layers, pixels, lesionLandmarks}`. `pixels` is tissue brightness before acquisition. */
export function createScan({vessels, ...definition}) {
  const {layers, paintFunctions} = createAnatomy(definition);
  const scan = {layers, pixels: new Float32Array(COLUMN_COUNT * ROW_COUNT)};
  const random = createRandom(`${definition.id}/anatomy`);
  paintLayers(scan, random);
  paintChoroid(scan, random);
  paintCapillaries(scan, random);
  vessels.forEach((vessel) => paintRetinalVessel(scan, random, vessel));
  return {...scan, lesionLandmarks: paintFunctions.map((paint) => paint(scan.pixels))};
}
