import {useTranslation} from 'react-i18next';
import upperFirst from 'lodash/upperFirst';
import {Button} from '../../components/Button';
import {Chip, ChipGroup} from '../../components/Chip';
import {GroupLabel} from '../../components/SectionTitle';
import {Sheet} from '../../components/Sheet';

function ChipChoice({title, values, selectedValue, formatValue, onChange}) {
  return (
    <>
      <GroupLabel title={title} />
      <ChipGroup role="radiogroup" aria-label={title}>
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
      </ChipGroup>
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
      <ChipChoice
        title={t('atlas.filters.modality')}
        values={facets.modalities}
        selectedValue={filter.modality}
        formatValue={(modality) => t(`taxonomy.modalities.${modality}`)}
        onChange={(modality) => onChange({modality})}
      />
      <ChipChoice
        title={t('atlas.filters.tag')}
        values={facets.tags}
        selectedValue={filter.tag}
        formatValue={upperFirst}
        onChange={(tag) => onChange({tag})}
      />
    </Sheet>
  );
}
