import {Pressable, StyleSheet} from 'react-native';

/** A Pressable that shows its pressed and disabled states. */
export function Touchable({role = 'button', disabled, style, ...props}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({pressed}) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.6}, disabled: {opacity: 0.45}});
