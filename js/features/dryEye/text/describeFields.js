import {t} from 'i18next';
import range from 'lodash/range';

const OPERATOR_NAMES = {'<': 'under', '<=': 'atMost', '>': 'over', '>=': 'atLeast'};

/** Returns the definition's field for `key`, which has no eye prefix. */
export function findField(definition, key) {
  return definition.inputsSchema.find((field) => field.key === key);
}

export function getOptionLabel(field, value) {
  return field.options.find((option) => option.value === value).label;
}

export function getInstrumentLabel(definition, instrument) {
  return getOptionLabel(findField(definition, 'previous.instrument'), instrument);
}

export function getEyeLabel(eye) {
  return t(`calculators.eyes.${eye}`);
}

/** Returns "Osmolarity, OD", or the label alone without an eye. */
export function formatFieldLabel({label, eye}) {
  return eye ? `${label}, ${getEyeLabel(eye)}` : label;
}

export function formatAmount(value, unit) {
  return [value, unit].join(unit && unit !== '%' ? '\u00A0' : '');
}

/** Returns "under 10 s", or undefined for a test that has no numeric cut-off. */
export function formatCutoff(cutoff, unit) {
  const operatorName = OPERATOR_NAMES[cutoff?.operator];
  return operatorName && t(`dryEye.cutoffs.${operatorName}`, {amount: formatAmount(cutoff.value, unit)});
}

export function formatValue(field, value) {
  if (field.type === 'boolean') {
    return t(value ? 'dryEye.form.yes' : 'dryEye.form.no');
  }
  return field.options ? getOptionLabel(field, value) : String(value);
}

/** Returns the OptionGrid options of a boolean, a choice or a grade. */
export function listOptions(field) {
  if (field.type === 'boolean') {
    return [false, true].map((value) => ({value, label: formatValue(field, value)}));
  }
  return (
    field.options ??
    range(field.min, field.max + 1).map((value, index) => ({
      value,
      label: String(value),
      description: field.gradeHints?.[index],
    }))
  );
}
