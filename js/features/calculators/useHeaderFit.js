import {useWindowDimensions} from 'react-native';

// The back button, three actions and their margins.
const HEADER_CONTROLS_WIDTH = 204;
const TITLE_CHARACTER_WIDTH = 8.8;
const TITLE_LINE_COUNT = 2;

/** Estimates whether `title` fits beside a calculator's header actions without breaking or truncating a word. */
export function useHeaderFit(title) {
  const {width, fontScale} = useWindowDimensions();
  const charactersPerLine = (width - HEADER_CONTROLS_WIDTH) / (TITLE_CHARACTER_WIDTH * fontScale);
  return (
    title.length < TITLE_LINE_COUNT * (charactersPerLine - 1) &&
    title.split(' ').every((word) => word.length <= charactersPerLine)
  );
}
