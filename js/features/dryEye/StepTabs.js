import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {contentColumn, createThemedStyles, MIN_TOUCH_SIZE, radii, spacing} from '../../theme';
import {STEPS} from './state/sections';

export function StepTabs({activeStep, onChange}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'dryEye.steps'});
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={t('label')} style={styles.tabs}>
      {STEPS.map((step, index) => (
        <Touchable
          key={step}
          role="tab"
          aria-selected={step === activeStep}
          onPress={() => onChange(step)}
          style={styles.tab}
        >
          <View style={[styles.bar, index <= STEPS.indexOf(activeStep) && styles.reachedBar]} />
          <Text
            variant="caption"
            weight={step === activeStep ? 'bold' : 'medium'}
            color={step === activeStep ? 'primary' : 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            adjustsFontSizeToFit
          >
            {t(step)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabs: {...contentColumn, flexDirection: 'row', gap: 6, marginTop: -6, paddingHorizontal: spacing.lg},
  tab: {flex: 1, minHeight: MIN_TOUCH_SIZE, gap: 6, paddingVertical: 6},
  bar: {height: 4, borderRadius: radii.round, backgroundColor: colors.outline},
  reachedBar: {backgroundColor: colors.primary},
}));
