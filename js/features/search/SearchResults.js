import {useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import sum from 'lodash/sum';
import {ChipRow} from '../../components/Chip';
import {GroupedList} from '../../components/GroupedList';
import {ContentColumn} from '../../components/Screen';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useListEntries} from '../../state/useListEntries';
import {MIN_TOUCH_SIZE, spacing} from '../../theme';
import {parseQuery} from './parseQuery';
import {MAX_GROUP_RESULT_COUNT} from './searchReference';
import {SearchResultRow} from './SearchResultRow';
import {useAllResultIds} from './useSearch';

const getRowKey = (row) => row.targetId ?? 'showAll';

function formatResultCount(idLists) {
  const isTruncated = idLists.some((ids) => ids.length === MAX_GROUP_RESULT_COUNT);
  return `${sum(idLists.map((ids) => ids.length))}${isTruncated ? '+' : ''}`;
}

export function SearchResults({result: {searchedText, isCorrected, groups}, onOpen}) {
  const {t} = useTranslation();
  const [groupName, setGroupName] = useState(null);
  const selectedGroup = groups.find(({name}) => name === groupName);
  const allIds = useAllResultIds(searchedText);
  const selectedEntries = useListEntries(allIds?.[groupName], {enabled: Boolean(allIds?.[groupName])}).data;
  const tokens = useMemo(() => parseQuery(searchedText).flatMap((spelling) => spelling.tokens), [searchedText]);
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [searchedText, groupName]);

  const getGroupTitle = (name) => t(`taxonomy.kinds.${name}.plural`);
  const appendCount = (label, names) =>
    allIds ? `${label} ${formatResultCount(names.map((name) => allIds[name] ?? []))}` : label;
  const groupNames = groups.map(({name}) => name);
  const chipOptions = [
    {value: null, label: appendCount(t('common.all'), groupNames)},
    ...groupNames.map((name) => ({value: name, label: appendCount(getGroupTitle(name), [name])})),
  ];
  const sections = selectedGroup
    ? [{title: getGroupTitle(groupName), items: selectedEntries ?? selectedGroup.entries}]
    : groups.map(({name, entries, hasMore}) => ({
        title: getGroupTitle(name),
        items: hasMore ? [...entries, {groupName: name}] : entries,
      }));

  function renderRow(row) {
    if (row.targetId) {
      return <SearchResultRow entry={row} tokens={tokens} onOpen={onOpen} />;
    }
    return (
      <Touchable onPress={() => setGroupName(row.groupName)} style={styles.showAll}>
        <Text weight="semibold" color="primary">
          {appendCount(t('search.showAll'), [row.groupName])}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <ContentColumn hasGutter={false} style={styles.filters}>
        <ChipRow
          label={t('search.filterByKind')}
          options={chipOptions}
          value={selectedGroup ? groupName : null}
          onChange={setGroupName}
        />
        {isCorrected && (
          <Text color="muted" aria-live="polite" style={styles.correction}>
            {t('search.showingResultsFor')} <Text weight="semibold">{searchedText}</Text>
          </Text>
        )}
      </ContentColumn>
      <GroupedList ref={listRef} sections={sections} getItemKey={getRowKey} renderItem={renderRow} />
    </>
  );
}

const styles = StyleSheet.create({
  filters: {gap: spacing.xs, paddingTop: spacing.xs},
  correction: {paddingHorizontal: 18},
  showAll: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 14},
});
