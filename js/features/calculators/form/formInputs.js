import castArray from 'lodash/castArray';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import uniq from 'lodash/uniq';
import {hasEntry, isBlank, listActiveFields} from '../formulas/activeFields';
import {parseNumber} from '../formulas/numbers';
import {EYES, validateField} from '../formulas/validateInputs';

export function createInitialInputs(fields) {
  return Object.fromEntries(fields.filter((field) => field.initial).map((field) => [field.key, field.initial]));
}

/** Returns the identifiers of a field's NumericInputs, which are also the paths of their values and errors. */
export function listInputIds({key, type, display, itemLabels}) {
  if (type === 'eyeMean') {
    return EYES.map((eye) => `${key}.${eye}`);
  }
  if (type === 'list') {
    return itemLabels.map((label, index) => `${key}.${index}`);
  }
  return ['number', 'integer'].includes(type) && display !== 'tiles' ? [key] : [];
}

/** Sets one input. A key that several dependent fields share is cleared, so that 0.5 decimal is not read as logMAR. */
export function changeInput(fields, inputs, key, value) {
  const dependentKeys = fields.filter(({when}) => when?.key === key).map((field) => field.key);
  const sharedKeys = dependentKeys.filter((dependentKey, index) => dependentKeys.indexOf(dependentKey) !== index);
  return {...omit(inputs, inputs[key] === value ? [] : sharedKeys), [key]: value};
}

/** Returns the text of a number, or of a list whose items are all the same; otherwise ''. */
function getUniformText(input) {
  const texts = uniq(castArray(input ?? ''));
  return texts.length === 1 ? texts[0] : '';
}

/** Replaces `field` with `variant`. A typed number carries over unconverted, to every item if `variant` is a list. */
export function switchVariant(inputs, field, variant) {
  if (field === variant) {
    return inputs;
  }
  const text = getUniformText(inputs[field.key]);
  const value = variant.type === 'list' ? variant.itemLabels.map(() => text) : text;
  return {...omit(inputs, field.key), [variant.key]: value};
}

/** Returns whether an eye pair has an OD entry and no OS entry that copying would overwrite. */
export function canCopyOdToOs(pair) {
  return hasEntry(pair?.od) && !hasEntry(pair.os);
}

export function copyOdToOs(fields, inputs) {
  const copiedPairs = fields
    .filter(({key}) => canCopyOdToOs(inputs[key]))
    .map(({key}) => [key, {od: inputs[key].od, os: inputs[key].od}]);
  return {...inputs, ...Object.fromEntries(copiedPairs)};
}

/** Returns valid form inputs as a run stores them: only the active fields that were entered, with text parsed. */
export function normalizeInputs(fields, inputs) {
  const parseInput = (field, input) =>
    field.type === 'eyeMean'
      ? mapValues(input, (text) => parseNumber(text).value)
      : validateField(field, input, field.key).value;
  const enteredFields = listActiveFields(fields, inputs).filter(({key}) => !isBlank(inputs[key]));
  return Object.fromEntries(enteredFields.map((field) => [field.key, parseInput(field, inputs[field.key])]));
}
