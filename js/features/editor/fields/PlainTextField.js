import {StyleSheet} from 'react-native';
import {TextField} from '../../../components/TextField';

export const URL_INPUT_PROPS = {inputMode: 'url', autoCapitalize: 'none', autoCorrect: false};

export function PlainTextField({definition: {isUrl, isMultiline}, label, hint, value, onChange, error}) {
  return (
    <TextField
      label={label}
      hint={hint}
      value={value}
      onChangeText={onChange}
      error={error?.message}
      multiline={isMultiline}
      inputStyle={isMultiline && styles.paragraph}
      {...(isUrl && URL_INPUT_PROPS)}
    />
  );
}

const styles = StyleSheet.create({paragraph: {minHeight: 92}});
