import fs from 'node:fs';
import {parse} from 'yaml';
import {PLATES as ANTERIOR_PLATES} from '../anterior/plates/index.js';
import {PLATES as FUNDUS_PLATES} from '../fundus/plates/index.js';
import {VISUAL_FIELD_PLATES} from '../visualField/plates.js';

const atlasItems = fs.readdirSync('content/atlas').flatMap((fileName) => {
  const {items, ...defaults} = parse(fs.readFileSync(`content/atlas/${fileName}`, 'utf8'));
  return items.map((item) => ({...defaults, ...item}));
});

const getCaptionedEye = (plateId) => atlasItems.find(({id}) => id === plateId).eye;

test.each([...FUNDUS_PLATES, ...VISUAL_FIELD_PLATES])('$id is captioned with the eye that it shows', ({id, eye}) => {
  expect(getCaptionedEye(id)).toBe(eye);
});

test.each(ANTERIOR_PLATES.filter(({rows}) => !rows))(
  '$id is captioned OS only if it is mirrored',
  ({id, isLeftEye}) => {
    expect(getCaptionedEye(id)).toBe(isLeftEye ? 'OS' : 'OD');
  },
);

test.each(ANTERIOR_PLATES.filter(({rows}) => rows))('$id is captioned OU', ({id}) => {
  expect(getCaptionedEye(id)).toBe('OU');
});
