import {useMemo} from 'react';
import {View} from 'react-native';
import {FlashList} from '@shopify/flash-list';
import {contentColumn, createThemedStyles, radii, spacing} from '../theme';
import {useBottomInset} from './Screen';
import {GroupLabel} from './SectionTitle';

/** Returns the cells of a GroupedList, whose indexes its scrollToIndex takes. */
export function flattenSections(sections, getItemKey) {
  return sections.flatMap(({title, items}) => [
    ...(title ? [{type: 'title', key: `title:${title}`, title}] : []),
    ...items.map((item, index) => ({
      type: 'item',
      key: `${title}:${getItemKey(item)}`,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ]);
}

/** A virtualized list of sections, {title?, items}[], each drawn as one card. Other props go to the FlashList. */
export function GroupedList({sections, getItemKey, renderItem, ...props}) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.xl;
  const cells = useMemo(() => flattenSections(sections, getItemKey), [sections, getItemKey]);

  function renderCell({item: cell}) {
    return (
      <View style={styles.column}>
        {cell.type === 'title' ? (
          <GroupLabel title={cell.title} style={styles.title} />
        ) : (
          <View style={[styles.row, cell.isFirst && styles.firstRow, cell.isLast && styles.lastRow]}>
            {renderItem(cell.item)}
          </View>
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={cells}
      renderItem={renderCell}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      // By default FlashList keeps the visible rows in position, which hides rows added above them.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{paddingTop: spacing.xs, paddingBottom}}
      ListHeaderComponentStyle={styles.column}
      ListFooterComponentStyle={styles.column}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: {...contentColumn, paddingHorizontal: spacing.lg},
  title: {marginTop: 14, marginBottom: spacing.sm},
  row: {
    borderColor: colors.outline,
    borderWidth: 1,
    borderTopWidth: 0,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  firstRow: {borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  lastRow: {borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card},
}));
