import {createPixelScene, fillBox} from '../../drawing/shapes.js';
import {applyHemianopia} from '../effects/fieldLoss.js';

const SEEING_LINE_X = 100;
const BLIND_LINE_X = 300;

function getAffectedBrightness(x) {
  const scene = createPixelScene('test', 400, 8);
  fillBox(scene, [0, 0, scene.width, scene.height], '#ffffff');
  [SEEING_LINE_X, BLIND_LINE_X].forEach((lineX) => fillBox(scene, [lineX, 0, 1, scene.height], '#000000'));
  applyHemianopia(scene);
  return scene.context.getImageData(x, 4, 1, 1).data[0];
}

test('hemianopia leaves a black line in the seeing half unchanged', () => {
  expect(getAffectedBrightness(SEEING_LINE_X)).toBe(0);
});

test('hemianopia fills in a black line in the blind half from its white surround', () => {
  expect(getAffectedBrightness(BLIND_LINE_X)).toBeGreaterThan(180);
});
