import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';
import without from 'lodash/without';
import snapshot from '../../../../content/dist/snapshot.json';
import detailsSchemas from '../../../../server/internal/content/details.schema.json';
import '../../../locales';
import {ITEM_FIELDS, listDetailFieldNames} from '../items/itemFields';
import {itemSchema} from '../items/itemSchema';
import {createItemDraft, createItemId, createItemValues} from '../items/itemValues';
import {reviewSchema} from '../items/reviewSchema';

const journal = {
  kind: 'journal',
  title: 'Eye',
  summary: 'Monthly',
  details: {url: 'https://example.org', publisher: 'P'},
};

const parseJournal = (changes) => itemSchema.safeParse({...createItemValues(journal), ...changes});

const listDetailKeys = (names) =>
  without(names, 'aliases', 'tags')
    .flatMap((name) => (name === 'picture' ? ['imageKey', 'thumbnailKey', 'width', 'height'] : name))
    .sort();

test.each(Object.entries(detailsSchemas))(
  'has the fields that the server allows and requires of %s',
  (kind, schema) => {
    const names = listDetailFieldNames(kind);
    const requiredKeys = (schema.required ?? []).filter((key) => !schema.properties[key].default);

    expect(listDetailKeys(names)).toEqual(Object.keys(schema.properties).sort());
    expect(listDetailKeys(names.filter((name) => ITEM_FIELDS[name].isRequired))).toEqual(requiredKeys.sort());
  },
);

test('publishes every bundled item unchanged after it was stored as a draft', () => {
  for (const item of snapshot.contentItems) {
    const {kind, title, summary, aliases, tags, bodyMd, version: baseVersion} = item;
    const details = omitBy(item.details, (value) => isEqual(value, []));
    const storedValues = JSON.parse(JSON.stringify(createItemValues(item)));

    const draft = createItemDraft(itemSchema.parse(storedValues), item.details);

    expect(draft).toEqual({baseVersion, kind, title, summary, aliases, tags, bodyMd, details});
  }
});

test.each([{}, {description: ' '}])('publishes a label with %j without a description', (description) => {
  const label = {text: 'Disc', x: 0.5, y: 0.5};
  const plate = createItemValues(snapshot.contentItems.find(({kind}) => kind === 'atlas'));

  expect(itemSchema.parse({...plate, labels: [{...label, ...description}]}).labels).toEqual([label]);
});

test('keeps a detail that this version has no field for', () => {
  expect(createItemDraft(createItemValues(journal), {issn: '0950-222X'}).details.issn).toBe('0950-222X');
});

test('leaves out the fields of another kind', () => {
  expect(createItemDraft({...createItemValues(journal), kind: 'term'}).details).toEqual({});
});

test('counts the code points of a trimmed title', () => {
  expect(parseJournal({title: ` ${'👁'.repeat(120)} `}).success).toBe(true);
  expect(parseJournal({title: 'a'.repeat(121)}).success).toBe(false);
});

test.each([
  [' example.org/a?b=1 ', 'https://example.org/a?b=1'],
  ['Https://example.org', 'https://example.org'],
  ['ftp://example.org', undefined],
  ['mailto:editor@example.org', undefined],
  ['see the journal', undefined],
  ['', undefined],
])('reads the address "%s" as %s', (url, expectedUrl) => {
  expect(parseJournal({url}).data?.url).toBe(expectedUrl);
});

test.each([
  ['wiki', 'Sjögren’s syndrome', /^sjogrens-syndrome$/],
  ['atlas', 'Hyphema, grade 2', /^plate-hyphema-grade-2$/],
  ['term', '緑内障', /^term-[0-9a-f-]{36}$/],
])('derives the identifier of the %s "%s"', (kind, title, expectedPattern) => {
  expect(createItemId({kind, title})).toMatch(expectedPattern);
});

test.each([
  [['2024', '2', ' 29'], '2024-02-29'],
  [['2023', '2', '29'], undefined],
  [['24', '2', '1'], undefined],
  [['2999', '1', '1'], undefined],
])('reads the review date %j as %s', ([year, month, day], expectedDate) => {
  expect(reviewSchema.safeParse({reviewedBy: 'Reviewer', reviewedAt: {year, month, day}}).data?.reviewedAt).toBe(
    expectedDate,
  );
});
