import {t} from 'i18next';
import {formatNumber, formatQuantity, formatSigned} from '../formatNumbers';
import {listActiveFields} from '../formulas/activeFields';
import {roundTo} from '../formulas/numbers';
import {EYES, validateField} from '../formulas/validateInputs';

// Diopters are charted with two decimals, unless that would hide a typed digit.
function formatMeasurement({min, unit}, value) {
  const decimalCount = unit === 'D' && roundTo(value, 2) === value ? 2 : undefined;
  return formatQuantity(min < 0 ? formatSigned(value, decimalCount) : formatNumber(value, decimalCount), unit);
}

function formatInput(field, value) {
  const getOptionLabel = (optionValue) =>
    field.options.find((option) => option.value === optionValue)?.label ?? t('calculators.values.retiredOption');
  switch (field.type) {
    case 'boolean':
      return t(value ? 'calculators.values.yes' : 'calculators.values.no');
    case 'choice':
      return getOptionLabel(value);
    case 'multiChoice':
      return value.map(getOptionLabel).join('; ') || t('calculators.values.none');
    case 'list':
      return formatQuantity(value.map((item, index) => `${field.itemLabels[index]} ${item}`).join(', '), field.unit);
    case 'eyeMean':
      return formatQuantity(EYES.map((eye) => `${t(`calculators.eyes.${eye}`)} ${value[eye]}`).join(', '), field.unit);
    default:
      return formatMeasurement(field, value);
  }
}

/** Returns the {label, value} rows of a run's inputs, including the defaults that the formula used. */
export function describeInputs(fields, inputs) {
  return listActiveFields(fields, inputs).flatMap((field) => {
    const value = inputs[field.key] ?? validateField(field, undefined, field.key).value;
    return value === undefined ? [] : [{label: field.label, value: formatInput(field, value)}];
  });
}
