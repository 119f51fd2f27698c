import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, useWindowDimensions, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {SearchField} from '../../components/SearchField';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {createThemedStyles, radii, spacing} from '../../theme';
import {filterCountryCodes, getCountryName} from './countries';

function CountryList({value, onSelect}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  // A constant height keeps the search field still while the list gets shorter.
  const minHeight = useWindowDimensions().height;
  const codes = filterCountryCodes(query);
  return (
    <View style={[styles.list, {minHeight}]}>
      <SearchField autoFocus value={query} onChangeText={setQuery} placeholder={t('account.country.search')} />
      {codes.length === 0 ? (
        <Text color="muted" align="center">
          {t('account.country.noMatch')}
        </Text>
      ) : (
        <View role="radiogroup" aria-label={t('account.fields.country')}>
          {codes.map((code) => (
            <Touchable
              key={code}
              role="radio"
              aria-checked={code === value}
              onPress={() => onSelect(code)}
              style={[styles.row, code === value && styles.selected]}
            >
              <Text variant="article" style={styles.name}>
                {getCountryName(code)}
              </Text>
              {code === value && <Icon name="check" size={20} color="primary" />}
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

/** Shows the country with the ISO code `value`, and opens a searchable list. */
export function CountryField({label, value, onChange}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const text = value ? getCountryName(value) : t('account.country.placeholder');

  function openList() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectCountry(code) {
    onChange(code);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable aria-label={`${label}: ${text}`} onPress={openList} style={[styles.row, styles.field]}>
        <Text variant="article" color={value ? 'text' : 'muted'} style={styles.name}>
          {text}
        </Text>
        <Icon name="chevron-down" size={22} color="muted" />
      </Touchable>
      <Sheet title={label} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <CountryList value={value} onSelect={selectCountry} />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: {gap: spacing.md},
  row: {minHeight: 48, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 14, borderRadius: radii.tile},
  field: {borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface},
  selected: {backgroundColor: colors.primaryContainer},
  name: {flex: 1, paddingVertical: spacing.sm},
}));
