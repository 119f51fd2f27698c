import fc from 'fast-check';
import zipObjectDeep from 'lodash/zipObjectDeep';
import {listActiveFields} from '../../activeFields';
import {roundForComparison} from '../../numbers';
import {expandFields} from '../fields';

function createValueArbitrary({type, options, item, items, minItems, maxItems, min, max, step = 1}) {
  const optionValues = options?.map(({value}) => value);
  if (type === 'list') {
    return items
      ? fc.tuple(...items.map((field) => fc.option(createValueArbitrary(field), {freq: 20})))
      : fc.array(createValueArbitrary(item), {minLength: minItems, maxLength: maxItems});
  }
  if (optionValues) {
    return type === 'multiChoice' ? fc.subarray(optionValues) : fc.constantFrom(...optionValues);
  }
  return type === 'boolean'
    ? fc.boolean()
    : fc.integer({min: min / step, max: max / step}).map((stepCount) => roundForComparison(stepCount * step));
}

/** Generates valid inputs, from an empty work-up to one with every test. */
export function createWorkupArbitrary({inputsSchema}) {
  const fields = expandFields(inputsSchema, {});
  const entries = fc.tuple(...fields.map((field) => createValueArbitrary(field).map((value) => ({field, value}))));
  const createInputs = (subset) =>
    zipObjectDeep(
      subset.map(({field}) => field.key),
      subset.map(({value}) => value),
    );
  return entries
    .chain((allEntries) => fc.subarray(allEntries))
    .map((subset) => {
      const activeFields = listActiveFields(fields, createInputs(subset));
      return createInputs(subset.filter(({field}) => activeFields.includes(field)));
    });
}
