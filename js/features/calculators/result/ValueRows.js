import {StyleSheet, View} from 'react-native';
import {CardList} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';

/** A card of {label, value} rows. A value too long for its line moves below the label. */
export function ValueRows({rows}) {
  return (
    <CardList>
      {rows.map(({label, value}) => (
        <View key={label} accessible style={styles.row}>
          <Text color="muted" style={styles.text}>
            {label}
          </Text>
          <Text weight="semibold" style={styles.text}>
            {value}
          </Text>
        </View>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: {flexShrink: 1},
});
