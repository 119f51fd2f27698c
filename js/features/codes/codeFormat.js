import uniq from 'lodash/uniq';

const CATEGORY_LENGTH = 3;
const ICD9_EXTERNAL_CAUSE_CATEGORY_LENGTH = 4;

/** Chapters and blocks have a range as their code. */
export const isRange = (code) => code.includes('-');

export const getCategory = (code) => code.split('.')[0];

export const formatRange = (code) => uniq(code.split('-')).join('–');

/** Returns the dotted, uppercase form of a typed code. A typed dot keeps its position. */
export function normalizeCode(system, text) {
  const code = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/\s/g, '')
    .replace(',', '.')
    // Coders write a family with a trailing dash: "H40.11-".
    .replace(/[.\-–]+$/, '');
  const dotIndex = system === 'icd9' && code.startsWith('E') ? ICD9_EXTERNAL_CAUSE_CATEGORY_LENGTH : CATEGORY_LENGTH;
  return /[.-]/.test(code) || code.length <= dotIndex ? code : `${code.slice(0, dotIndex)}.${code.slice(dotIndex)}`;
}

/** Returns every prefix of code that can be a code, from its category to code itself. */
export function listCodePrefixes(code) {
  return [...code]
    .map((_, index) => code.slice(0, index + 1))
    .filter((prefix) => prefix.length >= CATEGORY_LENGTH && !prefix.endsWith('.'));
}
