import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CardList} from '../../components/Card';
import {Chip, ChipGroup} from '../../components/Chip';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {ScrollContent} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {Text} from '../../components/Text';
import {showSnackbar} from '../../state/snackbarStore';
import {spacing} from '../../theme';
import {useRecentQueries} from './useSearch';

export function SearchSuggestions({onSelect}) {
  const {t} = useTranslation();
  const {recentQueries, setRecentQueries} = useRecentQueries();

  function clearRecentQueries() {
    setRecentQueries([]);
    showSnackbar(t('search.recentCleared'), {label: t('common.undo'), onPress: () => setRecentQueries(recentQueries)});
  }

  return (
    <ScrollContent keyboardDismissMode="on-drag" contentStyle={styles.content}>
      {recentQueries.length > 0 && (
        <>
          <SectionTitle title={t('search.recent')} actionLabel={t('common.clear')} onAction={clearRecentQueries} />
          <CardList>
            {recentQueries.map((query) => (
              <ListRow
                key={query}
                title={query}
                leading={<Icon name="history" size={22} color="muted" />}
                onPress={() => onSelect(query)}
              />
            ))}
          </CardList>
        </>
      )}
      <SectionTitle title={t('search.examplesTitle')} />
      <Text color="muted">{t('search.hint')}</Text>
      <ChipGroup>
        {t('search.examples', {returnObjects: true}).map((example) => (
          <Chip key={example} label={example} onPress={() => onSelect(example)} />
        ))}
      </ChipGroup>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({content: {paddingTop: spacing.md}});
