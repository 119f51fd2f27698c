import {useEffect, useImperativeHandle, useRef} from 'react';
import {Platform, TextInput} from 'react-native';
import {createThemedStyles, fontFamilies, MIN_TOUCH_SIZE, radii, spacing, useTheme} from '../../../theme';
import {applyKey} from './applyKey';
import {useKeypad} from './KeypadContext';

/**
 * A number box inside a KeypadLayout. `onChange` receives the typed text, from the keypad, a hardware keyboard or
 * paste. `tone` fills the box, such as 'warning' for an abnormal value.
 */
export function NumericInput({id, label, value, onChange, placeholder, isInvalid, tone, style}) {
  const {colors} = useTheme();
  const styles = useStyles();
  const {activeId, activateInput, registerInput, focusNext} = useKeypad();
  const textInputRef = useRef(null);
  const handleRef = useRef(null);
  const replacementRef = useRef(null);
  const text = String(value ?? '');
  const isActive = activeId === id;
  const fillTone = isInvalid ? 'error' : tone;

  function changeText(nextText) {
    replacementRef.current = null;
    onChange(nextText);
  }

  function handleFocus() {
    if (!isActive) {
      replacementRef.current = '';
      activateInput(id);
    }
  }

  useImperativeHandle(handleRef, () => ({
    focus: () => textInputRef.current.focus(),
    measureLayout: (container, onMeasure) => textInputRef.current.measureLayout(container, onMeasure),
    pressKey(key) {
      const edit = applyKey({text, replacement: replacementRef.current}, key);
      replacementRef.current = edit.replacement;
      onChange(edit.text);
      // A key pressed with a pointer takes the focus, which a hardware keyboard needs in the input.
      textInputRef.current.focus();
    },
  }));
  useEffect(() => registerInput(id, handleRef), [id, registerInput]);

  return (
    <TextInput
      ref={textInputRef}
      aria-label={label}
      value={text}
      placeholder={placeholder}
      placeholderTextColor={colors.muted}
      inputMode="none"
      autoComplete="off"
      autoCorrect={false}
      // The keypad edits the end of the text, wherever a caret would be.
      caretHidden
      selectTextOnFocus={!isActive}
      // On Android a centered single-line input scrolls sideways, and so takes the drag that should scroll the form.
      multiline={Platform.OS === 'android'}
      submitBehavior="submit"
      maxFontSizeMultiplier={1.5}
      onChangeText={changeText}
      onFocus={handleFocus}
      onSubmitEditing={focusNext}
      style={[
        styles.input,
        text === '' && styles.empty,
        isActive && styles.active,
        fillTone && {color: colors[fillTone], backgroundColor: colors[`${fillTone}Container`]},
        fillTone && {borderColor: colors[isActive || isInvalid ? fillTone : `${fillTone}Container`]},
        style,
      ]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
    paddingVertical: 0,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
    color: colors.text,
    fontFamily: fontFamilies.semibold,
    fontSize: 17,
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  empty: {fontFamily: fontFamilies.regular, fontSize: 13},
  active: {borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.surface},
}));
