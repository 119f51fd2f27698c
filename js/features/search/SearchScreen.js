import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {OfflineBanner} from '../../components/Notice';
import {QueryView} from '../../components/QueryView';
import {ContentColumn, Screen} from '../../components/Screen';
import {BackButton} from '../../components/ScreenHeader';
import {SearchField} from '../../components/SearchField';
import {useOpenTarget} from '../../components/useOpenTarget';
import {useConnectivityStore} from '../../state/connectivityStore';
import {contentColumn, spacing} from '../../theme';
import {MAX_QUERY_LENGTH, MIN_QUERY_LENGTH} from './parseQuery';
import {SearchResults} from './SearchResults';
import {SearchSuggestions} from './SearchSuggestions';
import {useRecentQueries, useSearchResult} from './useSearch';

function SearchOutcome({query, onOpen, onClear}) {
  const {t} = useTranslation();
  return (
    <QueryView query={useSearchResult(query)}>
      {(result) =>
        result.groups.length > 0 ? (
          <SearchResults result={result} onOpen={onOpen} />
        ) : (
          <EmptyState
            icon="magnify"
            title={t('search.empty.title', {query: result.searchedText})}
            message={t('search.empty.message')}
            actionLabel={t('search.empty.action')}
            onAction={onClear}
          />
        )
      }
    </QueryView>
  );
}

export function SearchScreen() {
  const {t} = useTranslation();
  const openTarget = useOpenTarget();
  const {addRecentQuery} = useRecentQueries();
  const isOffline = useConnectivityStore(({isOnline, hasSyncFailed}) => !isOnline || hasSyncFailed);
  const [text, setText] = useState('');
  const query = text.trim();
  const isSearching = query.length >= MIN_QUERY_LENGTH;

  function openResult(targetId) {
    addRecentQuery(query);
    openTarget(targetId);
  }

  return (
    <Screen>
      <View style={styles.header}>
        <BackButton />
        <SearchField
          autoFocus
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => isSearching && addRecentQuery(query)}
          placeholder={t('search.placeholder')}
          maxLength={MAX_QUERY_LENGTH}
          style={styles.field}
        />
      </View>
      {isSearching && isOffline && (
        <ContentColumn style={styles.banner}>
          <OfflineBanner message={t('search.offlineResults')} />
        </ContentColumn>
      )}
      {isSearching ? (
        <SearchOutcome query={query} onOpen={openResult} onClear={() => setText('')} />
      ) : (
        <SearchSuggestions onSelect={setText} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 6,
    paddingRight: spacing.lg,
    paddingVertical: 6,
  },
  field: {flex: 1},
  banner: {paddingVertical: spacing.xs},
});
