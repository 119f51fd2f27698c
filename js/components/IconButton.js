import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, radii} from '../theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export function IconButton({icon, label, color, size, style, ...props}) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
