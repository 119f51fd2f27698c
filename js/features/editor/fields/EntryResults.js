import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CardList} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {EntryRow} from '../../../components/EntryRow';
import {QueryView} from '../../../components/QueryView';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';
import {MAX_RESULT_COUNT, useEntrySearch} from './useEntrySearch';

export function EntryResults({kinds, text, onSelect}) {
  const {t} = useTranslation();
  const emptyKey = text.trim() ? 'editor.entries.noMatch' : 'editor.entries.prompt';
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
          // Without a parent to fill, it stays above the keyboard.
          <View>
            <EmptyState icon="magnify" title={t(`${emptyKey}.title`)} message={t(`${emptyKey}.message`)} />
          </View>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({message: {padding: spacing.xl}});
