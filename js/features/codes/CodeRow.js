import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {useIsLargeText} from '../../components/useIsLargeText';
import {useOpenTarget} from '../../components/useOpenTarget';
import {createThemedStyles, radii, spacing} from '../../theme';
import {HighlightedText} from '../search/HighlightedText';
import {getBillableKey, getBillableTone} from './CodeBadges';
import {formatRange, isRange} from './codeFormat';
import {CopyCodeButton} from './CopyCodeButton';

// The eye and the stage are at the end of a title, so titles are never truncated.
const UNLIMITED_LINE_COUNT = 0;

function RangeTile({range}) {
  return (
    <View style={useStyles().rangeTile}>
      <Text variant="caption" weight="semibold" color="info" maxFontSizeMultiplier={1.3}>
        {formatRange(range).replace('–', '–\n')}
      </Text>
    </View>
  );
}

/** The row of a chapter, block or code, which opens it. Words that start with one of tokens are emphasized. */
export function CodeRow({code, tokens, ...props}) {
  const {t} = useTranslation();
  const openTarget = useOpenTarget();
  // With large text, a line would otherwise break inside "Not billable".
  const statusSeparator = useIsLargeText() ? '\n' : '  ';
  const openCode = () => openTarget(code.id);
  if (isRange(code.code)) {
    return (
      <ListRow
        title={code.title}
        aria-label={`${code.title}, ${formatRange(code.code)}`}
        leading={<RangeTile range={code.code} />}
        onPress={openCode}
        {...props}
      />
    );
  }
  return (
    <ListRow
      title={
        <>
          {code.code}
          {statusSeparator}
          <Text variant="caption" weight="medium" color={getBillableTone(code)}>
            {t(getBillableKey(code))}
          </Text>
        </>
      }
      subtitle={tokens ? <HighlightedText text={code.title} tokens={tokens} /> : code.title}
      subtitleLineCount={UNLIMITED_LINE_COUNT}
      action={<CopyCodeButton code={code} size={20} />}
      hasChevron={!code.billable}
      onPress={openCode}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  rangeTile: {
    minWidth: 50,
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.infoContainer,
  },
}));
