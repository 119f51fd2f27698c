import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';

export function BadgeRow({children}) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({row: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs}});
