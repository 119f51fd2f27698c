import {useCallback, useRef} from 'react';
import {useWindowDimensions} from 'react-native';

// The margins leave room for a label above the input and a two-line error below it.
const TOP_MARGIN = 28;
const BOTTOM_MARGIN = 60;

/** The caller attaches the refs to a ScrollView and its content, and keeps `viewportRef` current. */
export function useScrollIntoView() {
  const {fontScale} = useWindowDimensions();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const viewportRef = useRef({offset: 0, height: 0});
  const scrollIntoView = useCallback(
    (input) => {
      input?.measureLayout(contentRef.current, (left, top, width, height) => {
        const viewport = viewportRef.current;
        const minOffset = top + height + BOTTOM_MARGIN * fontScale - viewport.height;
        const offset = Math.min(Math.max(viewport.offset, minOffset), top - TOP_MARGIN);
        if (offset !== viewport.offset) {
          scrollRef.current?.scrollTo({y: Math.max(0, offset)});
        }
      });
    },
    [fontScale],
  );
  return {scrollRef, contentRef, viewportRef, scrollIntoView};
}
