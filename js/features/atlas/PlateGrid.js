import {StyleSheet, View} from 'react-native';
import {FlashList} from '@shopify/flash-list';
import {Card} from '../../components/Card';
import {ContentImage} from '../../components/ContentImage';
import {useColumnCount} from '../../components/Grid';
import {useBottomInset} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useOpenTarget} from '../../components/useOpenTarget';
import {contentColumn, spacing} from '../../theme';
import {formatPlateType} from './plateText';

export const MIN_CARD_WIDTH = 136;
const CELL_PADDING = 5;
const GRID_PADDING = spacing.lg - CELL_PADDING;
// Lets the last row scroll clear of the quiz button.
const BOTTOM_PADDING = 80;

/** A virtualized grid of plates. `header` scrolls with it, and adds its own gutter. */
export function PlateGrid({plates, header}) {
  const openTarget = useOpenTarget();
  const columnCount = useColumnCount(MIN_CARD_WIDTH);
  const paddingBottom = useBottomInset() + BOTTOM_PADDING;

  function renderPlate({item: plate}) {
    return (
      <View style={styles.cell}>
        <Card
          isPadded={false}
          onPress={() => openTarget(plate.id, {sequenceIds: plates.map(({id}) => id)})}
          style={styles.card}
        >
          <ContentImage mediaKey={plate.details.thumbnailKey} style={styles.picture} />
          <View style={styles.texts}>
            <Text weight="semibold" numberOfLines={3} style={styles.title}>
              {plate.title}
            </Text>
            <Text variant="secondary" color="muted">
              {formatPlateType(plate.details)}
            </Text>
          </View>
        </Card>
      </View>
    );
  }

  return (
    <View style={styles.grid}>
      <FlashList
        data={plates}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        numColumns={columnCount}
        renderItem={renderPlate}
        keyExtractor={({id}) => id}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{paddingHorizontal: GRID_PADDING, paddingBottom}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {...contentColumn, flex: 1},
  header: {marginHorizontal: -GRID_PADDING},
  cell: {flexGrow: 1, padding: CELL_PADDING},
  card: {flexGrow: 1},
  picture: {aspectRatio: 4 / 3},
  texts: {gap: 2, padding: 10},
  title: {fontSize: 14, lineHeight: 19},
});
