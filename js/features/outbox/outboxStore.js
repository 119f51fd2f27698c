import {create} from 'zustand';

export const OUTBOX_QUERY_KEY = ['outbox'];

/** The workers subscribe to changeCount, which counts the user's changes to the outbox. */
export const useOutboxStore = create(() => ({changeCount: 0}));

export function notifyOutboxChanged() {
  useOutboxStore.setState(({changeCount}) => ({changeCount: changeCount + 1}));
}
