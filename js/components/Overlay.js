import {createContext, useContext, useEffect, useState} from 'react';
import {KeyboardAvoidingView, Modal, Pressable, StyleSheet} from 'react-native';
import {Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsFocused} from '@react-navigation/native';
import {useModalRequest} from '../state/modalQueue';
import {createThemedStyles, spacing} from '../theme';
import {SnackbarHost} from './SnackbarHost';

// Inside a ModalOverlay, the setter of its nested overlay's {onClose}.
const NestingContext = createContext(null);

function Backdrop({onClose, style, children, ...props}) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      onAccessibilityEscape={onClose}
      style={[styles.backdrop, {paddingTop}, style]}
      {...props}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      {children}
    </KeyboardAvoidingView>
  );
}

function ModalOverlay({title, isVisible, onClose, ...props}) {
  const [nestedOverlay, setNestedOverlay] = useState(null);
  // A Modal would stay above a screen that a link or an expired session has pushed.
  const isPresented = useModalRequest(useIsFocused() && isVisible);
  return (
    <Modal
      aria-label={title}
      visible={isPresented}
      onRequestClose={nestedOverlay?.onClose ?? onClose}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
    >
      <NestingContext value={setNestedOverlay}>
        <Portal.Host>
          <Backdrop aria-hidden={nestedOverlay !== null} onClose={onClose} {...props} />
        </Portal.Host>
      </NestingContext>
      {isPresented && <SnackbarHost isInModal />}
    </Modal>
  );
}

// When a Modal inside a Modal unmounts with it, iOS dismisses only the inner one, and the outer one blocks the app.
function NestedOverlay({title, isVisible, onClose, ...props}) {
  const setNestedOverlay = useContext(NestingContext);
  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    setNestedOverlay({onClose});
    return () => setNestedOverlay(null);
  }, [isVisible, onClose, setNestedOverlay]);
  return isVisible ? (
    <Portal>
      <Backdrop role="alertdialog" aria-label={title} onClose={onClose} {...props} />
    </Portal>
  ) : null;
}

/** Shows its children on a backdrop above the screen. Inside another Overlay it shares that one's Modal. */
export function Overlay(props) {
  return useContext(NestingContext) ? <NestedOverlay {...props} /> : <ModalOverlay {...props} />;
}

const useStyles = createThemedStyles((colors) => ({backdrop: {flex: 1, backgroundColor: colors.backdrop}}));
