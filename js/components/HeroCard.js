import {View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import times from 'lodash/times';
import {createThemedStyles, radii, spacing, useTheme} from '../theme';

const PATTERN_RADIUS = 150;
const PUPIL_RADIUS = 46;
const FIBER_COUNT = 72;

// Coprime multipliers vary the fiber lengths without a visible repeat.
const FIBER_PATH = times(FIBER_COUNT, (index) => {
  const angle = (2 * Math.PI * index) / FIBER_COUNT;
  const formatPoint = (radius) => `${(radius * Math.cos(angle)).toFixed(1)} ${(radius * Math.sin(angle)).toFixed(1)}`;
  return `M${formatPoint(54 + ((index * 7) % 11))}L${formatPoint(104 + ((index * 13) % 37))}`;
}).join('');

/** A brand-colored surface with the iris pattern. Text on it uses the colors onBrand and onBrandMuted. */
export function HeroCard({style, children}) {
  const {colors} = useTheme();
  const styles = useStyles();
  const size = 2 * PATTERN_RADIUS;
  return (
    <View style={[styles.card, style]}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox={`${-PATTERN_RADIUS} ${-PATTERN_RADIUS} ${size} ${size}`}
        style={styles.pattern}
      >
        <G fill="none" stroke={colors.accent} strokeOpacity={0.16} strokeLinecap="round">
          <Circle r={PUPIL_RADIUS} strokeWidth={2} />
          <Path d={FIBER_PATH} strokeWidth={1.4} />
          <Circle r={PATTERN_RADIUS - 4} strokeWidth={1} />
        </G>
      </Svg>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {gap: spacing.xs, padding: 18, borderRadius: radii.card, backgroundColor: colors.brand, overflow: 'hidden'},
  pattern: {position: 'absolute', top: 70 - PATTERN_RADIUS, right: 60 - PATTERN_RADIUS, pointerEvents: 'none'},
}));
