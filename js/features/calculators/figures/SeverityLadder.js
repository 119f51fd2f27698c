import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {spacing, useTheme} from '../../../theme';
import {FigureText} from './FigureText';

const MIN_STEP_HEIGHT = 8;
const MAX_STEP_HEIGHT = 32;

/** Rising steps of {label, color}, with a pointer on the one at `activeIndex`. */
export function SeverityLadder({steps, activeIndex}) {
  const {colors} = useTheme();
  const stepRise = (MAX_STEP_HEIGHT - MIN_STEP_HEIGHT) / (steps.length - 1);
  return (
    <View accessible role="img" aria-label={steps[activeIndex].label} style={styles.ladder}>
      {steps.map(({label, color}, index) => {
        const isActive = index === activeIndex;
        const shape = {height: MIN_STEP_HEIGHT + index * stepRise, backgroundColor: colors[color]};
        return (
          <View key={label} style={styles.column}>
            <View style={styles.stepArea}>
              {isActive && <Icon name="triangle-down" size={10} style={styles.pointer} />}
              <View style={[styles.step, shape, !isActive && styles.inactiveStep]} />
            </View>
            <FigureText isEmphasized={isActive} style={styles.label}>
              {label}
            </FigureText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  ladder: {flexDirection: 'row', gap: spacing.xs},
  column: {flex: 1, gap: spacing.xs},
  stepArea: {height: MAX_STEP_HEIGHT + 12, justifyContent: 'flex-end', gap: 2},
  pointer: {alignSelf: 'center'},
  step: {borderRadius: 2, borderTopLeftRadius: 6, borderTopRightRadius: 6},
  inactiveStep: {opacity: 0.28},
  label: {marginHorizontal: -spacing.xs},
});
