import {getPolarPoint} from '../../common/math.js';
import {createEllipse, getCentroid, getCurvePoint, ORIGIN} from '../../drawing/curves.js';
import {drawTransformed, drawVignette} from '../../drawing/paint.js';
import {createFrontalEye, drawBrow, drawFrontalEye, IRIS_RADIUS} from '../anatomy/frontalEye.js';
import {createLabel, transformLabels} from '../labels.js';

const VIEW = {x: 505, y: 510};

export function drawExternalEye(scene) {
  const eye = createFrontalEye();
  const {brow, crease, upperMargin, lowerMargin, plica, caruncle, lowerPunctum} = eye;
  drawTransformed(scene, VIEW, () => {
    drawFrontalEye(scene, eye, createEllipse(ORIGIN, 900));
    drawBrow(scene, eye);
  });
  drawVignette(scene);

  return transformLabels(VIEW, [
    createLabel('Eyebrow', brow.getPoint(0.5), 'Lies along the superior orbital rim; a raised brow can mask ptosis.'),
    createLabel(
      'Upper lid crease',
      getCurvePoint(crease, 0.66),
      'Formed by levator fibers to the skin; high in aponeurotic ptosis.',
    ),
    createLabel(
      'Upper lid margin and lashes',
      upperMargin.getPoint(0.28, 1),
      'The margin covers the top 1 to 2 mm of the cornea.',
    ),
    createLabel('Lateral canthus', upperMargin.getPoint(0), 'Sits about 2 mm higher than the medial canthus.'),
    createLabel(
      'Bulbar conjunctiva over sclera',
      getPolarPoint(2.95, 215),
      'Clear, mobile membrane whose fine vessels lie over the white sclera.',
    ),
    createLabel(
      'Limbus',
      getPolarPoint(-0.25, IRIS_RADIUS),
      'Junction of cornea and sclera, and home of the corneal stem cells.',
    ),
    createLabel('Iris', getPolarPoint(2.8, 95), 'Seen through the clear cornea, which is 11 to 12 mm wide.'),
    createLabel('Pupil', ORIGIN, 'About 2 to 4 mm in bright light and 4 to 8 mm in the dark.'),
    createLabel(
      'Plica semilunaris',
      plica.getPoint(0.32, 0.15),
      'Crescent of conjunctiva that gives slack for abduction.',
    ),
    createLabel(
      'Caruncle',
      getCentroid(caruncle),
      'Modified skin with fine hairs and glands, inside the medial canthus.',
    ),
    createLabel('Lower punctum', lowerPunctum, 'Opening of the tear drain; it normally faces back into the tear lake.'),
    createLabel(
      'Lower lid margin',
      lowerMargin.getPoint(0.48),
      'Rests at the lower limbus. Meibomian glands open behind the lashes.',
    ),
  ]);
}
