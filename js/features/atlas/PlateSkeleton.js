import {StyleSheet, View} from 'react-native';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {contentColumn, spacing} from '../../theme';
import {PlateLayout} from './PlateLayout';

/** The loading state of the viewer and the quiz. */
export function PlateSkeleton() {
  const picture = (
    <View style={styles.picture}>
      <SkeletonBlock height="100%" />
    </View>
  );
  return (
    <PlateLayout picture={picture}>
      <Skeleton>
        <SkeletonBlock height={44} />
        <SkeletonBlock width="60%" height={24} />
        <SkeletonBlock width="85%" />
        <SkeletonBlock width="70%" />
      </Skeleton>
    </PlateLayout>
  );
}

const styles = StyleSheet.create({picture: {...contentColumn, flex: 1, padding: spacing.lg}});
