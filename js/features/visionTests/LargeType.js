import {StyleSheet, Text} from 'react-native';
import {typography} from '../../theme';

/** Inside another component's text, enlarges its children to the patient size and keeps that text's color and weight. */
export function LargeType({children}) {
  return <Text style={styles.text}>{children}</Text>;
}

const {fontSize, lineHeight} = typography.patient;
const styles = StyleSheet.create({text: {fontSize, lineHeight}});
