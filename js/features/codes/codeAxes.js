import countBy from 'lodash/countBy';
import uniq from 'lodash/uniq';
import upperFirst from 'lodash/upperFirst';
import {isEyeCode} from '../../database/search/eyeCodes';

/**
 * What sets a code apart from its siblings. The official files have only titles, so it is read from those.
 *
 * @typedef {{kind: 'eye' | 'side' | 'eyelid' | 'stage' | 'encounter' | 'diabetes' | 'type', axisKey: string,
 *   value: string}} Attribute
 */

const SIDES = ['right', 'left', 'bilateral', 'unspecified'];
const SEVEN_CHARACTER_CODE_LENGTH = 8;
const ENCOUNTER_PATTERN = /(initial|subsequent) encounter|sequela/;

/** The values of the kinds that have a fixed set, in the order of their tiles. Other values are words of a title. */
export const FIXED_VALUES = {
  eye: SIDES,
  side: SIDES,
  eyelid: ['upper', 'lower', 'both', 'unspecified'],
  diabetes: ['E10', 'E11', 'E08', 'E09', 'E13'],
};

export const createAttribute = (kind, value) => ({kind, axisKey: kind, value});

/** A qualifier is an attribute that does not name the diagnosis, such as an eye, a stage or an encounter. */
export const hasQualifier = (attributes) => attributes.some(({kind}) => kind !== 'type');

const hasDuplicates = (values) => uniq(values).length < values.length;
const countWords = (title) => countBy(title.toLowerCase().match(/[a-z]+/g));

// Words of the parent do not count: "Homonymous bilateral field defects, right side" is not bilateral.
function listAddedWords(parent, child, words) {
  const [parentCounts, childCounts] = [parent.title, child.title].map(countWords);
  return words.filter((word) => childCounts[word] > (parentCounts[word] ?? 0));
}

function getSide(parent, child) {
  const sides = listAddedWords(parent, child, SIDES);
  // A title with both sides names the affected one first: "Blindness, left eye, normal vision right eye".
  const hasBothSides = sides.includes('right') && sides.includes('left');
  return hasBothSides ? /\b(right|left)\b/.exec(child.title.toLowerCase())[0] : sides[0];
}

function getEyelid(parent, child) {
  const eyelids = child.title.includes('eyelid') ? listAddedWords(parent, child, ['upper', 'lower']) : [];
  return eyelids.length === 2 ? 'both' : eyelids[0];
}

function describeByLocation(parent, children) {
  const sides = children.map((child) => getSide(parent, child));
  const eyelids = children.map((child) => getEyelid(parent, child));
  const hasSides = sides.every(Boolean) && sides.includes('right') && sides.includes('left');
  const hasEyelids = hasSides ? eyelids.some(Boolean) : eyelids.every(Boolean);
  // The side of a hemianopia, a nerve or the brain is not an eye.
  const sideKind = isEyeCode(parent) && !/\bside\b/.test(children[0].title) ? 'eye' : 'side';
  const attributeLists = children.map((_, index) => [
    ...(hasSides ? [createAttribute(sideKind, sides[index])] : []),
    ...(hasEyelids ? [createAttribute('eyelid', eyelids[index] ?? 'unspecified')] : []),
  ]);
  const isDistinct = !hasDuplicates(attributeLists.map((attributes) => JSON.stringify(attributes)));
  return (hasSides || hasEyelids) && isDistinct ? attributeLists : null;
}

function listDistinctiveTexts(parent, children) {
  const wordLists = children.map(({title}) => title.split(' '));
  const sharedWordCount = wordLists[0].findIndex((word, index) =>
    wordLists.some((words) => words[index] !== word || index === words.length - 1),
  );
  return children.map(({title}, index) =>
    [' ', ','].some((separator) => title.startsWith(parent.title + separator))
      ? title.slice(parent.title.length).replace(/^[, ]+/, '')
      : wordLists[index].slice(sharedWordCount).join(' '),
  );
}

function getTextKind(children, texts) {
  if (children.some(({code}) => code.length !== SEVEN_CHARACTER_CODE_LENGTH)) {
    return 'type';
  }
  if (texts.includes('stage unspecified')) {
    return 'stage';
  }
  return children.every(describeEncounter) ? 'encounter' : 'type';
}

function describeByText(parent, children) {
  const texts = listDistinctiveTexts(parent, children);
  const kind = getTextKind(children, texts);
  // The label of the axis already says "Stage" or "Encounter".
  const labels = texts.map((text) =>
    upperFirst(kind === 'type' ? text : text.replace(/^stage | (stage|encounter)\b/, '')),
  );
  const axisKey = kind === 'type' ? `type${parent.code.length}` : kind;
  const values = hasDuplicates(labels) ? labels.map((label, index) => `${label} (${children[index].code})`) : labels;
  return values.map((value) => [{kind, axisKey, value}]);
}

/** Returns the Attribute list of a code whose seventh character is an encounter, or null for any other code. */
export function describeEncounter({code, title}) {
  const match = code.length === SEVEN_CHARACTER_CODE_LENGTH && ENCOUNTER_PATTERN.exec(title);
  return match ? [createAttribute('encounter', match[0])] : null;
}

/** Returns the Attribute list of each of children, which are all the children of parent. */
export function describeChildren(parent, children) {
  return describeByLocation(parent, children) ?? describeByText(parent, children);
}
