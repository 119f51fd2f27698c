import {View} from 'react-native';
import {createThemedStyles, radii, spacing} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A CardList row that toggles a boolean. `detail` is a short value beside the switch, such as its points. */
export function SwitchRow({label, description, detail, value, onChange}) {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-checked={Boolean(value)} onPress={() => onChange(!value)} style={styles.row}>
      <View style={styles.texts}>
        <Text>{label}</Text>
        {Boolean(description) && (
          <Text variant="secondary" color="muted">
            {description}
          </Text>
        )}
      </View>
      {Boolean(detail) && (
        <Text variant="secondary" color="muted">
          {detail}
        </Text>
      )}
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={[styles.thumb, value && styles.activeThumb]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1},
  track: {
    width: 46,
    height: 28,
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  activeTrack: {alignItems: 'flex-end', paddingHorizontal: 3, backgroundColor: colors.primary},
  thumb: {width: 18, height: 18, borderRadius: radii.round, backgroundColor: colors.control},
  activeThumb: {width: 22, height: 22, backgroundColor: colors.onPrimary},
}));
