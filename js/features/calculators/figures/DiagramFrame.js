import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {radii, spacing, useTheme} from '../../../theme';
import {FigureText} from './FigureText';

export const DIAGRAM_RADIUS = 46;
const SIZE = 2 * DIAGRAM_RADIUS + 4;

/** A disc whose SVG children are drawn around (0, 0), beside a legend of {label, value, color}. */
export function DiagramFrame({legend, children}) {
  const {colors} = useTheme();
  return (
    <View style={styles.row}>
      <Svg aria-hidden width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Circle r={DIAGRAM_RADIUS} fill={colors.surfaceVariant} stroke={colors.outline} />
        {children}
      </Svg>
      <View style={styles.legend}>
        {legend.map(({label, value, color}) => (
          <View key={label} accessible style={styles.entry}>
            <View style={[styles.swatch, {backgroundColor: colors[color]}]} />
            <FigureText variant="secondary" align="left" style={styles.label}>
              {label}
            </FigureText>
            <FigureText variant="secondary" isEmphasized>
              {value}
            </FigureText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  legend: {flex: 1, maxWidth: 320, gap: spacing.sm},
  entry: {flexDirection: 'row', alignItems: 'center', gap: 6},
  swatch: {width: 10, height: 10, borderRadius: radii.round},
  label: {flex: 1},
});
