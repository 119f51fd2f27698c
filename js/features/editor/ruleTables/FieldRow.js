import {StyleSheet, View} from 'react-native';
import {ListRow} from '../../../components/ListRow';
import {spacing} from '../../../theme';
import {describeFieldPath} from './ruleTableText';

/** A field of a rule table. Its path is shown too, because the editor has to find the field in the file. */
export function FieldRow({field, children}) {
  return (
    <ListRow title={describeFieldPath(field)} subtitle={field}>
      <View style={styles.detail}>{children}</View>
    </ListRow>
  );
}

const styles = StyleSheet.create({detail: {marginTop: spacing.xs}});
