import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {useOpenTarget} from '../../components/useOpenTarget';
import {HighlightedText} from '../search/HighlightedText';
import {getBillableKey} from './CodeBadges';
import {formatRange, isRange} from './codeFormat';
import {CopyCodeButton} from './CopyCodeButton';

// The eye and the stage are at the end of a title, so titles are never truncated.
const UNLIMITED_LINE_COUNT = 0;

/** The row of a chapter, block or code, which opens it. Words that start with one of tokens are emphasized. */
export function CodeRow({code, tokens, ...props}) {
  const {t} = useTranslation();
  const openTarget = useOpenTarget();
  const openCode = () => openTarget(code.id);
  if (isRange(code.code)) {
    return <ListRow title={code.title} subtitle={formatRange(code.code)} onPress={openCode} {...props} />;
  }
  return (
    <ListRow
      title={
        <>
          {code.code}
          {'  '}
          <Text variant="caption" weight="medium" color={code.billable ? 'success' : 'muted'}>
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
