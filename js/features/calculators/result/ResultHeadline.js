import {useWindowDimensions, View} from 'react-native';
import {PinnedText} from './PinnedText';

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
      <PinnedText variant={isCompact ? 'title' : variant} color={tone}>
        {headline}
      </PinnedText>
      <PinnedText variant="secondary" color="muted" numberOfLines={isCompact ? 2 : undefined}>
        {summary}
      </PinnedText>
    </View>
  );
}
