import {linkHierarchy} from '../linkHierarchy.js';
import {parseCodeFile} from '../parseCodeFile.js';
import {parseMapping} from '../parseMapping.js';

const AXES_BY_NAME = new Map([
  ['side', {texts: {1: 'right', unspecified: 'unspecified'}}],
  ['stage', {isSeventhCharacter: true, texts: {1: ', mild stage'}}],
]);

const parseSource = (...lines) => parseCodeFile('codes.txt', lines.join('\r\n'), AXES_BY_NAME);
const formatEntries = (entries) => entries.map(({code, title}) => `${code} ${title}`);

test('the unspecified side is 0 as a fifth character and 9 as a sixth', () => {
  const entries = parseSource('H52.1 Myopia @side', 'H52.20 Astigmatism @side');

  expect(entries.map(({code}) => code)).toEqual(['H52.1', 'H52.11', 'H52.10', 'H52.20', 'H52.201', 'H52.209']);
});

test('a seventh character follows the placeholder X', () => {
  expect(formatEntries(parseSource('H40.10 Glaucoma @stage'))).toEqual([
    'H40.10 Glaucoma',
    'H40.10X1 Glaucoma, mild stage',
  ]);
});

test('the axis replaces the slot, and braces apply only to children', () => {
  expect(formatEntries(parseSource('H05.81 Cyst of <orbits> {orbit} @side')).slice(0, 2)).toEqual([
    'H05.81 Cyst of orbits',
    'H05.811 Cyst of right orbit',
  ]);
});

test('a later line replaces a derived title', () => {
  expect(formatEntries(parseSource('H40.10 Glaucoma @stage', 'H40.10X1 Irregular'))).toEqual([
    'H40.10 Glaucoma',
    'H40.10X1 Irregular',
  ]);
});

test.each([
  ['H52.1 Myopia @eyes', 'codes.txt:2: unknown axis "eyes"'],
  ['H52.1', 'codes.txt:2: expected "CODE TITLE"'],
])('refuses the line "%s"', (line, expectedMessage) => {
  expect(() => parseSource('# Refraction', line)).toThrow(expectedMessage);
});

test('links a code to its heading, block and chapter', () => {
  const entries = linkHierarchy(parseSource('H00-H59 Chapter', 'H40-H42 Block', 'H40 Category', 'H40.9 Code'));

  expect(entries.map(({parentCode, billable}) => [parentCode, billable])).toEqual([
    [null, false],
    ['H00-H59', false],
    ['H40-H42', false],
    ['H40', true],
  ]);
});

test('refuses a code whose heading is missing', () => {
  const entries = parseSource('H40-H42 Block', 'H40 Category', 'H40.89 Code');

  expect(() => linkHierarchy(entries)).toThrow('code H40.89 has no heading H40.8');
});

test.each([
  ['= H22', ['1:0:0:H22 exact']],
  ['~ none', ['1:0:0: noMap']],
  ['~ H52.1*', ['1:0:0:H52.11 approximate', '1:0:0:H52.12 approximate']],
  [
    '~ H22; H28 H32 + H42',
    ['1:0:0:H22 approximate', '1:1:1:H28 combination', '1:1:1:H32 combination', '1:1:2:H42 combination'],
  ],
])('parses the mapping "%s"', (mapping, expectedRows) => {
  const rows = parseMapping('1', mapping, ['H52.11', 'H52.12', 'H52.4']);

  expect(rows.map(({id, flag}) => `${id} ${flag}`)).toEqual(expectedRows);
});
