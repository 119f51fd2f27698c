import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';

/** Buttons that share a line, and stack when their labels do not fit. */
export function ButtonRow({children}) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  cell: {flexGrow: 1, maxWidth: '100%'},
});
