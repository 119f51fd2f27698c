import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import clamp from 'lodash/clamp';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {BottomBar} from '../../../components/Screen';
import {Slider} from '../../../components/Slider';
import {Text} from '../../../components/Text';
import {createThemedStyles, spacing} from '../../../theme';
import {TestHeader} from '../run/TestHeader';
import {useIsLandscape} from '../useIsLandscape';
import {CARD, MIN_UNITS_PER_MM, NOMINAL_UNITS_PER_MM, orientCard} from './cardScale';
import {useCalibration} from './useCalibration';

// About 0.3 mm on the card's long edge.
const FINE_STEP = 0.02;

function CardOutline({card, unitsPerMm}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'visionTests.calibration'});
  const styles = useStyles();
  const size = {
    width: card.widthMm * unitsPerMm,
    height: card.heightMm * unitsPerMm,
    borderRadius: CARD.cornerRadiusMm * unitsPerMm,
  };
  return (
    <View role="group" aria-label={t('outline')} style={[styles.outline, size]}>
      <Icon name="credit-card-outline" size={48} color="primary" style={card.isUpright && styles.uprightIcon} />
      <Text variant="section" color="primary" align="center" maxFontSizeMultiplier={1.2} style={styles.instruction}>
        {t(card.isUpright ? 'upright' : 'sideways')}
      </Text>
      <Text align="center" maxFontSizeMultiplier={1.2} style={styles.instruction}>
        {t('instruction')}
      </Text>
    </View>
  );
}

/** Measures the display against a bank card and stores the result. */
export function CalibrationView({onSaved, onClose}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'visionTests.calibration'});
  const styles = useStyles();
  const [savedUnitsPerMm, saveUnitsPerMm] = useCalibration();
  const [draftUnitsPerMm, setDraftUnitsPerMm] = useState(savedUnitsPerMm ?? NOMINAL_UNITS_PER_MM);
  const [areaHeight, setAreaHeight] = useState(0);
  const card = orientCard(areaHeight);
  const needsPortrait = useIsLandscape() && card.isCramped;
  const isAdjustable = areaHeight > 0 && !needsPortrait;
  const unitsPerMm = clamp(draftUnitsPerMm, MIN_UNITS_PER_MM, card.maxUnitsPerMm);

  function saveCalibration() {
    saveUnitsPerMm(unitsPerMm);
    onSaved?.();
  }

  return (
    <>
      <TestHeader title={t('title')} onClose={onClose} />
      <View onLayout={({nativeEvent}) => setAreaHeight(nativeEvent.layout.height)} style={styles.area}>
        {isAdjustable && <CardOutline card={card} unitsPerMm={unitsPerMm} />}
        {needsPortrait && (
          <View style={styles.rotationHint}>
            <Icon name="phone-rotate-portrait" size={48} color="primary" />
            <Text variant="patient">{t('needsPortrait')}</Text>
          </View>
        )}
      </View>
      <BottomBar>
        <View style={styles.controls}>
          <IconButton
            icon="minus"
            label={t('smaller')}
            disabled={!isAdjustable}
            onPress={() => setDraftUnitsPerMm(unitsPerMm - FINE_STEP)}
          />
          <View style={styles.slider}>
            {isAdjustable && (
              <Slider
                label={t('size')}
                min={MIN_UNITS_PER_MM}
                max={card.maxUnitsPerMm}
                value={unitsPerMm}
                onChange={setDraftUnitsPerMm}
              />
            )}
          </View>
          <IconButton
            icon="plus"
            label={t('larger')}
            disabled={!isAdjustable}
            onPress={() => setDraftUnitsPerMm(unitsPerMm + FINE_STEP)}
          />
        </View>
        <Button label={t('save')} disabled={!isAdjustable} onPress={saveCalibration} />
      </BottomBar>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: {flex: 1, alignItems: 'center', marginBottom: spacing.xs, overflow: 'hidden'},
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  uprightIcon: {transform: [{rotate: '90deg'}]},
  instruction: {maxWidth: 260},
  rotationHint: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm},
  controls: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  slider: {flex: 1},
}));
