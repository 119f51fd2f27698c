import {useTranslation} from 'react-i18next';
import xor from 'lodash/xor';
import {Chip, ChipGroup} from '../../../components/Chip';
import {OptionGrid} from '../../../components/OptionGrid';
import {CapSwatch} from '../../library/CapSwatch';
import {listElements} from '../items/fieldValues';
import {FieldFrame} from './FieldFrame';

const MAX_TILE_COUNT = 3;

/** Tiles for a few choices, and chips for more. */
export function ChoiceField({name, definition: {values, labelGroup, isList, isRequired}, value, onChange, ...frame}) {
  const {t} = useTranslation();
  const options = values.map((choice) => ({value: choice, label: t(`${labelGroup}.${choice}`)}));
  const selectedChoices = listElements(value);

  function toggleChoice(choice) {
    const singleValue = choice === value && !isRequired ? null : choice;
    onChange(isList ? xor(value, [choice]) : singleValue);
  }

  return (
    <FieldFrame {...frame}>
      {options.length <= MAX_TILE_COUNT && !isList ? (
        <OptionGrid
          label={frame.label}
          options={options}
          value={value}
          isRequired={isRequired}
          onChange={(choice) => onChange(choice ?? null)}
        />
      ) : (
        <ChipGroup>
          {options.map(({value: choice, label}) => (
            <Chip
              key={choice}
              label={label}
              role={isList ? 'checkbox' : 'radio'}
              aria-checked={selectedChoices.includes(choice)}
              isSelected={selectedChoices.includes(choice)}
              leading={name === 'capColor' && <CapSwatch capColor={choice} />}
              onPress={() => toggleChoice(choice)}
            />
          ))}
        </ChipGroup>
      )}
    </FieldFrame>
  );
}
