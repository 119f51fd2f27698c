import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Button} from '../../components/Button';
import {OptionGrid} from '../../components/OptionGrid';
import {SearchField} from '../../components/SearchField';
import {Text} from '../../components/Text';
import {createTextFilter} from '../../database/search/filterByText';

const MAX_TILE_COUNT = 12;

function Tiles({families, selectedFamily, onSelect}) {
  const {t} = useTranslation();
  return (
    <OptionGrid
      label={t('codes.convert.chooseOne')}
      options={families.map(({key, label, title}) => ({value: key, label, description: title}))}
      value={selectedFamily?.key}
      onChange={onSelect}
      columnCount={1}
    />
  );
}

function FilteredTiles({families, selectedFamily, onSelect}) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const filterFamilies = useMemo(
    () => createTextFilter(families, ({codes, title}) => [...codes, title].join(' ')),
    [families],
  );
  const matches = filterFamilies(query);

  function selectFamily(key) {
    Keyboard.dismiss();
    onSelect(key);
  }

  if (selectedFamily) {
    return (
      <>
        <Tiles families={[selectedFamily]} selectedFamily={selectedFamily} onSelect={onSelect} />
        <Button
          variant="tonal"
          isCompact
          label={t('codes.convert.chooseAnother')}
          onPress={() => onSelect(undefined)}
        />
      </>
    );
  }
  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('codes.convert.filterChoices')} />
      <Text aria-live="polite" variant="secondary" color="muted">
        {matches.length > MAX_TILE_COUNT
          ? t('codes.convert.choiceLimit', {limit: MAX_TILE_COUNT, total: matches.length})
          : t('codes.convert.choiceCount', {count: matches.length})}
      </Text>
      <Tiles families={matches.slice(0, MAX_TILE_COUNT)} onSelect={selectFamily} />
    </>
  );
}

/** Tiles for one choice among families. A long list gets a filter, and only its first matches are rendered. */
export function FamilyTiles(props) {
  return props.families.length > MAX_TILE_COUNT ? <FilteredTiles {...props} /> : <Tiles {...props} />;
}
