import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {spacing} from '../../theme';

/** A label over the lower left corner of a picture. */
export function PictureCaption({label}) {
  return (
    <View style={styles.position}>
      <Badge label={label} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.sm,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  badge: {flexShrink: 1},
});
