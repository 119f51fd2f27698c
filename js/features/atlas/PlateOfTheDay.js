import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {Card} from '../../components/Card';
import {ContentImage} from '../../components/ContentImage';
import {SectionTitle} from '../../components/SectionTitle';
import {Text} from '../../components/Text';
import {useOpenTarget} from '../../components/useOpenTarget';
import {spacing} from '../../theme';
import {useContentItems} from '../reference/useContentItems';
import {selectDailyPlate} from './dailyPlate';
import {formatPlateType} from './plateText';

export function PlateOfTheDay() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTarget = useOpenTarget();
  const plates = useContentItems('atlas').data ?? [];
  const plate = selectDailyPlate(plates, new Date());
  if (!plate) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title={t('atlas.plateOfTheDay')}
        actionLabel={t('common.seeAll')}
        onAction={() => navigation.navigate('Atlas')}
      />
      <Card isPadded={false} onPress={() => openTarget(plate.id)} style={styles.card}>
        <ContentImage mediaKey={plate.details.imageKey} style={styles.picture} />
        <View style={styles.texts}>
          <Text variant="caption" weight="semibold" color="violet">
            {formatPlateType(plate.details)} · {plate.details.credit}
          </Text>
          <Text variant="section">{plate.title}</Text>
          <Text variant="secondary" color="muted">
            {plate.summary}
          </Text>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  // The text is below the picture on a phone and beside it on a tablet.
  card: {flexDirection: 'row', flexWrap: 'wrap'},
  picture: {flexGrow: 1, flexBasis: 240, minHeight: 200},
  texts: {flexGrow: 1, flexBasis: 240, justifyContent: 'center', gap: spacing.xs, padding: 14},
});
