import {buildCode, buildContentItem} from '../../../../dev/testing/builders';
import {createTestDatabase} from '../../../../dev/testing/createTestDatabase';
import {listAllResultIds, searchReference} from '../searchReference';

const contentItems = [
  {title: 'Scleritis', bodyMd: 'May accompany uveitis. Give [steroids](canthus://item/prednisone).'},
  {title: 'Anterior uveitis', aliases: ['iritis']},
  {title: 'Uveitis', kind: 'term'},
  {title: 'Sjögren syndrome'},
  {title: 'Vitreous hemorrhage'},
  {title: 'Cystoid macular edema', aliases: ['CME']},
  {title: 'Nonproliferative diabetic retinopathy'},
  {title: 'Primary open-angle glaucoma'},
  {title: 'Viral conjunctivitis', aliases: ['pink eye']},
  {title: 'Third nerve palsy'},
  {title: 'Retinal tear'},
  {title: 'Cataract'},
  {title: 'Latanoprost', kind: 'drug', details: {brands: ['Xalatan'], capColor: 'turquoise'}},
].map(buildContentItem);

const codes = [
  buildCode({code: 'H40.11', title: 'Primary open-angle glaucoma'}),
  buildCode({code: 'H40.112', title: 'Primary open-angle glaucoma, left eye'}),
  buildCode({code: 'N23', title: 'Unspecified renal colic'}),
  buildCode({code: 'N25.0', title: 'Renal osteodystrophy'}),
  buildCode({code: 'V72.0', title: 'Driver of bus injured in collision'}),
  buildCode({system: 'icd9', code: 'V72.0', title: 'Examination of eyes and vision'}),
];

let database;
beforeAll(async () => {
  database = await createTestDatabase({contentItems, codes});
});

async function findEntries(query) {
  return (await searchReference(database, query)).groups.flatMap(({entries}) => entries);
}

const findTitles = async (query) => (await findEntries(query)).map(({title}) => title);

test.each([
  ['a two-letter prefix', 'ca', 'Cataract'],
  ['prefixes of several words', 'ant uve', 'Anterior uveitis'],
  ['words in another order', 'uveitis anterior', 'Anterior uveitis'],
  ['an abbreviation', 'cme', 'Cystoid macular edema'],
  ['a brand name', 'XALATAN', 'Latanoprost'],
  ['a lay term', 'pink eye', 'Viral conjunctivitis'],
  ['a lay name of a cap color', 'teal top', 'Latanoprost'],
  ['the British "ae"', 'vitreous haemorrhage', 'Vitreous hemorrhage'],
  ['the British "oe"', 'macular oedema', 'Cystoid macular edema'],
  ['a missing accent', 'sjogren', 'Sjögren syndrome'],
  ['a curly apostrophe', 'Sjögren’s', 'Sjögren syndrome'],
  ['a possessive without its apostrophe', 'sjogrens syndrome', 'Sjögren syndrome'],
  ['an added hyphen', 'non-proliferative', 'Nonproliferative diabetic retinopathy'],
  ['a detached prefix', 'non proliferative', 'Nonproliferative diabetic retinopathy'],
  ['a space for a hyphen', 'open angle', 'Primary open-angle glaucoma'],
  ['a dropped hyphen', 'openangle', 'Primary open-angle glaucoma'],
  ['a plural', 'cataracts', 'Cataract'],
  ['an ordinal in digits', '3rd nerve', 'Third nerve palsy'],
  ['a name followed by a question', 'xalatan side effects', 'Latanoprost'],
  ['a word followed by "eye"', 'viral eye', 'Viral conjunctivitis'],
  ['a code with its dot', 'H40.11', 'H40.11'],
  ['a code without its dot', ' h4011 ', 'H40.11'],
  ['a code mixed with a word', 'h40 left', 'H40.112'],
])('finds %s without correcting it', async (_, query, expectedTitle) => {
  const {groups, isCorrected} = await searchReference(database, query);

  expect({title: groups[0].entries[0].title, isCorrected}).toEqual({title: expectedTitle, isCorrected: false});
});

test.each([
  ['a missing letter', 'glacoma', 'glaucoma'],
  ['two swapped letters', 'vrial', 'viral'],
  ['two typos in one word', 'latenoprast', 'latanoprost'],
  ['a typo in each of two words', 'vitreus hemorhage', 'vitreous hemorrhage'],
  ['a typo in an unfinished word', 'conjuctiv', 'conjunctivitis'],
  ['a missing space', 'pinkeye', 'pink eye'],
  ['toward the eye-care word', 'retnal', 'retinal'],
])('corrects %s', async (_, query, expectedText) => {
  expect(await searchReference(database, query)).toMatchObject({searchedText: expectedText, isCorrected: true});
});

test('ranks a title match above a body match', async () => {
  expect((await listAllResultIds(database, 'uveitis')).wiki).toEqual(['anterior-uveitis', 'scleritis']);
});

test('keeps body matches out of the preview of a group that has a title match', async () => {
  const {groups} = await searchReference(database, 'uveitis');

  expect(groups[0]).toMatchObject({entries: [{title: 'Anterior uveitis'}], hasMore: true});
});

test('lists conditions before the dictionary', async () => {
  const {groups} = await searchReference(database, 'uveitis');

  expect(groups.map(({name}) => name)).toEqual(['wiki', 'term']);
});

test('lists an article before the code with the same title', async () => {
  const {groups} = await searchReference(database, 'primary open-angle glaucoma');

  expect(groups.map(({name}) => name)).toEqual(['wiki', 'code']);
});

test('lists the eye-care meaning of a code in both systems first', async () => {
  expect((await findEntries('V72.0')).map(({targetId}) => targetId)).toEqual(['icd9:V72.0', 'icd10:V72.0']);
});

test('does not match the address of a link', async () => {
  expect(await findTitles('prednisone')).toEqual([]);
});

test.each([
  '"cataract',
  'cataract*',
  '-cataract',
  '(cataract)',
  '^cataract',
  'cataract\u0000',
  'cataract 👁',
  "cataract';--",
])('ignores the punctuation in %j', async (query) => {
  expect(await findTitles(query)).toEqual(['Cataract']);
});

test.each(['catar OR scler', 'catar NEAR catar', 'text:catar'])('reads the operator in %j as a word', async (query) => {
  expect(await findTitles(query)).toEqual([]);
});

test.each(['', '**', 'constructor', 'x'.repeat(10_000)])('finds nothing for meaningless input %#', async (query) => {
  expect(await findTitles(query)).toEqual([]);
});

test('lists the results beyond a group preview', async () => {
  const keratitisItems = Array.from({length: 30}, (_, index) => buildContentItem({title: `Keratitis ${index}`}));

  const resultIds = await listAllResultIds(await createTestDatabase({contentItems: keratitisItems}), 'keratitis');

  expect(resultIds.wiki).toHaveLength(30);
});
