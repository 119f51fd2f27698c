import {Text} from '../../../components/Text';

/** Text in a bar that does not scroll. It scales less than other text, to leave room for the form. */
export function PinnedText(props) {
  return <Text maxFontSizeMultiplier={1.4} {...props} />;
}
