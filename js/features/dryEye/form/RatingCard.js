import {OptionGrid} from '../../../components/OptionGrid';
import {useWorkup} from '../state/WorkupContext';
import {findField, listOptions} from '../text/describeFields';
import {TestCard} from './TestCard';
import {useSelectValue} from './useSelectValue';

export function RatingCard({testKey}) {
  const {definition, inputs} = useWorkup();
  const selectValue = useSelectValue();
  const field = findField(definition, testKey);
  const tiles = (
    <OptionGrid
      label={field.label}
      options={listOptions(field)}
      value={inputs[testKey]}
      columnCount={2}
      onChange={(value) => selectValue(testKey, value)}
    />
  );
  return <TestCard title={field.label} body={tiles} />;
}
