import keyBy from 'lodash/keyBy.js';
import {getAngle, movePoint} from '../../common/math.js';
import {requireEntry} from '../../common/validation.js';
import {createEllipse, parsePoints, transformPoint} from '../../drawing/curves.js';
import {drawTransformed, fillOutline} from '../../drawing/paint.js';
import {ACCENT, WHITE} from '../../drawing/palette.js';
import {strokePath} from '../../drawing/shapes.js';
import {ILLUSTRATIONS as FUNDUS_PLATES} from '../../fundus/index.js';
import {ILLUSTRATIONS as OCT_PLATES} from '../../oct/index.js';
import {drawEyeSection} from '../parts/eyeSection.js';
import {createFrame, drawCaption, drawLabel, drawPanel} from '../parts/layout.js';

const PLATES_BY_ID = keyBy([...FUNDUS_PLATES, ...OCT_PLATES], 'id');
const FUNDUS_VIEW = {x: 350, y: 30, scale: 740};

const renderPlate = (id) => requireEntry(PLATES_BY_ID, 'plate id', id).render();

/** labels: [text, position of the text, text of the plate's label to point at][]. */
function drawFundus(scene, plateId, labels) {
  const plate = renderPlate(plateId);
  const {x, y, scale} = FUNDUS_VIEW;
  drawPanel(scene, createEllipse(transformPoint({x: 0.5, y: 0.5}, FUNDUS_VIEW), scale * 0.46), () =>
    scene.context.drawImage(plate.canvas, x, y, scale, scale),
  );
  for (const [text, position, plateLabel] of labels) {
    const target = requireEntry(keyBy(plate.labels, 'text'), 'plate label', plateLabel);
    // The marker stops short of the lesion, which is smaller than it.
    const lesion = transformPoint(target, FUNDUS_VIEW);
    drawLabel(scene, text, position, movePoint(lesion, getAngle(lesion, position), 22));
  }
}

export function drawDiabeticRetina(scene) {
  drawFundus(scene, 'plate-moderate-npdr', [
    ['Leaks', {x: 200, y: 170}, 'Hard exudates'],
    ['Small bleeds', {x: 200, y: 620}, 'Blot hemorrhage'],
  ]);
}

export function drawDrusen(scene) {
  drawFundus(scene, 'plate-soft-drusen', [['Deposits in\nthe macula', {x: 200, y: 170}, 'Large soft drusen']]);
}

export function drawRetinalScan(scene) {
  const {canvas} = renderPlate('plate-oct-normal');
  const scanHeight = 440;
  const scanWidth = (scanHeight * canvas.width) / canvas.height;
  drawTransformed(scene, {x: 280, y: 355, scale: 0.6}, () => drawEyeSection(scene));
  fillOutline(scene, parsePoints('492,320 680,150 680,560 492,390'), ACCENT, {alpha: 0.35});
  strokePath(scene, 'M446 320h46v70h-46Z', WHITE, 5);
  drawPanel(scene, createFrame({x: 890, y: 355}, 262, scanHeight / 2), () =>
    scene.context.drawImage(canvas, 890 - scanWidth / 2, 135, scanWidth, scanHeight),
  );
  drawLabel(scene, 'Retina', {x: 400, y: 700}, {x: 420, y: 480});
  drawCaption(scene, 'A healthy scan', {x: 890, y: 700});
}
