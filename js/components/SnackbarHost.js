import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {hideSnackbar, useSnackbarStore} from '../state/snackbarStore';
import {contentColumn, radii, spacing} from '../theme';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 6000;
// Clears the tab bar and the pinned action bars.
const BOTTOM_OFFSET = 92;

export function SnackbarHost() {
  const {snackbar, isVisible, showCount} = useSnackbarStore();
  if (!snackbar) {
    return null;
  }
  return (
    <Snackbar
      key={showCount}
      visible={isVisible}
      action={snackbar.action}
      duration={snackbar.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
      onDismiss={() => hideSnackbar(showCount)}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {snackbar.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: {...contentColumn, bottom: BOTTOM_OFFSET},
  snackbar: {marginHorizontal: spacing.lg, borderRadius: radii.tile},
});
