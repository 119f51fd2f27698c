import {Validator} from '@cfworker/json-schema';
import fc from 'fast-check';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import {calculateResult} from '..';

function createFieldArbitrary(field) {
  const optionValues = field.options?.map((option) => option.value);
  const {min = 0, max = 2} = field;
  switch (field.type) {
    case 'boolean':
      return fc.boolean();
    case 'choice':
      return fc.constantFrom(...optionValues);
    case 'multiChoice':
      return fc.subarray(optionValues);
    case 'integer':
      return fc.integer({min, max});
    case 'eyeMean':
      return createFieldArbitrary({min, max}).map((value) => ({od: value, os: value}));
    default:
      return fc.integer({min: Math.ceil(min * 100), max: Math.floor(max * 100)}).map((hundredths) => hundredths / 100);
  }
}

/** Generates inputs within the range of each primary field. */
export function createInputsArbitrary({inputsSchema}) {
  const primaryFields = inputsSchema.filter((field) => !field.alternativeTo);
  return fc.record(
    mapValues(groupBy(primaryFields, 'key'), (fields) => {
      const arbitrary = fc.oneof(...fields.map(createFieldArbitrary));
      return fields[0].optional ? fc.option(arbitrary, {nil: undefined}) : arbitrary;
    }),
  );
}

/** Generates inputs that give a result. */
export function createValidInputsArbitrary(definition) {
  return createInputsArbitrary(definition).filter((inputs) => !calculateResult(definition, inputs).errors);
}

/** Generates variations of a rule table in which every number ranges over all that its schema allows. */
export function createRuleTableArbitrary(value, schema) {
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  // A random list almost never has the items that `contains` requires.
  if (schema.allOf?.some(({contains}) => contains)) {
    return fc.constant(value);
  }
  const bounds = {min: schema.minimum, max: schema.maximum};
  switch (schema.type) {
    case 'integer':
      return fc.integer(bounds);
    case 'number':
      return fc.double({...bounds, noNaN: true});
    case 'array':
      return fc.tuple(
        ...value.map((item, index) => createRuleTableArbitrary(item, schema.prefixItems?.[index] ?? schema.items)),
      );
    case 'object':
      return fc
        .record(
          mapValues(value, (item, key) =>
            createRuleTableArbitrary(item, schema.properties?.[key] ?? schema.additionalProperties),
          ),
        )
        .filter((object) => !schema.allOf || new Validator(schema).validate(object).valid);
    default:
      return fc.constant(value);
  }
}
