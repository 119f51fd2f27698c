import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getEntryKey} from '../../components/EntryRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useReferenceQuery} from '../../state/useReferenceQuery';
import {spacing} from '../../theme';
import {FilterBar} from './FilterBar';
import {FilteredList} from './FilteredList';
import {UrgencyRow} from './kindRows';
import {groupOnCallItems, listOnCallItems, ON_CALL_KINDS} from './onCallItems';
import {createRankedFilter} from './rankedFilter';
import {groupInOrder} from './sections';
import {TimeCriticalTiles} from './TimeCriticalTiles';

function OnCallList({items}) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState('wiki');
  const searchItems = useMemo(() => createRankedFilter(items), [items]);
  const isSearching = query.trim() !== '';
  const getKindTitle = (value) => t(`library.onCall.kinds.${value}`);
  const sections = isSearching
    ? groupInOrder(searchItems(query), 'kind', ON_CALL_KINDS, getKindTitle)
    : groupOnCallItems(items, kind);

  return (
    <>
      <FilterBar query={query} onChangeQuery={setQuery} placeholder={t('library.onCall.placeholder')}>
        {!isSearching && (
          <SegmentedControl
            label={t('library.onCall.kind')}
            options={ON_CALL_KINDS.map((value) => ({value, label: getKindTitle(value)}))}
            value={kind}
            onChange={setKind}
            style={styles.kinds}
          />
        )}
      </FilterBar>
      <FilteredList
        sections={sections}
        filterKey={`${kind}:${query}`}
        getItemKey={getEntryKey}
        renderItem={(item) => <UrgencyRow item={item} />}
        ListHeaderComponent={kind === 'wiki' && !isSearching ? TimeCriticalTiles : null}
        onClearFilters={() => setQuery('')}
      />
    </>
  );
}

export function OnCallScreen() {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('library.onCall.title')} />
      <QueryView query={useReferenceQuery(['onCallItems'], listOnCallItems)}>
        {(items) => <OnCallList items={items} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({kinds: {marginHorizontal: spacing.lg, marginTop: spacing.xs}});
