// British and international stems, and the US stem that each becomes. No pattern matches a US spelling.
const SPELLING_RULES = [
  [/^hae/, 'he'],
  [/^oe(?=[ds])/, 'e'],
  [/oed(?=e|$)/, 'ed'],
  [/ae(?=[cdmtv]|st)/, 'e'],
  [/(rh|pn)oe/, '$1e'],
  [/(col|tum|hum|behavi)our/, '$1or'],
  [/(cent|fib|met|diopt|lit|tit)re(?=s?$)/, '$1er'],
  [/isat/, 'izat'],
  [/sulph/, 'sulf'],
  [/leuco(?!v)/, 'leuko'],
  [/^grey/, 'gray'],
  [/^disk/, 'disc'],
  [/^ageing/, 'aging'],
];
const SPELLING_PATTERN = new RegExp(SPELLING_RULES.map(([pattern]) => pattern.source).join('|'));

const WORD_REPLACEMENTS = new Map([
  ['3rd', 'third'],
  ['4th', 'fourth'],
  ['5th', 'fifth'],
  ['6th', 'sixth'],
  ['7th', 'seventh'],
  ['eyes', 'eye'],
  ['lids', 'lid'],
  ['lenses', 'lens'],
]);

/** Splits text into lowercase runs of [a-z0-9]. No FTS operator survives. */
export function splitWords(text) {
  const plainText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/['‘’`ʼ]s\b|['‘’`ʼ]/g, '')
    // "H40.11" and "H4011" are the same code.
    .replace(/(\d[a-z]?)\.(?=[a-z0-9])/g, '$1');
  return plainText.match(/[a-z0-9]+/g) ?? [];
}

// Also covers a possessive typed without its apostrophe, as in "sjogrens".
function removePluralSuffix(word) {
  if (word.length < 5 || !word.endsWith('s') || /[isu]s$/.test(word)) {
    return word;
  }
  return word.endsWith('ies') ? `${word.slice(0, -3)}y` : word.slice(0, -1);
}

/** Returns the form under which word is indexed: US spelling, singular. */
export function normalizeWord(word) {
  const usWord = SPELLING_PATTERN.test(word)
    ? SPELLING_RULES.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), word)
    : word;
  return WORD_REPLACEMENTS.get(usWord) ?? removePluralSuffix(usWord);
}

/** The one tokenizer, for entries and queries alike. */
export function tokenizeText(text) {
  return splitWords(text).map(normalizeWord);
}

/** Joins hyphenated words and detached prefixes: "non-proliferative" and "non proliferative" become one word. */
export function joinCompoundWords(text) {
  return text
    .replace(/\b(non|anti|pre|post|sub|intra|extra|peri|epi|pan|pseudo|neo|neuro|retro)\s+(?=[a-z])/gi, '$1')
    .replace(/(\w)[-‐‑–](?=\w)/g, '$1');
}
