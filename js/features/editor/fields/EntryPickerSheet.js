import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SearchField} from '../../../components/SearchField';
import {Sheet} from '../../../components/Sheet';
import {spacing} from '../../../theme';
import {EntryResults} from './EntryResults';

/** Chooses a ListEntry of one of `kinds` from the reference. */
export function EntryPickerSheet({title, kinds, initialText = '', onSelect, onClose}) {
  const {t} = useTranslation();
  const [text, setText] = useState(initialText);
  // A constant height keeps the search field still while the list gets shorter.
  const minHeight = useWindowDimensions().height;

  function selectEntry(entry) {
    onSelect(entry);
    onClose();
  }

  return (
    <Sheet isVisible title={title} onClose={onClose}>
      <View style={[styles.content, {minHeight}]}>
        <SearchField autoFocus value={text} onChangeText={setText} placeholder={t('editor.entries.search')} />
        <EntryResults kinds={kinds} text={text} onSelect={selectEntry} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({content: {gap: spacing.md}});
