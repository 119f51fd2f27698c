import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import uniqueId from 'lodash/uniqueId';
import without from 'lodash/without';
import {create} from 'zustand';
import {useSnackbarStore} from './snackbarStore';

// Modal's onDismiss cannot replace this duration, because an unmounted Modal never calls it.
const IOS_DISMISSAL_DURATION_MS = 500;

/** The requests to present a Modal, in order. The first is on the screen, or is being dismissed. */
export const useModalQueue = create(() => ({requestIds: []}));

/**
 * Returns whether the caller's Modal can be visible. iOS drops a Modal that is presented while another is visible or
 * is being dismissed, and React Native does not present it again.
 */
export function useModalRequest(isRequested) {
  const [requestId, setRequestId] = useState(null);

  useEffect(() => {
    if (!isRequested) {
      return undefined;
    }
    const id = uniqueId();
    const removeRequest = () => useModalQueue.setState(({requestIds}) => ({requestIds: without(requestIds, id)}));
    // A KeyboardAvoidingView ignores a keyboard that was open before it mounted.
    Keyboard.dismiss();
    // An earlier snackbar would move into the Modal and cover its controls.
    useSnackbarStore.setState({isVisible: false});
    useModalQueue.setState(({requestIds}) => ({requestIds: [...requestIds, id]}));
    setRequestId(id);
    return Platform.OS === 'ios' ? () => setTimeout(removeRequest, IOS_DISMISSAL_DURATION_MS) : removeRequest;
  }, [isRequested]);

  if (!isRequested && requestId !== null) {
    setRequestId(null);
  }
  return useModalQueue(({requestIds}) => requestIds[0] === requestId);
}
