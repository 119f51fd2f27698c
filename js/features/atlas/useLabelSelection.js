import {useState} from 'react';

const FIRST_LABEL = {index: 0, isFromPin: false};

/** The selected label of a plate, {index, isFromPin}. It returns to the first label when plateId changes. */
export function useLabelSelection(plateId) {
  const [selection, setSelection] = useState(null);
  return {
    selection: selection?.plateId === plateId ? selection : FIRST_LABEL,
    selectRow: (index) => setSelection({plateId, index, isFromPin: false}),
    selectPin: (index) => setSelection({plateId, index, isFromPin: true}),
  };
}
