import fs from 'node:fs';
import {getDistance} from '../../common/math.js';
import {PLATES} from '../plates/index.js';

const MIN_LABEL_SEPARATION = 0.07;
const MAX_LABEL_ECCENTRICITY = 0.45;

describe.each(PLATES)('$id', (plate) => {
  const labels = JSON.parse(fs.readFileSync(`content/images/atlas/${plate.id}.labels.json`, 'utf8'));

  test('has committed labels that match its definition', () => {
    const expectedLabels = [...plate.lesions, plate.base].flatMap((part) => Object.values(part.labels ?? {}));

    expect(labels).toMatchObject(expectedLabels);
  });

  test('keeps its labels inside the aperture', () => {
    expect(labels.filter((label) => getDistance(label, {x: 0.5, y: 0.5}) > MAX_LABEL_ECCENTRICITY)).toEqual([]);
  });

  test('keeps its labels apart', () => {
    const isCrowded = (label) =>
      labels.some((other) => other !== label && getDistance(label, other) < MIN_LABEL_SEPARATION);

    expect(labels.filter(isCrowded)).toEqual([]);
  });
});
