import {View} from 'react-native';
import {createThemedStyles, radii} from '../theme';

/** A bar filled to `fraction` (0 to 1). Without a label it is decorative. */
export function ProgressBar({fraction, label, style}) {
  const styles = useStyles();
  const percent = Math.round(100 * fraction);
  const accessibilityProps = label
    ? {role: 'progressbar', 'aria-label': label, 'aria-valuemin': 0, 'aria-valuemax': 100, 'aria-valuenow': percent}
    : {'aria-hidden': true};
  return (
    <View accessible={Boolean(label)} style={[styles.track, style]} {...accessibilityProps}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {height: 6, borderRadius: radii.round, backgroundColor: colors.outline, overflow: 'hidden'},
  fill: {height: '100%', borderRadius: radii.round, backgroundColor: colors.primary},
}));
