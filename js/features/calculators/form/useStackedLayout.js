import {useWindowDimensions} from 'react-native';

const MIN_INLINE_WIDTH = 300;

/** Returns whether large text leaves too little width for a label beside its inputs. */
export function useStackedLayout() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_INLINE_WIDTH;
}
