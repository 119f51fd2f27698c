import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {CardList} from '../../../components/Card';
import {EntryRow} from '../../../components/EntryRow';
import {QueryView} from '../../../components/QueryView';
import {SearchField} from '../../../components/SearchField';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';
import {MAX_RESULT_COUNT, useEntrySearch} from './useEntrySearch';

export function EntryResults({kinds, text, onSelect}) {
  const {t} = useTranslation();
  const describeEntry = ({kind, summary}) =>
    kinds.length > 1 ? `${t(`taxonomy.kinds.${kind}.singular`)} · ${summary}` : summary;
  return (
    <QueryView query={useEntrySearch(kinds, text)} skeleton={null}>
      {(entries) =>
        entries.length > 0 ? (
          <CardList>
            {entries.map((entry) => (
              <EntryRow
                key={entry.targetId}
                entry={entry}
                subtitle={describeEntry(entry)}
                onPress={() => onSelect(entry)}
              />
            ))}
            {entries.length === MAX_RESULT_COUNT && (
              <Text variant="secondary" color="muted" align="center" style={styles.message}>
                {t('editor.entries.more')}
              </Text>
            )}
          </CardList>
        ) : (
          <Text color="muted" align="center" style={styles.message}>
            {t(text.trim() ? 'editor.entries.noMatch' : 'editor.entries.prompt')}
          </Text>
        )
      }
    </QueryView>
  );
}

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

const styles = StyleSheet.create({content: {gap: spacing.md}, message: {padding: spacing.xl}});
