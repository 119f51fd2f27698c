import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';

export function ResultFigure({presentation: {figureTitle, figure}, sourceBadge}) {
  return (
    <View style={styles.figure}>
      <View style={styles.figureHeading}>
        <Text variant="secondary" weight="semibold" color="muted" style={styles.figureTitle}>
          {figureTitle}
        </Text>
        {sourceBadge}
      </View>
      {figure}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {gap: spacing.sm},
  figureHeading: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm},
  figureTitle: {flexGrow: 1, flexShrink: 1},
});
