import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {useIsLargeText} from '../../components/useIsLargeText';
import {useOpenTarget} from '../../components/useOpenTarget';
import {createCalculatorTargetId} from '../../database/targetIds';
import {spacing} from '../../theme';

/** The links to a plate's article and calculator. A diagram belongs to no single article, so it has none. */
export function PlateActions({plate: {kind, details}}) {
  const {t} = useTranslation();
  const openTarget = useOpenTarget();
  const articleLabel = t(useIsLargeText() ? 'atlas.viewer.article' : 'atlas.viewer.readArticle');
  const conditionId = details.conditionIds?.[0];
  const calculatorId = details.calculatorIds?.[0];
  if (kind !== 'atlas' || (!conditionId && !calculatorId)) {
    return null;
  }
  const renderButton = (label, targetId) => (
    <Button variant="tonal" isCompact label={label} onPress={() => openTarget(targetId)} style={styles.button} />
  );
  return (
    <View style={styles.row}>
      {conditionId && renderButton(articleLabel, conditionId)}
      {calculatorId && renderButton(t('atlas.viewer.openCalculator'), createCalculatorTargetId(calculatorId))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg},
  button: {flexGrow: 1, flexShrink: 1},
});
