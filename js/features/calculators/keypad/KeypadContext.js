import {createContext, useContext} from 'react';

export const KeypadContext = createContext(null);

/** Returns the state of the enclosing KeypadLayout, including `activeId`, `isOpen` and `closeKeypad`. */
export function useKeypad() {
  return useContext(KeypadContext);
}
