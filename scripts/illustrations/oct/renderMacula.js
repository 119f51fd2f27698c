import {resolveLabels} from '../common/labels.js';
import {createRandom} from '../common/random.js';
import {requireEntry} from '../common/validation.js';
import {createScan} from './createScan.js';
import {getLayerPoint, SCAN_DEPTH, SCAN_WIDTH} from './scan.js';
import {acquireImage} from './signal.js';

/** A horizontal scan through the fovea of a right eye. A plate's `base` overrides these keys. */
const DEFAULT_BASE = {bruchDepth: 0.72, curvature: 0.006, tilt: 0, choroidScale: 1};
const RETINAL_VESSELS = [
  {x: 2.6, diameter: 0.07},
  {x: 1.9, diameter: 0.04},
  {x: -2.65, diameter: 0.05},
];

export function defineMacularScan({id, base, lesions}) {
  const {bruchDepth, curvature, tilt, choroidScale} = {...DEFAULT_BASE, ...base};
  const random = createRandom(`${id}/vessels`);
  return {
    id,
    lesions,
    choroidScale,
    getBruchDepth: (x) => bruchDepth + tilt * x - curvature * x * x,
    vessels: RETINAL_VESSELS.map((vessel) => ({...vessel, x: vessel.x + random.sampleUniform(-0.25, 0.25)})),
  };
}

/** A lesion's `labels` name its landmarks. The plate's layerLabels are at `x` and `fraction` of the layer layerName. */
export function renderMacula(plate) {
  const scan = createScan(defineMacularScan(plate));
  const lesionLabels = plate.lesions.flatMap(({labels}, index) => resolveLabels(labels, scan.lesionLandmarks[index]));
  const layerLabels = (plate.layerLabels ?? []).map(({layerName, x, fraction, ...label}) => ({
    ...label,
    landmark: getLayerPoint(requireEntry(scan.layers, 'layerName', layerName), x, fraction),
  }));
  return {
    canvas: acquireImage(scan, createRandom(`${plate.id}/signal`)),
    labels: [...lesionLabels, ...layerLabels].map(({landmark, ...label}) => ({
      ...label,
      x: landmark.x / SCAN_WIDTH + 0.5,
      y: landmark.depth / SCAN_DEPTH,
    })),
  };
}
