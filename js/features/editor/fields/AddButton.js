import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';

export function AddButton(props) {
  return <Button variant="tonal" isCompact icon="plus" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({button: {alignSelf: 'flex-start'}});
