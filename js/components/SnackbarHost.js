import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useModalQueue} from '../state/modalQueue';
import {hideSnackbar, useSnackbarStore} from '../state/snackbarStore';
import {contentColumn, radii, spacing} from '../theme';
import {useAnnouncement} from './useAnnouncement';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 6000;
// Clears the tab bar and the pinned action bars.
const BOTTOM_OFFSET = 92;

/** Shows the current snackbar above the keyboard. A Modal covers the app's host, so each has its own, with isInModal. */
export function SnackbarHost({isInModal = false}) {
  const {snackbar, isVisible, showCount} = useSnackbarStore();
  const hasModal = useModalQueue(({requestIds}) => requestIds.length > 0);
  const isActive = snackbar !== null && isInModal === hasModal;
  useAnnouncement(isActive && isVisible && snackbar.message);
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.area]}>
      <View style={styles.area}>
        {isActive && (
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
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1, pointerEvents: 'box-none'},
  wrapper: {...contentColumn, bottom: BOTTOM_OFFSET},
  snackbar: {marginHorizontal: spacing.lg, borderRadius: radii.tile},
});
