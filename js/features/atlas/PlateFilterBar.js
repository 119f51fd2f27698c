import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import upperFirst from 'lodash/upperFirst';
import {Chip, ChipGroup, ChipRow} from '../../components/Chip';
import {ContentColumn} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {spacing} from '../../theme';

function ActiveFilterChip({label, onRemove}) {
  const {t} = useTranslation();
  return (
    <Chip
      label={label}
      aria-label={t('atlas.filters.remove', {label})}
      trailingIcon="close"
      isSelected
      onPress={onRemove}
    />
  );
}

/** The query field, the regions and the active modality and tag. onChange receives the changed keys of filter. */
export function PlateFilterBar({regions, filter: {query, region, modality, tag}, isSearching, placeholder, onChange}) {
  const {t} = useTranslation();
  const regionOptions = [
    {value: null, label: t('common.all')},
    ...regions.map((value) => ({value, label: t(`taxonomy.regions.${value}`)})),
  ];
  return (
    <ContentColumn hasGutter={false} style={styles.bar}>
      {isSearching && (
        <SearchField
          autoFocus
          value={query}
          onChangeText={(text) => onChange({query: text})}
          placeholder={placeholder}
          style={styles.search}
        />
      )}
      <ChipRow
        label={t('atlas.filters.region')}
        options={regionOptions}
        value={region}
        onChange={(value) => onChange({region: value})}
      />
      <ChipGroup style={styles.activeFilters}>
        {modality && (
          <ActiveFilterChip label={t(`taxonomy.modalities.${modality}`)} onRemove={() => onChange({modality: null})} />
        )}
        {tag && <ActiveFilterChip label={upperFirst(tag)} onRemove={() => onChange({tag: null})} />}
      </ChipGroup>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  bar: {gap: 0, paddingBottom: 2},
  search: {marginHorizontal: spacing.lg, marginBottom: spacing.xs},
  activeFilters: {paddingHorizontal: spacing.lg},
});
