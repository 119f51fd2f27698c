import {Text} from 'react-native';
import {tokenizeText} from '../../database/search/tokenize';
import {createThemedStyles, fontFamilies} from '../../theme';

const WORD_SEPARATOR_PATTERN = /([\s,;:/()–-]+)/;

/** Nested text in which each word that starts with one of tokens is emphasized. */
export function HighlightedText({text, tokens}) {
  const styles = useStyles();
  const isMatch = (part) => tokenizeText(part).some((word) => tokens.some((token) => word.startsWith(token)));
  return text.split(WORD_SEPARATOR_PATTERN).map((part, index) =>
    isMatch(part) ? (
      <Text key={index} style={styles.match}>
        {part}
      </Text>
    ) : (
      part
    ),
  );
}

const useStyles = createThemedStyles((colors) => ({match: {color: colors.primary, fontFamily: fontFamilies.semibold}}));
