import {StyleSheet} from 'react-native';
import {ContentColumn} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {spacing} from '../../theme';

/** The query field above a list. Its children are further filters, which add their own gutter. */
export function FilterBar({query, onChangeQuery, placeholder, children}) {
  return (
    <ContentColumn hasGutter={false} style={styles.bar}>
      <SearchField value={query} onChangeText={onChangeQuery} placeholder={placeholder} style={styles.field} />
      {children}
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  bar: {gap: 0, paddingBottom: spacing.xs},
  field: {marginHorizontal: spacing.lg, marginBottom: spacing.xs},
});
