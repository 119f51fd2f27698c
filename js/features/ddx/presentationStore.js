import xor from 'lodash/xor';
import {create} from 'zustand';

const EMPTY_PRESENTATION = {findingIds: [], laterality: null, onset: null};

/** The Presentation being entered. It describes a patient, so it is kept in memory only. */
export const usePresentationStore = create(() => EMPTY_PRESENTATION);

export function toggleFinding(findingId) {
  usePresentationStore.setState(({findingIds}) => ({findingIds: xor(findingIds, [findingId])}));
}

/** Sets key ("laterality" or "onset") to courseId, or clears it if it already has that value. */
export function toggleCourse(key, courseId) {
  usePresentationStore.setState((presentation) => ({[key]: presentation[key] === courseId ? null : courseId}));
}

/** Returns the function that restores the cleared presentation. */
export function clearPresentation() {
  const presentation = usePresentationStore.getState();
  usePresentationStore.setState(EMPTY_PRESENTATION);
  return () => usePresentationStore.setState(presentation);
}
