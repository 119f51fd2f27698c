import {useKeypad} from '../../calculators/keypad/KeypadContext';
import {useWorkup} from '../state/WorkupContext';

/** Returns `changeInput` for a tile or a picture. It closes the keypad, whose input the user has left. */
export function useSelectValue() {
  const {changeInput} = useWorkup();
  const {closeKeypad} = useKeypad();
  return (path, value) => {
    closeKeypad();
    changeInput(path, value);
  };
}
