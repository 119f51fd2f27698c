import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {FieldError} from '../../../components/FieldError';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';

const MIN_INLINE_WIDTH = 300;

/** Returns whether large text leaves too little width for a label beside its inputs. */
export function useStackedLayout() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_INLINE_WIDTH;
}

/** A CardList row with a label, its inputs beside it (or below it, with `isStacked`) and their error. */
export function InputRow({label, hint, error, isStacked, children}) {
  const hasStackedLayout = useStackedLayout() || isStacked;
  return (
    <View style={styles.row}>
      <View style={[styles.content, !hasStackedLayout && styles.inlineContent]}>
        <View style={!hasStackedLayout && styles.inlineTexts}>
          <Text>{label}</Text>
          {Boolean(hint) && (
            <Text variant="secondary" color="muted">
              {hint}
            </Text>
          )}
        </View>
        {children}
      </View>
      {Boolean(error) && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: 6, paddingHorizontal: 14, paddingVertical: 10},
  content: {gap: spacing.sm},
  inlineContent: {flexDirection: 'row', alignItems: 'center'},
  inlineTexts: {flex: 1},
});
