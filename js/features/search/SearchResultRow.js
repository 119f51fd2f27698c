import {useTranslation} from 'react-i18next';
import {EntryRow} from '../../components/EntryRow';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {useSystemActions} from '../../components/useSystemActions';
import {HighlightedText} from './HighlightedText';

export function SearchResultRow({entry, tokens, onOpen}) {
  const {t} = useTranslation();
  const {copyText} = useSystemActions();
  const codeProps = entry.kind === 'code' && {
    trailing: (
      <Text variant="caption" color="muted">
        {t(`taxonomy.codeSystems.${entry.details.system}`)}
      </Text>
    ),
    action: (
      <IconButton
        icon="content-copy"
        size={20}
        color="primary"
        label={t('search.copyCode', {code: entry.title})}
        onPress={() => copyText(entry.title)}
      />
    ),
  };
  return (
    <EntryRow
      entry={entry}
      title={<HighlightedText text={entry.title} tokens={tokens} />}
      subtitle={<HighlightedText text={entry.summary} tokens={tokens} />}
      onPress={() => onOpen(entry.targetId)}
      {...codeProps}
    />
  );
}
