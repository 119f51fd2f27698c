import {useEffect} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {ScrollContent} from '../../../components/Screen';

/** The scrolling fields of a form. isLocked blocks input, since text typed during a request would not be part of it. */
export function FormContent({isLocked, children}) {
  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);
  return (
    <ScrollContent>
      <View aria-disabled={isLocked} style={[styles.fields, isLocked && styles.locked]}>
        {children}
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({fields: {gap: 18}, locked: {opacity: 0.5, pointerEvents: 'none'}});
