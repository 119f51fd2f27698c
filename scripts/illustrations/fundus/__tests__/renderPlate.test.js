import {DISC} from '../anatomy.js';
import {renderPlate} from '../renderPlate.js';

const IMAGE_SIZE = 48;
const DISC_LABEL = {text: 'Disc', description: 'The optic nerve head'};
const PLATE = {
  eye: 'OD',
  seed: 1,
  base: {
    field: {center: {x: 2, y: 0}, radius: 3.5},
    vascularZone: {center: DISC, radius: 1.5},
    labels: {disc: DISC_LABEL, fovea: {text: 'Fovea'}},
  },
  lesions: [],
};

function getPixel(canvas, {x, y}) {
  const [red, green, blue] = canvas.getContext('2d').getImageData(x * IMAGE_SIZE, y * IMAGE_SIZE, 1, 1).data;
  return {red, green, blue};
}

test.each([
  ['OD', 'right', 1],
  ['OS', 'left', -1],
])('%s draws and labels the disc to the %s of the fovea', (eye, side, expectedSign) => {
  const {canvas, labels} = renderPlate({...PLATE, eye}, IMAGE_SIZE);

  const [disc, fovea] = labels;
  expect(disc).toMatchObject(DISC_LABEL);
  expect(Math.sign(disc.x - fovea.x)).toBe(expectedSign);
  expect(getPixel(canvas, disc).green).toBeGreaterThan(2 * getPixel(canvas, fovea).green);
});

test('renders identical pixels from the same seed', () => {
  const [first, second] = [PLATE, PLATE].map((plate) => renderPlate(plate, IMAGE_SIZE).canvas.toDataURL());

  expect(first).toBe(second);
});

test('renders an angiogram in gray', () => {
  const base = {...PLATE.base, field: {center: DISC, radius: 1}, labels: {disc: DISC_LABEL}};

  const {canvas, labels} = renderPlate({...PLATE, modality: 'angiography', base}, IMAGE_SIZE);

  const {red, green, blue} = getPixel(canvas, labels[0]);
  expect(red).toBeGreaterThan(0);
  expect([green, blue]).toEqual([red, red]);
});

test.each([
  ['eye', {eye: 'missing'}],
  ['lesion type', {lesions: [{type: 'missing'}]}],
  ['landmark', {base: {...PLATE.base, labels: {missing: DISC_LABEL}}}],
])('names an unknown %s in the error', (parameterName, overrides) => {
  expect(() => renderPlate({...PLATE, ...overrides}, IMAGE_SIZE)).toThrow(
    new RegExp(`^${parameterName} must be .*received missing$`),
  );
});
