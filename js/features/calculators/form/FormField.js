import compact from 'lodash/compact';
import get from 'lodash/get';
import xor from 'lodash/xor';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../../components/Card';
import {SwitchRow} from '../../../components/SwitchRow';
import {formatNumber, formatQuantity, formatRange, formatSigned} from '../formatNumbers';
import {ChoiceField} from './ChoiceField';
import {EyePairInput} from './EyePairInput';
import {NumberListField} from './NumberListField';
import {NumericField} from './NumericField';
import {useStackedLayout} from './useStackedLayout';

function NumberField({field, ruleTable, error, ...props}) {
  const {t} = useTranslation();
  const {key, label, hint, unit, min, max, optional, placeholderPath} = field;
  const defaultValue = placeholderPath ? get(ruleTable, placeholderPath) : field.default;
  const prompt = optional ? t('calculators.form.optional') : formatRange(min, max);
  const placeholder = defaultValue === undefined ? prompt : formatNumber(defaultValue);
  return (
    <NumericField
      id={key}
      label={label}
      hint={hint}
      unit={unit}
      placeholder={placeholder}
      error={error?.message}
      {...props}
    />
  );
}

function EyeMeanField({field, value, error, onChange}) {
  const {t} = useTranslation();
  const {key, label, unit, min, max} = field;
  const getInputProps = (eye) => ({
    id: `${key}.${eye}`,
    value: value?.[eye],
    isInvalid: error?.inputIds.includes(`${key}.${eye}`),
    onChange: (text) => onChange({...value, [eye]: text}),
  });
  const hint = t('calculators.form.meanRange', {range: formatQuantity(formatRange(min, max), unit)});
  return <EyePairInput label={label} hint={hint} error={error?.message} getInputProps={getInputProps} />;
}

function BooleanField({field, ruleTable, value, onChange}) {
  const points = field.pointsPath && formatSigned(get(ruleTable, field.pointsPath));
  // Beside large text, the points would break a word of the label.
  const texts = useStackedLayout()
    ? {description: compact([field.hint, points]).join(' · ')}
    : {description: field.hint, detail: points};
  return <SwitchRow label={field.label} value={value} onChange={onChange} {...texts} />;
}

// An optional list distinguishes "not assessed" (absent) from "none of these" (empty).
function MultiChoiceField({field, value, onChange}) {
  const options = field.optional && !value ? [] : field.options;
  return (
    <CardList>
      {field.optional && (
        <SwitchRow
          label={field.toggleLabel}
          description={field.hint}
          value={Boolean(value)}
          onChange={(isAssessed) => onChange(isAssessed ? [] : undefined)}
        />
      )}
      {options.map((option) => (
        <SwitchRow
          key={option.value}
          label={option.label}
          description={option.hint}
          value={value?.includes(option.value)}
          onChange={() => onChange(xor(value ?? [], [option.value]))}
        />
      ))}
    </CardList>
  );
}

const COMPONENTS_BY_TYPE = {
  number: NumberField,
  integer: NumberField,
  boolean: BooleanField,
  choice: ChoiceField,
  multiChoice: MultiChoiceField,
  list: NumberListField,
  eyeMean: EyeMeanField,
};

/** The control for one field of an `inputsSchema`. */
export function FormField(props) {
  const Component = props.field.display === 'tiles' ? ChoiceField : COMPONENTS_BY_TYPE[props.field.type];
  return <Component {...props} />;
}
