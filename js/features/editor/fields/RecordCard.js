import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {ConfirmDialog} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';
import {PlainTextField} from './PlainTextField';

/** The text columns of the element at index in the list field `name`. */
export function RecordCard({name, columns, index, record, error, onChange, onRemove, children}) {
  const {t} = useTranslation();
  const title = t(`editor.records.${name}.heading`, {number: index + 1});
  const [isConfirming, setIsConfirming] = useState(false);
  const hasText = Object.keys(columns).some((column) => record[column]?.trim());

  function removeRecord() {
    setIsConfirming(false);
    onRemove();
  }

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
          onPress={() => (hasText ? setIsConfirming(true) : onRemove())}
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
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('editor.records.removeTitle', {title: title.toLowerCase()})}
        message={t(`editor.records.${name}.removeMessage`)}
        confirmLabel={t('editor.records.remove')}
        onConfirm={removeRecord}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.md, marginRight: -spacing.md},
  title: {flex: 1},
});
