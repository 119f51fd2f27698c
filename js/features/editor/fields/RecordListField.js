import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import mapValues from 'lodash/mapValues';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';
import {FieldFrame} from './FieldFrame';
import {PlainTextField} from './PlainTextField';

export const replaceAt = (list, index, element) =>
  list.map((other, position) => (position === index ? element : other));

export const removeAt = (list, index) => list.filter((_, position) => position !== index);

export function AddButton(props) {
  return <Button variant="tonal" isCompact icon="plus" style={styles.addButton} {...props} />;
}

/** The text columns of the element at index in the list field `name`. */
export function RecordCard({name, columns, index, record, error, onChange, onRemove, children}) {
  const {t} = useTranslation();
  const title = t(`editor.records.${name}.heading`, {number: index + 1});
  return (
    <Card role="group" aria-label={title}>
      <View style={styles.header}>
        <Text weight="semibold" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon="trash-can-outline"
          color="muted"
          label={t('editor.removeNamed', {title})}
          onPress={onRemove}
        />
      </View>
      {Object.entries(columns).map(([column, definition]) => (
        <PlainTextField
          key={column}
          definition={definition}
          label={t(`editor.records.${name}.${column}`)}
          value={record[column] ?? ''}
          error={error?.[column]}
          onChange={(text) => onChange({...record, [column]: text})}
        />
      ))}
      {children}
    </Card>
  );
}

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

const styles = StyleSheet.create({
  addButton: {alignSelf: 'flex-start'},
  header: {flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.md, marginRight: -spacing.md},
  title: {flex: 1},
});
