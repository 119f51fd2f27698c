import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import {Icon} from './Icon';
import {IconBadge} from './IconBadge';
import {Text} from './Text';
import {Touchable} from './Touchable';

/**
 * A row of a CardList or GroupedList. `leading` replaces the icon, `trailing` is shown before the chevron, and
 * `action` is a separate control that replaces the chevron.
 */
export function ListRow({
  title,
  subtitle,
  subtitleLineCount = 2,
  icon,
  tone,
  titleColor,
  leading,
  trailing,
  action,
  hasChevron = !action,
  children,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Container style={styles.content} {...props}>
        {leading ?? (icon && <IconBadge icon={icon} tone={tone} />)}
        <View style={styles.texts}>
          <Text weight="semibold" color={titleColor} numberOfLines={3}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="secondary" color="muted" numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {trailing}
        {props.onPress && hasChevron && <Icon name="chevron-right" size={22} color="muted" />}
      </Container>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  content: {
    flex: 1,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
    paddingRight: spacing.md,
    paddingVertical: 10,
  },
  texts: {flex: 1},
  action: {paddingRight: spacing.sm},
});
