import {View} from 'react-native';
import {createThemedStyles} from '../../../theme';
import {FigureText} from './FigureText';

const MAX_BAR_HEIGHT = 40;
const MIN_BAR_HEIGHT = 2;

/** A column for each {label, percent}, with the likeliest emphasized. */
export function OutcomeBars({outcomes}) {
  const styles = useStyles();
  const maxPercent = Math.max(1, ...outcomes.map((outcome) => outcome.percent));
  return (
    <View style={styles.chart}>
      {outcomes.map(({label, percent}) => {
        const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * percent) / maxPercent);
        return (
          <View key={label} accessible style={styles.column}>
            <FigureText isEmphasized>{percent}%</FigureText>
            <View style={[styles.bar, percent === maxPercent && styles.likeliest, {height}]} />
            <FigureText style={styles.label}>{label}</FigureText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: {flexDirection: 'row', alignItems: 'flex-end', gap: 6},
  column: {flex: 1, gap: 2},
  bar: {borderRadius: 2, borderTopLeftRadius: 6, borderTopRightRadius: 6, backgroundColor: colors.chartMuted},
  label: {marginHorizontal: -6},
  likeliest: {backgroundColor: colors.primary},
}));
