import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';

/** Wraps its chips onto as many lines as they need. */
export function ChipGroup({children}) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm}});
