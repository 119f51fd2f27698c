import clamp from 'lodash/clamp';
import {View} from 'react-native';
import {createThemedStyles, radii, spacing, useTheme} from '../../../theme';
import {FigureText} from './FigureText';

const MARKER_SIZE = 18;
const TRACK_HEIGHT = 8;

/**
 * Equal-width bands of {label, rangeLabel, from, to, color}, with a marker at `value` inside the band at
 * `activeIndex`. The caller picks the band, so the marker cannot disagree with the result at a threshold.
 */
export function RiskScale({bands, activeIndex, value}) {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.scale}>
      {bands.map(({label, rangeLabel, from, to, color}, index) => (
        <View key={label} accessible style={styles.band}>
          <View style={[styles.track, {backgroundColor: colors[color]}]}>
            {index === activeIndex && (
              <View style={styles.markerRange}>
                <View style={[styles.marker, {left: `${100 * clamp((value - from) / (to - from), 0, 1)}%`}]} />
              </View>
            )}
          </View>
          <FigureText isEmphasized={index === activeIndex}>{label}</FigureText>
          <FigureText>{rangeLabel}</FigureText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scale: {flexDirection: 'row', gap: 3},
  band: {flex: 1},
  track: {height: TRACK_HEIGHT, marginVertical: spacing.sm, borderRadius: radii.round},
  markerRange: {marginRight: MARKER_SIZE},
  marker: {
    position: 'absolute',
    top: (TRACK_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.round,
    borderWidth: 4,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
}));
