import {create} from 'zustand';

export const useSnackbarStore = create(() => ({snackbar: null, isVisible: false, showCount: 0}));

/** @param {{label: string, onPress: () => void}} [action] */
export function showSnackbar(message, action) {
  useSnackbarStore.setState(({showCount}) => ({
    snackbar: {message, action},
    isVisible: true,
    showCount: showCount + 1,
  }));
}

/** Hides the snackbar numbered showCount, unless a newer one has replaced it. */
export function hideSnackbar(showCount) {
  useSnackbarStore.setState((state) => (state.showCount === showCount ? {isVisible: false} : state));
}
