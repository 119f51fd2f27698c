import {useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {LabelList} from './LabelList';

/** Scrolls header, the labels and children. A selection that comes from a pin scrolls to its label. */
export function LabelScrollView({header, labels, selection, onSelect, children}) {
  const scrollRef = useRef(null);
  const topBlockRef = useRef(null);
  const selectedRowRef = useRef(null);

  useEffect(() => {
    if (selection.isFromPin) {
      selectedRowRef.current?.measureLayout(topBlockRef.current, (x, y) => scrollRef.current?.scrollTo({y}));
    }
  }, [selection]);

  return (
    <ScrollView ref={scrollRef} tabIndex={0} contentContainerStyle={styles.content}>
      <View ref={topBlockRef} collapsable={false}>
        {header}
        {labels.length > 0 && (
          <LabelList
            labels={labels}
            selectedIndex={selection.index}
            selectedRowRef={selectedRowRef}
            onSelect={onSelect}
          />
        )}
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});
