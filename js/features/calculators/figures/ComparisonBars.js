import {View} from 'react-native';
import {createThemedStyles, radii, spacing} from '../../../theme';
import {FigureText} from './FigureText';

const AXIS_PADDING_FACTOR = 1.1;

/** A bar from zero for each {label, value, valueLabel, isEmphasized}. */
export function ComparisonBars({bars}) {
  const styles = useStyles();
  const axisMax = AXIS_PADDING_FACTOR * Math.max(...bars.map((bar) => bar.value));
  return bars.map(({label, value, valueLabel, isEmphasized}) => (
    <View key={label} accessible style={styles.row}>
      <FigureText align="left" isEmphasized={isEmphasized} style={styles.label}>
        {label}
      </FigureText>
      <View style={styles.track}>
        <View style={[styles.bar, isEmphasized && styles.emphasizedBar, {width: `${(100 * value) / axisMax}%`}]} />
      </View>
      <FigureText variant="secondary" align="right" isEmphasized style={styles.value}>
        {valueLabel}
      </FigureText>
    </View>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  label: {width: 94},
  track: {flex: 1, borderRadius: radii.round, backgroundColor: colors.surfaceVariant},
  bar: {height: 12, borderRadius: radii.round, backgroundColor: colors.chartMuted},
  emphasizedBar: {backgroundColor: colors.primary},
  value: {width: 38},
}));
