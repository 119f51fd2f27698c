import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useOpenTarget} from '../../components/useOpenTarget';
import {spacing} from '../../theme';

// Below this title width, the badge moves to its own line.
const MIN_TITLE_WIDTH = 136;

/** A row that opens item: its title beside badge, above children at full width. */
export function ItemRow({item, badge, children}) {
  const openTarget = useOpenTarget();
  const {fontScale} = useWindowDimensions();
  return (
    <Touchable onPress={() => openTarget(item.id)} style={styles.row}>
      <View style={styles.heading}>
        <Text weight="semibold" style={[styles.title, {flexBasis: MIN_TITLE_WIDTH * fontScale}]}>
          {item.title}
        </Text>
        {badge}
      </View>
      {children}
    </Touchable>
  );
}

export function RowDetail(props) {
  return <Text variant="secondary" color="muted" {...props} />;
}

const styles = StyleSheet.create({
  row: {minHeight: 58, justifyContent: 'center', gap: 2, paddingHorizontal: 14, paddingVertical: 11},
  heading: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: 2},
  title: {flexGrow: 1, flexShrink: 1},
});
