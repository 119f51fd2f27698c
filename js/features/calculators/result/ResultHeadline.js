import {useWindowDimensions, View} from 'react-native';
import {Text} from '../../../components/Text';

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
