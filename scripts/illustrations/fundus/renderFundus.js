import {resolveLabels} from '../common/labels.js';
import {createRandom} from '../common/random.js';
import {drawBackground} from './background.js';
import {applyCamera} from './camera.js';
import {getLesionType} from './lesions/index.js';
import {drawFovealReflex, drawNerveFibers} from './nerveFibers.js';
import {drawOpticDisc} from './opticDisc.js';
import {createImage} from './raster.js';
import {drawVessels} from './vesselPainting.js';
import {buildVessels} from './vesselTree.js';
import {createView, normalizePoint} from './view.js';

/** A healthy right eye in a field of about 50 degrees. A plate's `base` overrides these keys. */
export const DEFAULT_BASE = {
  field: {center: {x: 1.2, y: -0.1}, radius: 7},
  pigmentation: 'medium',
  tessellation: 0.4,
  macularPigment: 1,
  nerveFiberSheen: 0.7,
  nerveFiberDefectDegrees: null,
  fovealReflex: 0,
  disc: {
    pallor: 0,
    pigmentCrescent: 0.7,
    cup: {horizontalRatio: 0.36, verticalRatio: 0.33, depth: 0.3, offset: {x: -0.1, y: 0}},
  },
  // Swaps the superior and inferior trunks, for a second vessel layout.
  mirrorTrunks: false,
  // Keys: see applySettings in vessel-tree.js.
  arteries: {},
  veins: {},
  labels: {},
};

/** Paints a plate from the deepest layer to the most superficial. Returns `{canvas, labels}`. */
export function renderFundus(plate, imageSize) {
  const base = {...DEFAULT_BASE, ...plate.base, disc: {...DEFAULT_BASE.disc, ...plate.base.disc}};
  const createStream = (name) => createRandom(`${plate.seed}/${name}`);
  const view = createView(base.field, imageSize);
  const scene = {view, base, image: createImage(view), vessels: buildVessels(view, createStream('tree'), base)};
  const anatomyLandmarks = {};
  const labels = [];

  const drawAnatomy = (name, drawLayer) => Object.assign(anatomyLandmarks, drawLayer(scene, createStream(name)));
  const drawLesions = (depth) => {
    plate.lesions.forEach((lesion, index) => {
      const lesionType = getLesionType(lesion.type);
      if (lesionType.depth !== depth) return;
      const landmarks = lesionType.draw(scene, createStream(`lesion/${index}`), lesion);
      labels.push(...resolveLabels(lesion.labels, landmarks));
    });
  };

  drawAnatomy('background', drawBackground);
  drawLesions('subretinal');
  drawAnatomy('nerveFibers', drawNerveFibers);
  drawAnatomy('fovealReflex', drawFovealReflex);
  drawAnatomy('disc', drawOpticDisc);
  drawLesions('intraretinal');
  drawAnatomy('vessels', drawVessels);
  drawLesions('superficial');
  labels.push(...resolveLabels(base.labels, anatomyLandmarks));

  return {
    canvas: applyCamera(scene, createStream('camera')),
    labels: labels.map(({landmark, ...label}) => ({...label, ...normalizePoint(view, landmark)})),
  };
}
