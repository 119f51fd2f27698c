import {useTranslation} from 'react-i18next';
import {ChipRow} from '../../components/Chip';
import {CapSwatch} from './CapSwatch';
import {getFacetLabel, listFacetValues} from './facets';

export function FacetChips({facet, items, value, onChange}) {
  const {t} = useTranslation();
  const options = listFacetValues(items, facet).map((facetValue) => ({
    value: facetValue,
    label: getFacetLabel(facet, facetValue),
    leading: facet === 'capColor' ? <CapSwatch capColor={facetValue} /> : undefined,
  }));
  return (
    <ChipRow
      label={t(`library.facets.${facet}.label`)}
      options={[{value: null, label: t(`library.facets.${facet}.all`)}, ...options]}
      value={value ?? null}
      onChange={onChange}
    />
  );
}
