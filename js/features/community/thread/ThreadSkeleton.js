import {StyleSheet, View} from 'react-native';
import times from 'lodash/times';
import {Card} from '../../../components/Card';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {radii, spacing} from '../../../theme';

const POST_COUNT = 3;

export function ThreadSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="80%" height={24} />
      {times(POST_COUNT, (index) => (
        <Card key={index}>
          <View style={styles.header}>
            <SkeletonBlock width={38} height={38} style={styles.avatar} />
            <View style={styles.byline}>
              <SkeletonBlock width={120} />
              <SkeletonBlock width={160} height={10} />
            </View>
          </View>
          <SkeletonBlock />
          <SkeletonBlock width="70%" />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: 10},
  avatar: {borderRadius: radii.round},
  byline: {gap: spacing.sm},
});
