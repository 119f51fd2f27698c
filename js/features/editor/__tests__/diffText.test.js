import times from 'lodash/times';
import {diffText} from '../diff/diffText';

test('marks a changed dose as one word, under its heading', () => {
  const hunks = diffText(
    '## Signs\nRed.\n## Treatment\nGive 0.5% daily.',
    '## Signs\nRed.\n## Treatment\nGive 0.25% daily.',
  );

  expect(hunks).toEqual([
    {
      heading: 'Treatment',
      parts: [
        {type: 'same', text: 'Give'},
        {type: 'removed', text: '0.5%'},
        {type: 'added', text: '0.25%'},
        {type: 'same', text: 'daily.'},
      ],
    },
  ]);
});

test('returns a hunk for each separate change', () => {
  expect(diffText('a\nb\nc', 'x\nb\ny')).toHaveLength(2);
});

test('returns no hunk for equal texts', () => {
  expect(diffText('a\nb', 'a\nb')).toEqual([]);
});

test('marks all of a first text as added', () => {
  expect(diffText('', 'First\n\nSecond')).toEqual([{parts: [{type: 'added', text: 'First\n\nSecond'}]}]);
});

test('returns a hunk without parts when only blank lines differ', () => {
  expect(diffText('a\nb', 'a\n\nb')).toEqual([{parts: []}]);
});

test('shows a text past the edit limit as replaced whole', () => {
  const [before, after] = ['a', 'b'].map((prefix) => times(3000, (index) => `${prefix}${index} and`).join(' '));

  expect(diffText(before, after)[0].parts).toEqual([
    {type: 'removed', text: before},
    {type: 'added', text: after},
  ]);
});
