import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';

/** Buttons that share the width, and wrap when their labels do not fit. */
export function ButtonRow({children}) {
  return (
    <View style={styles.buttons}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={styles.button}>
          {button}
        </View>
      ))}
    </View>
  );
}

export function BadgeRow({children}) {
  return <View style={styles.badges}>{children}</View>;
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1, maxWidth: '100%'},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs},
});
