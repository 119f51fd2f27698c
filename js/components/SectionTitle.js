import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, spacing} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** The heading of a main section, with an optional text action. */
export function SectionTitle({title, actionLabel, onAction}) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {onAction && (
        <Touchable aria-label={`${actionLabel}: ${title}`} onPress={onAction} style={styles.action}>
          <Text weight="semibold" color="primary">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** The quiet heading above a card or a group of controls. */
export function GroupLabel({title, style}) {
  return (
    <Text role="heading" variant="secondary" weight="semibold" color="muted" style={[styles.groupLabel, style]}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginTop: spacing.xs, marginBottom: -2, paddingHorizontal: 2},
  title: {flex: 1},
  action: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: -11, paddingLeft: spacing.lg},
  groupLabel: {marginTop: spacing.xs, marginBottom: -2, paddingHorizontal: 2},
});
