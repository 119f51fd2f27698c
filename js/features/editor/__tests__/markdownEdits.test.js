import {insertBold, insertImage, insertLink, toggleLinePrefix} from '../fields/markdownEdits';

const createCursor = (index) => ({start: index, end: index});
const link = {title: 'Timolol', url: 'canthus://item/timolol'};

test('leaves the spaces of a selection outside the bold markers', () => {
  expect(insertBold('do not patch', {start: 2, end: 7})).toBe('do **not** patch');
});

test('links the selected words', () => {
  expect(insertLink('a beta blocker', {start: 2, end: 14}, link)).toBe('a [beta blocker](canthus://item/timolol)');
});

test('links the title when nothing is selected', () => {
  expect(insertLink('Give .', createCursor(5), link)).toBe('Give [Timolol](canthus://item/timolol).');
});

test.each([
  ['one\ntwo', 5, 'one\n- two'],
  ['one\n- two', 7, 'one\ntwo'],
  ['\ntwo', 0, '- \ntwo'],
])('toggles the bullet of %j at index %i', (text, index, expectedText) => {
  expect(toggleLinePrefix(text, createCursor(index), '- ')).toBe(expectedText);
});

test('inserts an image as its own paragraph', () => {
  expect(insertImage('one\ntwo', createCursor(1), {caption: 'Eye', mediaKey: 'a.jpg'})).toBe(
    'one\n\n![Eye](a.jpg)\n\ntwo',
  );
});
