import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import dayjs from 'dayjs';
import {Card} from '../../components/Card';
import {ContentImage} from '../../components/ContentImage';
import {SectionTitle} from '../../components/SectionTitle';
import {Text} from '../../components/Text';
import {useOpenTarget} from '../../components/useOpenTarget';
import {spacing} from '../../theme';
import {useContentItems} from '../reference/useContentItems';
import {formatPlateType} from './plateText';

// A prime step keeps the plates of a graded series, which sort together, off consecutive days.
const DAILY_STEP = 37;

export function PlateOfTheDay() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTarget = useOpenTarget();
  const plates = useContentItems('atlas').data ?? [];
  const plate = plates[(dayjs().diff('2000-01-01', 'day') * DAILY_STEP) % plates.length];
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
        <ContentImage mediaKey={plate.details.thumbnailKey} style={styles.picture} />
        <View style={styles.texts}>
          <Text variant="caption" weight="semibold" color="violet">
            {formatPlateType(plate.details)} · {plate.details.credit}
          </Text>
          <Text weight="semibold">{plate.title}</Text>
          <Text variant="secondary" color="muted" numberOfLines={3}>
            {plate.summary}
          </Text>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row'},
  picture: {width: 124, minHeight: 116},
  texts: {flex: 1, justifyContent: 'center', gap: 2, padding: spacing.md},
});
