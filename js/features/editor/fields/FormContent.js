import {StyleSheet} from 'react-native';
import {ScrollContent} from '../../../components/Screen';

export function FormContent({children}) {
  return <ScrollContent contentStyle={styles.content}>{children}</ScrollContent>;
}

const styles = StyleSheet.create({content: {gap: 18}});
