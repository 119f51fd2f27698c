import intersection from 'lodash/intersection';
import {selectCutoffs} from '../../calculators/formulas/dryEye/status';

/**
 * Returns the {definition, version, inputs, result} that the result view, the note and the history share.
 * The result carries its cut-offs, so that a saved run reads the same after a rule change. A selected option that the
 * plan no longer lists is dropped.
 */
export function createRun({definition, values, result, selectedOptions}) {
  const listedOptions = result.plan ? [...result.plan.currentOptions, ...result.plan.deferredOptions] : [];
  return {
    definition,
    version: definition.version,
    inputs: {...values, selectedOptions: intersection(listedOptions, selectedOptions)},
    result: {...result, cutoffs: selectCutoffs(definition.ruleTable, values.criteria)},
  };
}
