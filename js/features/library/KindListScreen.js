import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {EntryRow, getEntryKey} from '../../components/EntryRow';
import {GroupedList} from '../../components/GroupedList';
import {QueryView} from '../../components/QueryView';
import {ContentColumn, Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SearchField} from '../../components/SearchField';
import {createTextFilter} from '../../database/search/filterByText';
import {spacing} from '../../theme';
import {useContentItems} from '../reference/useContentItems';

function FilteredList({items, query, onClear}) {
  const {t} = useTranslation();
  const filterItems = useMemo(() => createTextFilter(items), [items]);
  const matchingItems = filterItems(query);
  if (matchingItems.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title={t('search.empty.title', {query})}
        message={t('search.empty.message')}
        actionLabel={t('search.empty.action')}
        onAction={onClear}
      />
    );
  }
  return (
    <GroupedList
      sections={[{items: matchingItems}]}
      getItemKey={getEntryKey}
      renderItem={(item) => <EntryRow entry={item} />}
    />
  );
}

export function KindListScreen({route}) {
  const {kind} = route.params;
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <Screen>
      <ScreenHeader title={t(`taxonomy.kinds.${kind}.plural`)} />
      <ContentColumn style={styles.filter}>
        <SearchField value={query} onChangeText={setQuery} placeholder={t('common.filterList')} />
      </ContentColumn>
      <QueryView query={useContentItems(kind)}>
        {(items) => <FilteredList items={items} query={query} onClear={() => setQuery('')} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({filter: {paddingBottom: spacing.sm}});
