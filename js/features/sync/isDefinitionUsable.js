import {Validator} from '@cfworker/json-schema';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

// The parts of a field that a formula depends on. Labels, hints and ranges may change.
function getFieldSignature({key, type, optional, options, item, items}) {
  return {
    key,
    type,
    optional: Boolean(optional),
    optionValues: options?.map(({value}) => value).sort(),
    item: item && getFieldSignature(item),
    items: items?.map(getFieldSignature),
  };
}

const getInputsSignature = ({inputsSchema}) => sortBy(inputsSchema.map(getFieldSignature), 'key');

/** Returns whether this app's formulas, which were written for bundledDefinitions, can run definition. */
export function isDefinitionUsable(definition, bundledDefinitions) {
  const bundled = bundledDefinitions.find(({id}) => id === definition.id);
  return (
    bundled !== undefined &&
    isEqual(getInputsSignature(definition), getInputsSignature(bundled)) &&
    new Validator(bundled.ruleTableSchema, {defaultDraft: '2020-12'}).validate(definition.ruleTable).valid
  );
}
