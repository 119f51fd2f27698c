import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {MIN_TOUCH_SIZE, spacing} from '../../../theme';
import {ValueRows} from './ValueRows';

// Estimates that keep the headline on one line.
const WIDTH_PER_CHARACTER = {result: 20, largeTitle: 16};
const HEADLINE_MARGINS = 70;

function useHeadlineVariant(headline) {
  const {width, fontScale} = useWindowDimensions();
  const fitsOnOneLine = (variant) =>
    headline.length * WIDTH_PER_CHARACTER[variant] * fontScale <= width - HEADLINE_MARGINS;
  return Object.keys(WIDTH_PER_CHARACTER).find(fitsOnOneLine) ?? 'title';
}

export function ResultHeadline({presentation: {headline, summary, tone}, isCompact}) {
  const variant = useHeadlineVariant(headline);
  return (
    <View aria-live="polite">
      <Text variant={isCompact ? 'title' : variant} color={tone} maxFontSizeMultiplier={1.4}>
        {headline}
      </Text>
      <Text variant="secondary" color="muted" numberOfLines={isCompact ? 2 : undefined}>
        {summary}
      </Text>
    </View>
  );
}

/** The rule source and version as a button that opens the info sheet. */
export function SourceBadge({definition, version = definition.version, onPress}) {
  const {t} = useTranslation();
  const label = t('calculators.result.source', {source: definition.details.sourceLabel, version});
  return (
    <Touchable onPress={onPress} style={styles.source}>
      <Badge icon="book-open-outline" label={label} />
    </Touchable>
  );
}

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

export function ResultDetails({presentation: {warnings, rows, advice}}) {
  return (
    <>
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      {rows.length > 0 && <ValueRows rows={rows} />}
      {advice.map((paragraph) => (
        <Text key={paragraph} variant="secondary">
          {paragraph}
        </Text>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  source: {minHeight: MIN_TOUCH_SIZE, maxWidth: '62%', justifyContent: 'center', marginVertical: -10},
  figure: {gap: spacing.sm},
  figureHeading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  figureTitle: {flex: 1},
});
