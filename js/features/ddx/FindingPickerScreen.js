import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {CheckboxRow} from '../../components/CheckboxRow';
import {ChipRow} from '../../components/Chip';
import {BottomBar, Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {FilterBar} from '../library/FilterBar';
import {FilteredList} from '../library/FilteredList';
import {createRankedFilter} from '../library/rankedFilter';
import {groupInOrder} from '../library/sections';
import {toggleFinding, usePresentationStore} from './presentationStore';
import {FINDING_GROUP_IDS, FINDINGS, joinFindingLabels} from './vocabulary';

const getFindingKey = ({id}) => id;

const searchFindings = createRankedFilter(FINDINGS, {
  getTitle: ({label}) => label,
  getText: ({label, aliases}) => [label, ...aliases].join(' '),
});

export function FindingPickerScreen({navigation}) {
  const {t} = useTranslation();
  const findingIds = usePresentationStore((presentation) => presentation.findingIds);
  const [query, setQuery] = useState('');
  const [groupId, setGroupId] = useState(null);
  const isSearching = query.trim() !== '';
  const getGroupTitle = (id) => t(`ddx.groups.${id}`);
  const groupOptions = [
    {value: null, label: t('common.all')},
    ...FINDING_GROUP_IDS.map((value) => ({value, label: getGroupTitle(value)})),
  ];
  const groupFindings = FINDINGS.filter((finding) => !groupId || finding.groupId === groupId);
  const sections = isSearching
    ? [{items: searchFindings(query)}]
    : groupInOrder(groupFindings, 'groupId', FINDING_GROUP_IDS, getGroupTitle);

  // Clearing the query leaves the field ready for the next finding.
  function selectFinding(findingId) {
    toggleFinding(findingId);
    setQuery('');
  }

  return (
    <Screen>
      <ScreenHeader title={t('ddx.picker.title')} />
      <FilterBar query={query} onChangeQuery={setQuery} placeholder={t('ddx.picker.search')}>
        {!isSearching && (
          <ChipRow label={t('ddx.picker.group')} options={groupOptions} value={groupId} onChange={setGroupId} />
        )}
      </FilterBar>
      <FilteredList
        sections={sections}
        filterKey={`${groupId}:${query}`}
        getItemKey={getFindingKey}
        renderItem={({id, label}) => (
          <CheckboxRow title={label} value={findingIds.includes(id)} onChange={() => selectFinding(id)} />
        )}
        onClearFilters={() => setQuery('')}
      />
      <BottomBar>
        <View style={styles.footer}>
          <View aria-live="polite" style={styles.selection}>
            <Text weight="semibold">{t('ddx.picker.selectedCount', {count: findingIds.length})}</Text>
            {findingIds.length > 0 && (
              <Text variant="secondary" color="muted" numberOfLines={1}>
                {joinFindingLabels([...findingIds].reverse())}
              </Text>
            )}
          </View>
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </View>
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  selection: {flex: 1},
});
