import {listTeachingPoints} from '../plateText';

test.each([
  ['inline markup', '- Keep **IOP** <21 with [timolol](canthus://item/timolol)', ['Keep IOP <21 with timolol']],
  ['a nested list', '- Refer\n  - Same day if painful', ['Refer', 'Same day if painful']],
  ['a table', '| Grade | Height |\n| - | - |\n| 1 | Under a third |', ['Grade · Height', '1 · Under a third']],
  ['a line break', 'Shield  \nthe eye\n\nRefer', ['Shield the eye', 'Refer']],
])('teaching points keep the text of %s', (_description, bodyMd, expectedPoints) => {
  expect(listTeachingPoints(bodyMd)).toEqual(expectedPoints);
});
