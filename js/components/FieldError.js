import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

export function FieldError({message, style}) {
  useAnnouncement(message);
  return (
    <View role="alert" aria-live="polite" style={[styles.row, style]}>
      <Icon name="alert-circle-outline" size={16} color="error" style={styles.icon} />
      <Text variant="secondary" weight="medium" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.xs},
  icon: {marginTop: 1},
  message: {flex: 1},
});
