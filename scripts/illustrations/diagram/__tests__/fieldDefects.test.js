import {createScene} from '../../drawing/paint.js';
import {createFieldLabels, drawFieldCharts, getFieldCenter} from '../figures/fieldDefects.js';

const QUADRANT_OFFSETS = {upperLeft: [-25, -25], upperRight: [25, -25], lowerLeft: [-25, 25], lowerRight: [25, 25]};
const LEFT_HALF = ['upperLeft', 'lowerLeft'];
const RIGHT_HALF = ['upperRight', 'lowerRight'];

const scene = createScene('visual-pathway', 1000);

function isDark({x, y}) {
  const scale = scene.canvas.width / scene.width;
  const [red] = scene.context.getImageData(x * scale, y * scale, 1, 1).data;
  return red < 128;
}

function findDarkQuadrants({x, y}) {
  return Object.keys(QUADRANT_OFFSETS).filter((quadrant) => {
    const [offsetX, offsetY] = QUADRANT_OFFSETS[quadrant];
    return isDark({x: x + offsetX, y: y + offsetY});
  });
}

beforeAll(() => {
  drawFieldCharts(scene);
});

test.each([
  ['right optic nerve', 0, [], Object.keys(QUADRANT_OFFSETS)],
  ['chiasm', 1, LEFT_HALF, RIGHT_HALF],
  ['right optic tract', 2, LEFT_HALF, LEFT_HALF],
  ['right temporal lobe', 3, ['upperLeft'], ['upperLeft']],
  ['right parietal lobe', 4, ['lowerLeft'], ['lowerLeft']],
  ['right occipital lobe', 5, LEFT_HALF, LEFT_HALF],
])('darkens the quadrants lost to a lesion of the %s', (_, rowIndex, expectedLeft, expectedRight) => {
  expect(findDarkQuadrants(getFieldCenter('left', rowIndex))).toEqual(expectedLeft);
  expect(findDarkQuadrants(getFieldCenter('right', rowIndex))).toEqual(expectedRight);
});

test.each(createFieldLabels())('the label "$text" marks lost field', (label) => {
  expect(isDark(label)).toBe(true);
});
