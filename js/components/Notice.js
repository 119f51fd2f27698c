import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, radii, spacing, useTheme} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useIsLargeText} from './useIsLargeText';

const DEFAULT_ICONS = {error: 'alert-outline', warning: 'alert-outline', success: 'check-circle-outline'};

/** An inline message on its tone, with an optional text action. */
export function Notice({tone = 'neutral', icon, title, message, actionLabel, onAction, style}) {
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View role="status" style={[styles.notice, {backgroundColor: colors[`${tone}Container`]}, style]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-outline'} size={18} color={tone} />
      <View style={[styles.body, isLargeText && styles.wrapping]}>
        <View style={[styles.texts, isLargeText && styles.fullWidth]}>
          {Boolean(title) && (
            <Text weight="semibold" color={tone}>
              {title}
            </Text>
          )}
          <Text variant="secondary" weight="medium" color={tone}>
            {message}
          </Text>
        </View>
        {onAction && (
          <Touchable onPress={() => onAction()} style={styles.action}>
            <Text variant="secondary" weight="bold" color={tone}>
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

export function OfflineBanner(props) {
  return <Notice icon="cloud-off-outline" {...props} />;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
  },
  body: {flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: 10},
  wrapping: {flexWrap: 'wrap'},
  texts: {flex: 1, paddingVertical: 10},
  fullWidth: {minWidth: '100%'},
  action: {minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center'},
});
