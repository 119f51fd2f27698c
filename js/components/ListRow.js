import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import {Icon} from './Icon';
import {IconBadge} from './IconBadge';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useIsLargeText} from './useIsLargeText';

/**
 * A row of a CardList or GroupedList. `leading` replaces the icon, `trailing` is shown before the chevron, and
 * `action` is a separate control that replaces the chevron. With large text, a wide one of either moves below the text,
 * and the icon is omitted so that a long word fits.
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
  const isLargeText = useIsLargeText();
  const lineFactor = isLargeText ? 2 : 1;
  return (
    <View style={[styles.row, isLargeText && styles.wrapping]}>
      <Container style={[styles.content, isLargeText && styles.wide]} {...props}>
        {leading ?? (icon && !isLargeText && <IconBadge icon={icon} tone={tone} />)}
        <View style={[styles.body, isLargeText && styles.wrapping]}>
          <View style={[styles.texts, isLargeText && styles.wide]}>
            <Text weight="semibold" color={titleColor} numberOfLines={3 * lineFactor}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="secondary" color="muted" numberOfLines={subtitleLineCount * lineFactor}>
                {subtitle}
              </Text>
            )}
            {children}
          </View>
          {trailing}
        </View>
        {props.onPress && hasChevron && <Icon name="chevron-right" size={22} color="muted" />}
      </Container>
      {action && <View style={[styles.action, isLargeText && styles.wrappingAction]}>{action}</View>}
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
  body: {flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.md, rowGap: spacing.xs},
  texts: {flex: 1},
  action: {paddingRight: spacing.sm},
  wrapping: {flexWrap: 'wrap'},
  wide: {minWidth: '72%'},
  wrappingAction: {marginLeft: 'auto', paddingVertical: spacing.sm},
});
