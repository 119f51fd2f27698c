import {useIsFocused} from '@react-navigation/native';
import {useIsForeground} from './useIsForeground';

/** Returns whether the calling screen is focused and the app is in the foreground. */
export function useIsScreenActive() {
  const isForeground = useIsForeground();
  return useIsFocused() && isForeground;
}
