import countryNames from 'i18n-iso-countries/langs/en.json';
import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';
import {createTextFilter} from '../../database/search/filterByText';

// The library lists the formal name of these countries first.
const COMMON_NAMES = {
  CN: 'China',
  GM: 'Gambia',
  IR: 'Iran',
  LA: 'Laos',
  MD: 'Moldova',
  MK: 'North Macedonia',
  PS: 'Palestine',
  RU: 'Russia',
  SY: 'Syria',
  TW: 'Taiwan',
  TZ: 'Tanzania',
  US: 'United States',
};

const listNames = (code) => [COMMON_NAMES[code] ?? [], countryNames.countries[code] ?? code].flat();

export const getCountryName = (code) => listNames(code)[0];

/** Returns the ISO codes of the countries that have a name matching the query, in name order. */
export const filterCountryCodes = createTextFilter(
  sortBy(Object.keys(countryNames.countries), (code) => deburr(getCountryName(code))),
  (code) => listNames(code).join(' '),
);
