import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FlashList} from '@shopify/flash-list';
import times from 'lodash/times';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Grid, useColumnCount} from '../../components/Grid';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {QueryView} from '../../components/QueryView';
import {Screen, useBottomInset} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {formatDay, formatTime} from '../../format/dates';
import {contentColumn, spacing} from '../../theme';
import {PhotoThumbnail} from './PhotoThumbnail';
import {usePhotos} from './usePhotos';

const MIN_CARD_WIDTH = 136;
const CARD_MARGIN = 5;
const SKELETON_CARD_COUNT = 4;

function PhotoCard({photo, onPress}) {
  const {t} = useTranslation();
  return (
    <Card isPadded={false} onPress={onPress} style={styles.card}>
      <PhotoThumbnail photo={photo} style={styles.thumbnail} />
      <Badge tone="primary" label={t(`taxonomy.eyeAbbreviations.${photo.eye}`)} style={styles.eye} />
      <View style={styles.texts}>
        <Text variant="secondary" weight="semibold">
          {formatDay(photo.takenAt)} · {formatTime(photo.takenAt)}
        </Text>
        <Text variant="secondary" color="muted" numberOfLines={2}>
          {photo.note || t('camera.photo.noNote')}
        </Text>
      </View>
    </Card>
  );
}

function PhotoGrid({photos, onOpen}) {
  const {t} = useTranslation();
  const columnCount = useColumnCount(MIN_CARD_WIDTH);
  const paddingBottom = useBottomInset() + spacing.xl;
  return (
    <View style={styles.grid}>
      <FlashList
        data={photos}
        keyExtractor={({id}) => id}
        numColumns={columnCount}
        renderItem={({item}) => <PhotoCard photo={item} onPress={() => onOpen(item.id)} />}
        ListHeaderComponent={<Notice icon="lock-outline" message={t('camera.photos.privacy')} style={styles.notice} />}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{paddingHorizontal: spacing.lg - CARD_MARGIN, paddingBottom}}
      />
    </View>
  );
}

function PhotoGridSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={56} />
      <Grid minCellWidth={MIN_CARD_WIDTH}>
        {times(SKELETON_CARD_COUNT, (index) => (
          <SkeletonBlock key={index} height={220} />
        ))}
      </Grid>
    </Skeleton>
  );
}

export function PhotosScreen({navigation}) {
  const {t} = useTranslation();
  const openCamera = () => navigation.navigate('Camera', undefined, {pop: true});
  return (
    <Screen>
      <ScreenHeader title={t('camera.photos.title')}>
        <IconButton icon="camera-outline" label={t('camera.title')} onPress={openCamera} />
      </ScreenHeader>
      <QueryView query={usePhotos()} skeleton={<PhotoGridSkeleton />}>
        {(photos) =>
          photos.length > 0 ? (
            <PhotoGrid photos={photos} onOpen={(photoId) => navigation.navigate('Photo', {photoId})} />
          ) : (
            <EmptyState
              icon="image-multiple-outline"
              title={t('camera.photos.empty.title')}
              message={t('camera.photos.empty.message')}
              actionLabel={t('camera.photos.empty.action')}
              onAction={openCamera}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {...contentColumn, flex: 1},
  notice: {margin: CARD_MARGIN},
  card: {flexGrow: 1, margin: CARD_MARGIN},
  thumbnail: {borderRadius: 0},
  eye: {position: 'absolute', top: spacing.sm, left: spacing.sm},
  texts: {padding: 10},
});
