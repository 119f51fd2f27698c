import {Children} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {MAX_CONTENT_WIDTH, spacing} from '../theme';

const GAP = 10;

/** Returns how many cells of at least minCellWidth, scaled with the system font size, fit the content column. */
export function useColumnCount(minCellWidth) {
  const {width, fontScale} = useWindowDimensions();
  const contentWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * spacing.lg;
  return Math.max(1, Math.floor((contentWidth + GAP) / (minCellWidth * fontScale + GAP)));
}

/** Lays its children out in equal columns. */
export function Grid({minCellWidth, maxColumnCount = Infinity, children}) {
  const columnCount = Math.min(useColumnCount(minCellWidth), maxColumnCount);
  // Rounded down, because three widths of 100/3 can exceed 100% in floating point and wrap.
  const width = `${Math.floor(10000 / columnCount) / 100}%`;
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, {width}]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2},
  cell: {padding: GAP / 2},
});
