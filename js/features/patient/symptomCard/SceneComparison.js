import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Card} from '../../../components/Card';
import {ContentImage} from '../../../components/ContentImage';
import {Slider} from '../../../components/Slider';
import {Text} from '../../../components/Text';
import {createThemedStyles, radii, spacing} from '../../../theme';

const SCENE_ASPECT_RATIO = 4 / 3;
// The scene and its slider must be in view together, also in landscape.
const MAX_SCENE_HEIGHT_FRACTION = 0.6;
// Most symptoms are in the center or on the right, which therefore start on the affected side.
const INITIAL_DIVIDER_PERCENT = 35;
// A side is labeled while its label fits on it.
const MIN_LABELED_PERCENTS = {normal: 30, affected: 50};

function SideLabel({label, style}) {
  return (
    <View style={[useStyles().label, style]}>
      <Text weight="semibold" color="onBrand" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

/** One scene, normal to the left of a divider and affected to its right. A cross-fade would add a double image. */
export function SceneComparison({item: {title, details}, isForPatient}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'patient.symptomCard'});
  const styles = useStyles();
  const [normalPercent, setNormalPercent] = useState(INITIAL_DIVIDER_PERCENT);
  const affectedPercent = 100 - normalPercent;
  const maxWidth = useWindowDimensions().height * MAX_SCENE_HEIGHT_FRACTION * SCENE_ASPECT_RATIO;
  return (
    <Card isPadded={false} style={[styles.card, {maxWidth}]}>
      <View accessible role="img" aria-label={t('scene', {title})}>
        <ContentImage mediaKey={details.affectedImageKey} style={styles.affectedImage} />
        <View style={[styles.normalSide, {width: `${normalPercent}%`}]}>
          <ContentImage mediaKey={details.normalImageKey} style={styles.normalImage} />
          {affectedPercent > 0 && <View style={styles.divider} />}
        </View>
        {normalPercent >= MIN_LABELED_PERCENTS.normal && <SideLabel label={t('normal')} style={styles.leftLabel} />}
        {affectedPercent >= MIN_LABELED_PERCENTS.affected && (
          <SideLabel label={t('affected')} style={styles.rightLabel} />
        )}
      </View>
      <View style={styles.controls}>
        <Slider
          label={t('slider')}
          max={100}
          value={normalPercent}
          valueText={t('sliderValue', {percent: Math.round(affectedPercent)})}
          onChange={setNormalPercent}
        />
        <Text aria-hidden variant={isForPatient ? 'article' : 'secondary'} color="muted" align="center">
          {t('slider')}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {width: '100%', alignSelf: 'center'},
  affectedImage: {width: '100%', aspectRatio: SCENE_ASPECT_RATIO},
  normalSide: {position: 'absolute', height: '100%', overflow: 'hidden'},
  normalImage: {height: '100%', aspectRatio: SCENE_ASPECT_RATIO, alignSelf: 'flex-start'},
  divider: {position: 'absolute', right: 0, width: 2, height: '100%', backgroundColor: colors.onBrand},
  label: {
    position: 'absolute',
    bottom: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.brand,
  },
  leftLabel: {left: spacing.sm},
  rightLabel: {right: spacing.sm},
  controls: {paddingHorizontal: spacing.sm, paddingBottom: spacing.md},
}));
