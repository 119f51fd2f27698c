import {classifyErrors} from '../../calculators/form/fieldErrors';
import {expandFields} from '../../calculators/formulas/dryEye/fields';
import {useKeypad} from '../../calculators/keypad/KeypadContext';
import {useWorkup} from './WorkupContext';

const NO_ERRORS = {fieldErrors: [], pendingFields: []};

/** Returns `classifyErrors` of the live result. The Result step has no keypad. */
export function useFieldErrors() {
  const {definition, inputs, result} = useWorkup();
  const activeId = useKeypad()?.activeId;
  if (!result.errors) {
    return NO_ERRORS;
  }
  return classifyErrors({
    fields: expandFields(definition.inputsSchema, inputs),
    inputs,
    errors: result.errors,
    activeId,
  });
}
