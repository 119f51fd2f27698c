import {useTranslation} from 'react-i18next';
import mapValues from 'lodash/mapValues';
import {AddButton} from './AddButton';
import {FieldFrame} from './FieldFrame';
import {RecordCard} from './RecordCard';

export const replaceAt = (list, index, element) =>
  list.map((other, otherIndex) => (otherIndex === index ? element : other));

export const removeAt = (list, index) => list.filter((_, otherIndex) => otherIndex !== index);

export function RecordListField({name, definition: {columns}, value, onChange, ...frame}) {
  const {t} = useTranslation();
  return (
    <FieldFrame {...frame}>
      {value.map((record, index) => (
        <RecordCard
          key={index}
          name={name}
          columns={columns}
          index={index}
          record={record}
          error={frame.error?.[index]}
          onChange={(changedRecord) => onChange(replaceAt(value, index, changedRecord))}
          onRemove={() => onChange(removeAt(value, index))}
        />
      ))}
      <AddButton label={t(`editor.add.${name}`)} onPress={() => onChange([...value, mapValues(columns, () => '')])} />
    </FieldFrame>
  );
}
