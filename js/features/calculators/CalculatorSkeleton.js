import times from 'lodash/times';
import {StyleSheet, View} from 'react-native';
import {CardList} from '../../components/Card';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {MIN_TOUCH_SIZE} from '../../theme';

function SectionSkeleton({rowCount}) {
  return (
    <>
      <SkeletonBlock width={110} style={styles.title} />
      <CardList>
        {times(rowCount, (index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width="45%" />
            <SkeletonBlock width={88} height={MIN_TOUCH_SIZE} />
          </View>
        ))}
      </CardList>
    </>
  );
}

export function CalculatorSkeleton() {
  return (
    <Skeleton>
      <SectionSkeleton rowCount={3} />
      <SectionSkeleton rowCount={2} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  title: {marginTop: 6},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
});
