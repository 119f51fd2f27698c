import get from 'lodash/get';
import {NumericField} from '../../calculators/form/NumericField';
import {formatRange} from '../../calculators/formatNumbers';
import {useFieldErrors} from '../state/useFieldErrors';
import {useWorkup} from '../state/WorkupContext';

/** The row for a questionnaire total. Other props go to the NumericField. */
export function TotalField({field: {key, label, min, max}, ...props}) {
  const {inputs, changeInput} = useWorkup();
  const error = useFieldErrors().fieldErrors.find(({field}) => field.key === key);
  return (
    <NumericField
      id={key}
      label={label}
      unit={`/ ${max}`}
      placeholder={formatRange(min, max)}
      value={get(inputs, key)}
      error={error?.message}
      onChange={(text) => changeInput(key, text)}
      {...props}
    />
  );
}
