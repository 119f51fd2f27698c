import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {memoizeByObject} from '../state/memoizeByObject';

/** Returns a hook that gives the style sheet of getStyles(colors) for the current theme. */
export function createThemedStyles(getStyles) {
  const createStyleSheet = memoizeByObject((colors) => StyleSheet.create(getStyles(colors)));
  return function useStyles() {
    return createStyleSheet(useTheme().colors);
  };
}
