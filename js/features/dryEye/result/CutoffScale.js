import {StyleSheet, View} from 'react-native';
import {radii, useTheme} from '../../../theme';

const MARKER_SIZE = 18;

/** A ring, or for OS a diamond that fits inside the ring, so that equal values hide neither eye. */
export function ScaleMarker({eye, size, style}) {
  const {colors} = useTheme();
  const ringStyle = {
    width: size,
    height: size,
    borderWidth: size / 5,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  };
  const diamondStyle = {
    width: size * 0.75,
    height: size * 0.75,
    borderWidth: size / 12,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  };
  return (
    <View style={[styles.marker, {width: size, height: size}, style]}>
      <View style={eye === 'os' ? [styles.diamond, diamondStyle] : [styles.ring, ringStyle]} />
    </View>
  );
}

/** A bar that is split at the cut-off into its normal and abnormal range, with a marker for each reading. */
export function CutoffScale({cutoffPosition, isLowAbnormal, readings}) {
  const {colors} = useTheme();
  const getColor = (isAbnormal) => (isAbnormal ? colors.chartWarning : colors.chartNormal);
  return (
    <View aria-hidden style={styles.scale}>
      <View
        style={[
          styles.range,
          styles.lowRange,
          {right: `${100 * (1 - cutoffPosition)}%`, backgroundColor: getColor(isLowAbnormal)},
        ]}
      />
      <View
        style={[
          styles.range,
          styles.highRange,
          {left: `${100 * cutoffPosition}%`, backgroundColor: getColor(!isLowAbnormal)},
        ]}
      />
      {readings.map(({eye, position}) => (
        <ScaleMarker
          key={String(eye)}
          eye={eye}
          size={MARKER_SIZE}
          style={[styles.positionedMarker, {left: `${100 * position}%`}]}
        />
      ))}
    </View>
  );
}

// The ranges extend half a marker past each end, so that a marker at either limit stays on the bar.
const styles = StyleSheet.create({
  scale: {height: MARKER_SIZE, justifyContent: 'center', marginHorizontal: MARKER_SIZE / 2},
  range: {position: 'absolute', height: 8, borderRadius: radii.round},
  lowRange: {left: -MARKER_SIZE / 2, marginRight: 1.5},
  highRange: {right: -MARKER_SIZE / 2, marginLeft: 1.5},
  marker: {alignItems: 'center', justifyContent: 'center'},
  positionedMarker: {position: 'absolute', marginLeft: -MARKER_SIZE / 2},
  ring: {borderRadius: radii.round},
  diamond: {borderRadius: 2, transform: [{rotate: '45deg'}]},
});
