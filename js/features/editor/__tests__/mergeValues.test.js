import {mergeValues} from '../diff/mergeValues';
import {createSuggestedValues} from '../items/formValues';
import {createItemValues} from '../items/itemValues';

const item = {kind: 'wiki', title: 'Hyphema', summary: 'Blood', bodyMd: 'one\n\ntwo\n\nthree'};
const base = createItemValues(item);

const mergeChanges = (draft, published) =>
  mergeValues({base, draft: {...base, ...draft}, published: {...base, ...published}});

test('keeps the changes of both sides when they do not overlap', () => {
  const merge = mergeChanges(
    {bodyMd: 'ONE\n\ntwo\n\nthree', tags: ['trauma']},
    {bodyMd: 'one\n\ntwo\n\nTHREE', urgency: 'urgent'},
  );

  expect(merge.conflicts).toEqual([]);
  expect(merge.resolveConflicts([])).toMatchObject({
    bodyMd: 'ONE\n\ntwo\n\nTHREE',
    tags: ['trauma'],
    urgency: 'urgent',
  });
});

test('finds no conflict when both sides made the same change', () => {
  const change = {title: 'Traumatic hyphema', bodyMd: 'one\n\n2\n\nthree'};

  expect(mergeChanges(change, change).conflicts).toEqual([]);
});

test('lists a field and a line that both sides changed, and takes the chosen side of each', () => {
  const merge = mergeChanges({title: 'A', bodyMd: 'ONE\n\na\n\nthree'}, {title: 'B', bodyMd: 'one\n\nb\n\nthree'});

  expect(merge.conflicts).toEqual([
    {name: 'title', draft: 'A', published: 'B'},
    {name: 'bodyMd', draft: 'a', published: 'b'},
  ]);
  expect(merge.resolveConflicts(['draft', 'published'])).toMatchObject({title: 'A', bodyMd: 'ONE\n\nb\n\nthree'});
});

test('finds a conflict when one side edits a line that the other removed', () => {
  const merge = mergeChanges({bodyMd: 'one\n\ntwo\n\n3'}, {bodyMd: 'one\n\ntwo'});

  expect(merge.conflicts).toHaveLength(1);
  expect(merge.resolveConflicts(['published']).bodyMd).toBe('one\n\ntwo');
});

describe('an outdated suggestion', () => {
  const current = {...item, bodyMd: 'one\n\ntwo\n\nTHREE'};

  function mergeSuggestion(baseText) {
    const contribution = {...item, bodyMd: 'ONE\n\ntwo\n\nthree'};
    const draft = createSuggestedValues({contribution, base: baseText, current, isOutdated: true});
    return mergeValues({base: draft.base, draft, published: createItemValues(current)});
  }

  test('does not undo the newer edit', () => {
    expect(mergeSuggestion(item).resolveConflicts([]).bodyMd).toBe('ONE\n\ntwo\n\nTHREE');
  });

  test('makes every difference a conflict when its base is unknown', () => {
    expect(mergeSuggestion(null).conflicts).toEqual([
      {name: 'bodyMd', draft: 'ONE', published: 'one'},
      {name: 'bodyMd', draft: 'three', published: 'THREE'},
    ]);
  });
});
