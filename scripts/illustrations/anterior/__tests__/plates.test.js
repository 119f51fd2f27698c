import fs from 'node:fs';
import {getDistance} from '../../common/math.js';
import {createView, getImagePoint} from '../core/view.js';
import {PLATES} from '../plates/index.js';

const MIN_LABEL_DISTANCE = 0.08;

const readRenderedLabels = (id) => JSON.parse(fs.readFileSync(`content/images/atlas/${id}.labels.json`, 'utf8'));

test.each(PLATES)('the rendered labels of $id match its definition', (plate) => {
  const scenes = plate.rows?.flatMap(({rightEye, leftEye}) => [rightEye, leftEye]) ?? [plate];
  const expectedLabels = scenes.flatMap(({labels = {}}) => Object.values(labels));

  expect(readRenderedLabels(plate.id).map(({text, description}) => [text, description])).toEqual(expectedLabels);
});

test.each(PLATES)('the labels of $id do not overlap', ({id}) => {
  const labels = readRenderedLabels(id);
  const distances = labels.flatMap((label, index) => labels.slice(index + 1).map((other) => getDistance(label, other)));

  expect(Math.min(...distances)).toBeGreaterThan(MIN_LABEL_DISTANCE);
});

test('a nasal finding of a left eye is on the left of the image', () => {
  const label = readRenderedLabels('plate-lissamine-staining').find(({text}) => text === 'Nasal staining');

  expect(label.x).toBeLessThan(0.5);
});

test('the left eye is on the right of a view of both eyes', () => {
  const label = readRenderedLabels('plate-horner-syndrome').find(({text}) => text === 'Miosis');

  expect(label.x).toBeGreaterThan(0.5);
});

test('a landmark outside the view is rejected', () => {
  const view = createView({centerX: 0, centerY: 0, width: 10}, {columnCount: 40, rowCount: 30});

  expect(() => getImagePoint(view, {x: 13, y: 0})).toThrow('point is outside the view: x=13, y=0');
});
