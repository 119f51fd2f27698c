import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import uniq from 'lodash/uniq';
import {ChipRow} from '../../components/Chip';
import {useBottomInset} from '../../components/Screen';
import {Text} from '../../components/Text';
import {ZoomPager} from '../../components/ZoomPager';
import {spacing} from '../../theme';
import {PlatePicture} from './PlatePicture';

/** Returns the plates that plate can be compared with: the normal eye, the next grade, then its look-alikes. */
export function listComparablePlates({details}, platesById) {
  return uniq([details.normalPlateId, details.nextGradeId, ...(details.lookAlikeIds ?? [])])
    .map((id) => platesById[id])
    .filter(Boolean);
}

export function ComparisonPictures({plates}) {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const paddingBottom = Math.max(useBottomInset(), spacing.sm);
  return (
    <View style={[styles.pictures, width > height && [styles.sideBySide, {paddingBottom}]]}>
      {plates.map((plate) => (
        <View key={plate.id} style={styles.picture}>
          <ZoomPager renderPage={() => <PlatePicture plate={plate} />} />
          <Text variant="caption" color="muted" align="center" maxFontSizeMultiplier={1.4}>
            <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.4}>
              {plate.title}
            </Text>
            {` · ${t(`taxonomy.eyeAbbreviations.${plate.details.eye}`)} · ${plate.details.credit}`}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function ComparisonDetails({plate, otherPlate, comparablePlates, onChange}) {
  const {t} = useTranslation();
  const roleLabels = {
    [plate.details.nextGradeId]: t('atlas.viewer.nextGrade'),
    [plate.details.normalPlateId]: t('atlas.viewer.normal'),
  };
  const options = comparablePlates.map(({id, title}) => ({value: id, label: roleLabels[id] ?? title}));
  return (
    <>
      <ChipRow label={t('atlas.viewer.compareWith')} options={options} value={otherPlate.id} onChange={onChange} />
      <ScrollView tabIndex={0} contentContainerStyle={styles.captions}>
        {[otherPlate, plate].map(({id, title, summary}) => (
          <Text key={id} variant="secondary" color="muted">
            <Text variant="secondary" weight="semibold">
              {title}.
            </Text>{' '}
            {summary}
          </Text>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  pictures: {flex: 1, gap: spacing.xs},
  sideBySide: {flexDirection: 'row'},
  picture: {flex: 1, gap: 2},
  captions: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
