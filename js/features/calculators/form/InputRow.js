import {StyleSheet, View} from 'react-native';
import {FieldError} from '../../../components/FieldError';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';
import {useStackedLayout} from './useStackedLayout';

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
