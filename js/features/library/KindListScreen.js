import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {getEntryKey} from '../../components/EntryRow';
import {Notice} from '../../components/Notice';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useContentItems} from '../reference/useContentItems';
import {FacetChips} from './FacetChips';
import {filterByFacets} from './facets';
import {FilterBar} from './FilterBar';
import {FilteredList} from './FilteredList';
import {getKindLayout} from './kindLayouts';
import {createRankedFilter} from './rankedFilter';

function KindList({kind, items}) {
  const {t} = useTranslation();
  const {Row, facets, hasIndex, groupItems} = getKindLayout(kind);
  const [query, setQuery] = useState('');
  const [selection, setSelection] = useState({});
  const searchItems = useMemo(() => createRankedFilter(items), [items]);
  const isSearching = query.trim() !== '';
  const sections = isSearching
    ? [{items: filterByFacets(searchItems(query), selection)}]
    : groupItems(filterByFacets(items, selection));

  function clearFilters() {
    setQuery('');
    setSelection({});
  }

  return (
    <>
      <FilterBar
        query={query}
        onChangeQuery={setQuery}
        placeholder={t([`library.placeholders.${kind}`, 'common.filterList'])}
      >
        {facets.map((facet) => (
          <FacetChips
            key={facet}
            facet={facet}
            items={items}
            value={selection[facet]}
            onChange={(value) => setSelection({...selection, [facet]: value})}
          />
        ))}
      </FilterBar>
      <FilteredList
        sections={sections}
        filterKey={JSON.stringify([query, selection])}
        hasIndex={hasIndex && !isSearching}
        getItemKey={getEntryKey}
        renderItem={(item) => <Row item={item} />}
        ListHeaderComponent={selection.capColor ? <Notice message={t('library.capColorNotice')} /> : null}
        onClearFilters={clearFilters}
      />
    </>
  );
}

export function KindListScreen({route, navigation}) {
  const {kind} = route.params;
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t([`taxonomy.kinds.${kind}.plural`, 'common.tabs.Reference'])} />
      <QueryView query={useContentItems(kind)}>
        {(items) =>
          items.length > 0 ? (
            <KindList key={kind} kind={kind} items={items} />
          ) : (
            <EmptyState
              icon="bookshelf"
              title={t('library.empty.title')}
              message={t('library.empty.message')}
              actionLabel={t('search.title')}
              onAction={() => navigation.navigate('Search')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
