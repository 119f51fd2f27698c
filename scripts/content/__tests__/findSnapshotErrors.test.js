import {buildContentItem} from '../../../dev/testing/builders';
import {findSnapshotErrors} from '../findSnapshotErrors.js';

function findErrors(...items) {
  return findSnapshotErrors({contentItems: items.map(buildContentItem), ddxRules: [], codes: [], calculatorDefs: []}, [
    'eye.webp',
  ]);
}

test('accepts links and images that exist', () => {
  const item = {bodyMd: '[a](canthus://item/timolol) [b](https://www.aao.org)', mediaKeys: ['eye.webp']};

  expect(findErrors(item, {title: 'Timolol'})).toEqual([]);
});

test.each(['canthus://item/timolol', 'canthus://calculator/iopCct', 'canthus://code/icd10/H21.0', 'timolol'])(
  'reports the broken link %s',
  (link) => {
    expect(findErrors({bodyMd: `[a](${link})`})).toEqual([`hyphema: broken link "${link}"`]);
  },
);

test('reports a condition that does not exist', () => {
  expect(findErrors({details: {conditionIds: ['iritis']}})).toEqual(['hyphema: broken link "canthus://item/iritis"']);
});

test('reports a missing image', () => {
  expect(findErrors({mediaKeys: ['iris.webp']})).toEqual(['hyphema: missing image "iris.webp"']);
});

test('reports a duplicate identifier', () => {
  expect(findErrors({title: 'Hyphema'}, {title: 'Hyphema'})).toEqual(['contentItems: duplicate identifier "hyphema"']);
});
