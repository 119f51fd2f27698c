import {diffArrays} from 'diff';

// A diff takes quadratic time in its edit count. Past this limit the text is shown as replaced whole.
const MAX_EDIT_LENGTH = 1000;
// Only whitespace ends a word, so that a dose such as "0.25%" changes as a whole. Indentation nests a list, so it counts.
const WORD_PATTERN = /^ +\S+|\S+|\n/gm;
const HEADING_PATTERN = /^#{1,2} +/;

function diffTokens(before, after) {
  const changes = diffArrays(before, after, {maxEditLength: MAX_EDIT_LENGTH}) ?? [
    {removed: true, value: before},
    {added: true, value: after},
  ];
  return changes
    .filter(({value}) => value.length > 0)
    .map(({added, removed, value}) => ({type: (added && 'added') || (removed && 'removed') || 'same', tokens: value}));
}

const splitLines = (text) => (text === '' ? [] : text.split('\n'));

const splitWords = (lines) =>
  lines
    .join('\n')
    .replace(/^\n+|\n+$/g, '')
    .match(WORD_PATTERN) ?? [];

function createHunk({heading, removed, added}) {
  const parts = diffTokens(splitWords(removed), splitWords(added));
  return {heading, parts: parts.map(({type, tokens}) => ({type, text: tokens.join(' ').replace(/ ?\n ?/g, '\n')}))};
}

/**
 * Returns one hunk for each run of changed lines: the Markdown heading above it, if any, and its words. A hunk that only
 * adds or removes blank lines has no parts.
 *
 * @returns {{heading?: string, parts: {type: 'same' | 'added' | 'removed', text: string}[]}[]}
 */
export function diffText(before, after) {
  const runs = [];
  let heading;
  let currentRun = null;
  for (const {type, tokens: lines} of diffTokens(splitLines(before), splitLines(after))) {
    if (type === 'same') {
      currentRun = null;
    } else {
      if (!currentRun) {
        currentRun = {heading, removed: [], added: []};
        runs.push(currentRun);
      }
      currentRun[type] = currentRun[type].concat(lines);
    }
    if (type !== 'removed') {
      heading = lines.findLast((line) => HEADING_PATTERN.test(line))?.replace(HEADING_PATTERN, '') ?? heading;
    }
  }
  return runs.map(createHunk);
}
