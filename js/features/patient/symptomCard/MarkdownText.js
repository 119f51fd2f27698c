import {StyleSheet, Text as NativeText, View} from 'react-native';
import {lexer} from 'marked';
import {Text} from '../../../components/Text';
import {fontFamilies, spacing} from '../../../theme';

function renderInline({type, tokens, text, raw}, index) {
  if (!tokens) {
    return text?.replace(/\n/g, ' ') ?? raw;
  }
  return (
    <NativeText key={index} style={type === 'strong' && styles.strong}>
      {tokens.map(renderInline)}
    </NativeText>
  );
}

function Blocks({tokens, variant}) {
  return tokens
    .filter(({type}) => type !== 'space')
    .map((token, index) => {
      if (token.type === 'list') {
        return <List key={index} list={token} variant={variant} />;
      }
      const headingProps = token.type === 'heading' && {role: 'heading', weight: 'bold'};
      return (
        <Text key={index} variant={variant} {...headingProps}>
          {renderInline(token)}
        </Text>
      );
    });
}

function List({list: {items, ordered, start}, variant}) {
  return items.map(({tokens}, index) => (
    <View key={index} style={styles.listItem}>
      <Text aria-hidden variant={variant} weight="semibold" color="primary">
        {ordered ? `${start + index}.` : '•'}
      </Text>
      <View style={styles.listItemBody}>
        <Blocks tokens={tokens} variant={variant} />
      </View>
    </View>
  ));
}

/** A few lines of Markdown as native text, which can scroll with native controls. A link is shown as its text. */
export function MarkdownText({markdown, variant}) {
  return <Blocks tokens={lexer(markdown)} variant={variant} />;
}

const styles = StyleSheet.create({
  strong: {fontFamily: fontFamilies.semibold},
  listItem: {flexDirection: 'row', gap: spacing.sm},
  listItemBody: {flex: 1},
});
