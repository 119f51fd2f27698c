import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import {Card} from './Card';
import {IconBadge} from './IconBadge';
import {Text} from './Text';

export const LINK_TILE_MIN_WIDTH = 155;

/** A Grid cell that opens a screen. */
export function LinkTile({icon, tone, title, subtitle, onPress}) {
  return (
    <Card isPadded={false} onPress={onPress} style={styles.tile}>
      <IconBadge icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text weight="semibold">{title}</Text>
        <Text variant="secondary" color="muted">
          {subtitle}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 11,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  texts: {flex: 1},
});
