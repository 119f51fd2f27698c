import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import times from 'lodash/times';
import {createThemedStyles, radii, spacing} from '../theme';
import {CardList} from './Card';
import {ContentColumn} from './Screen';

export function SkeletonBlock({width = '100%', height = 12, style}) {
  return <View style={[useStyles().block, {width, height}, style]} />;
}

/** The loading state of a screen. Its children are SkeletonBlocks in the shape of the final layout. */
export function Skeleton({children}) {
  const {t} = useTranslation();
  return (
    <ContentColumn accessible role="progressbar" aria-label={t('common.loading')} style={useStyles().skeleton}>
      {children}
    </ContentColumn>
  );
}

export function ListSkeleton({rowCount = 6}) {
  const styles = useStyles();
  return (
    <Skeleton>
      <CardList>
        {times(rowCount, (index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={38} height={38} />
            <View style={styles.texts}>
              <SkeletonBlock width="55%" />
              <SkeletonBlock width="80%" height={10} />
            </View>
          </View>
        ))}
      </CardList>
    </Skeleton>
  );
}

export function ArticleSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width={96} height={24} />
      <SkeletonBlock width="75%" height={32} />
      <SkeletonBlock height={36} />
      <SkeletonBlock height={160} />
      <SkeletonBlock />
      <SkeletonBlock width="85%" />
    </Skeleton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  skeleton: {flexShrink: 1, overflow: 'hidden', paddingTop: spacing.sm},
  block: {borderRadius: radii.tile, backgroundColor: colors.surfaceVariant},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: 14, paddingVertical: 10},
  texts: {flex: 1, gap: spacing.sm},
}));
