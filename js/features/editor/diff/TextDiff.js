import {Fragment, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {createThemedStyles, spacing} from '../../../theme';
import {diffText} from './diffText';
import {useReadableMarkdown} from './useReadableMarkdown';

const PART_PROPS = {added: {color: 'success', weight: 'medium'}, removed: {color: 'error'}};

/** Added text is underlined and removed text is struck through. */
function DiffPart({type, text, variant}) {
  const styles = useStyles();
  return (
    <Text variant={variant} {...PART_PROPS[type]} style={styles[type]}>
      {text}
    </Text>
  );
}

export function DiffLegend() {
  const {t} = useTranslation();
  return (
    <View aria-hidden style={useStyles().legend}>
      <DiffPart variant="secondary" type="removed" text={t('editor.diff.removed')} />
      <DiffPart variant="secondary" type="added" text={t('editor.diff.added')} />
    </View>
  );
}

function Hunk({hunk, formatPart}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const parts = hunk.parts.map((part) => ({...part, text: formatPart(part)}));
  const spokenParts = parts.map(({type, text}) => t(`editor.diff.spoken.${type}`, {text}));
  return (
    <View style={styles.hunk}>
      {Boolean(hunk.heading) && (
        <Text variant="secondary" weight="semibold" color="primary">
          {hunk.heading}
        </Text>
      )}
      {parts.length === 0 ? (
        <Text color="muted">{t('editor.diff.spacing')}</Text>
      ) : (
        <Text role="group" aria-label={spokenParts.join(' ')} style={styles.words}>
          {parts.map((part, index) => (
            <Fragment key={index}>
              <DiffPart {...part} />
              {part.text.endsWith('\n') ? '' : ' '}
            </Fragment>
          ))}
        </Text>
      )}
    </View>
  );
}

/** The changed lines of a text, word by word. */
export function TextDiff({before, after}) {
  const hunks = useMemo(() => diffText(before, after), [before, after]);
  const formatPart = useReadableMarkdown([before, after]);
  return hunks.map((hunk, index) => <Hunk key={index} hunk={hunk} formatPart={formatPart} />);
}

const useStyles = createThemedStyles((colors) => ({
  added: {backgroundColor: colors.successContainer, textDecorationLine: 'underline'},
  removed: {backgroundColor: colors.errorContainer, textDecorationLine: 'line-through'},
  legend: {flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.md, paddingHorizontal: 2},
  hunk: {gap: 2},
  words: {lineHeight: 24},
}));
