import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import memoize from 'lodash/memoize';

/** Returns a hook that gives the style sheet of getStyles(colors) for the current theme. */
export function createThemedStyles(getStyles) {
  const createStyleSheet = memoize((colors) => StyleSheet.create(getStyles(colors)));
  createStyleSheet.cache = new WeakMap();
  return function useStyles() {
    return createStyleSheet(useTheme().colors);
  };
}
