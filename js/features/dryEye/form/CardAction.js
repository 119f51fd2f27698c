import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {MIN_TOUCH_SIZE, spacing} from '../../../theme';

export function CardAction({icon, label, style, ...props}) {
  return (
    <Touchable style={[styles.action, style]} {...props}>
      <Icon name={icon} size={18} color="primary" />
      <Text variant="secondary" weight="semibold" color="primary" style={styles.actionLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

export function CardActions({children}) {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: 14,
  },
  action: {minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6},
  actionLabel: {flexShrink: 1},
});
