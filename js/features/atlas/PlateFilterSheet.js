import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import upperFirst from 'lodash/upperFirst';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {GroupLabel} from '../../components/SectionTitle';
import {Sheet} from '../../components/Sheet';
import {spacing} from '../../theme';

function ChipGroup({title, values, selectedValue, formatValue, onChange}) {
  return (
    <>
      <GroupLabel title={title} />
      <View role="radiogroup" aria-label={title} style={styles.chips}>
        {values.map((value) => {
          const isSelected = value === selectedValue;
          return (
            <Chip
              key={value}
              role="radio"
              aria-checked={isSelected}
              isSelected={isSelected}
              label={formatValue(value)}
              onPress={() => onChange(isSelected ? null : value)}
            />
          );
        })}
      </View>
    </>
  );
}

export function PlateFilterSheet({facets, filter, matchCount, onChange, onClose, isVisible}) {
  const {t} = useTranslation();
  return (
    <Sheet
      title={t('atlas.filters.title')}
      isVisible={isVisible}
      onClose={onClose}
      footer={<Button label={t('atlas.filters.show', {count: matchCount})} onPress={onClose} />}
    >
      <ChipGroup
        title={t('atlas.filters.modality')}
        values={facets.modalities}
        selectedValue={filter.modality}
        formatValue={(modality) => t(`taxonomy.modalities.${modality}`)}
        onChange={(modality) => onChange({modality})}
      />
      <ChipGroup
        title={t('atlas.filters.tag')}
        values={facets.tags}
        selectedValue={filter.tag}
        formatValue={upperFirst}
        onChange={(tag) => onChange({tag})}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm}});
