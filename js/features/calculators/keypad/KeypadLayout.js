import {useCallback, useEffect, useMemo, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {ScrollContent} from '../../../components/Screen';
import {useHardwareBack} from '../../../components/useHardwareBack';
import {spacing} from '../../../theme';
import {KeypadContext} from './KeypadContext';
import {NumericKeypad} from './NumericKeypad';
import {useScrollIntoView} from './useScrollIntoView';

/**
 * A scrolling form with a pinned `footer` and, while one of its NumericInputs is active, the keypad.
 * `inputIds` gives the order in which Next visits the inputs; those that are not mounted are skipped.
 */
export function KeypadLayout({inputIds, footer, children}) {
  const [activeId, setActiveId] = useState(null);
  const [inputRefsById] = useState(() => new Map());
  const {scrollRef, contentRef, viewportRef, scrollIntoView} = useScrollIntoView();
  const isOpen = activeId !== null;
  const nextId = inputIds.slice(inputIds.indexOf(activeId) + 1).find((id) => inputRefsById.has(id));

  const closeKeypad = useCallback(() => {
    setActiveId(null);
    Keyboard.dismiss();
  }, []);

  const registerInput = useCallback(
    (id, inputRef) => {
      inputRefsById.set(id, inputRef);
      return () => {
        inputRefsById.delete(id);
        setActiveId((currentId) => (currentId === id ? null : currentId));
      };
    },
    [inputRefsById],
  );

  const focusInput = useCallback((id) => inputRefsById.get(id)?.current.focus(), [inputRefsById]);

  const revealActiveInput = useCallback(
    () => scrollIntoView(inputRefsById.get(activeId)?.current),
    [activeId, inputRefsById, scrollIntoView],
  );

  useEffect(revealActiveInput, [revealActiveInput]);
  useHardwareBack(isOpen, closeKeypad);

  const keypad = useMemo(() => {
    const focusNext = () => (nextId ? focusInput(nextId) : closeKeypad());
    return {
      activeId,
      isOpen,
      activateInput: setActiveId,
      registerInput,
      focusInput,
      focusNext,
      scrollIntoView,
      closeKeypad,
    };
  }, [activeId, isOpen, nextId, registerInput, focusInput, scrollIntoView, closeKeypad]);

  function handleLayout({nativeEvent}) {
    viewportRef.current.height = nativeEvent.layout.height;
    revealActiveInput();
  }

  function handleScroll({nativeEvent}) {
    viewportRef.current.offset = nativeEvent.contentOffset.y;
  }

  return (
    <KeypadContext value={keypad}>
      <ScrollContent
        ref={scrollRef}
        onLayout={handleLayout}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        style={styles.scroll}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
      </ScrollContent>
      {footer}
      {isOpen && (
        <NumericKeypad
          hasNext={nextId !== undefined}
          onKeyPress={(key) => inputRefsById.get(activeId).current.pressKey(key)}
          onNext={keypad.focusNext}
          onClose={closeKeypad}
        />
      )}
    </KeypadContext>
  );
}

const styles = StyleSheet.create({scroll: {flex: 1}, content: {gap: spacing.md}});
