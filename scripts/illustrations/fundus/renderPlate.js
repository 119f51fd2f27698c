import {resolveLabels} from '../common/labels.js';
import {createRandom} from '../common/random.js';
import {requireEntry} from '../common/validation.js';
import {ANGIOGRAPHY} from './angiography/modality.js';
import {applyCamera} from './camera.js';
import {COLOR_PHOTOGRAPHY} from './colorPhotography.js';
import {DEFAULT_BASE} from './defaultBase.js';
import {createImage, createMask} from './raster.js';
import {buildVessels} from './vesselTree.js';
import {createView, normalizePoint} from './view.js';

const MODALITIES = {fundus: COLOR_PHOTOGRAPHY, angiography: ANGIOGRAPHY};

/**
 * Paints the layers of a plate's modality from the deepest to the most superficial. After each layer come the lesions
 * whose `depth` is that layer's `lesionDepth`. Returns `{canvas, labels: [{text, description, x, y}]}`.
 */
export function renderPlate(plate, imageSize) {
  const {layers, lesionTypes, isMonochrome} = requireEntry(MODALITIES, 'modality', plate.modality ?? 'fundus');
  const lesions = plate.lesions.map((options, index) => ({
    ...requireEntry(lesionTypes, 'lesion type', options.type),
    options,
    index,
  }));
  const base = {...DEFAULT_BASE, ...plate.base, disc: {...DEFAULT_BASE.disc, ...plate.base.disc}};
  const createStream = (name) => createRandom(`${plate.seed}/${name}`);
  const view = createView(base.field, imageSize, plate.eye);
  const vessels = buildVessels(view, createStream('tree'), base);
  const scene = {view, base, vessels, image: createImage(view), defocusMask: createMask(view)};

  const anatomyLandmarks = {};
  const lesionLandmarks = [];
  for (const layer of layers) {
    Object.assign(anatomyLandmarks, layer.draw(scene, createStream(layer.name)));
    for (const {draw, options, index} of lesions.filter(({depth}) => depth === layer.lesionDepth)) {
      lesionLandmarks[index] = draw(scene, createStream(`lesion/${index}`), options);
    }
  }
  const labels = [
    ...plate.lesions.flatMap((lesion, index) => resolveLabels(lesion.labels, lesionLandmarks[index])),
    ...resolveLabels(base.labels, anatomyLandmarks),
  ];

  return {
    canvas: applyCamera(scene, createStream('camera'), isMonochrome),
    labels: labels.map(({landmark, ...label}) => ({...label, ...normalizePoint(view, landmark)})),
  };
}
