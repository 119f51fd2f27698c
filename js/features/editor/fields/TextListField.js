import {useState} from 'react';
import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import {TextField} from '../../../components/TextField';

const LINE_HEIGHT = 22;
const INPUT_PADDING = 26;

/** Edits a list of short texts, one on each line, so that no typed entry waits to be added. */
export function TextListField({definition: {isLowercase}, label, hint, value, onChange, error}) {
  const [typedText, setTypedText] = useState('');
  const parseLines = (text) =>
    uniq(compact((isLowercase ? text.toLowerCase() : text).split('\n').map((line) => line.trim())));
  const text = isEqual(parseLines(typedText), value) ? typedText : value.join('\n');
  const height = {minHeight: INPUT_PADDING + LINE_HEIGHT * text.split('\n').length};

  function changeText(nextText) {
    setTypedText(nextText);
    onChange(parseLines(nextText));
  }

  return (
    <TextField
      multiline
      label={label}
      hint={hint}
      value={text}
      onChangeText={changeText}
      error={compact([error?.root ?? error].flat())[0]?.message}
      autoCapitalize="none"
      inputStyle={height}
    />
  );
}
