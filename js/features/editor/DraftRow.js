import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {KIND_APPEARANCES} from '../../theme';

/** The row of an item's draft, from useStoredDrafts. */
export function DraftRow({draft: {values, discard}, onPress}) {
  const {t} = useTranslation();
  const title = values.title.trim() || t('editor.drafts.untitled');
  return (
    <ListRow
      {...KIND_APPEARANCES[values.kind]}
      title={title}
      subtitle={t('editor.drafts.subtitle', {kind: t(`taxonomy.kinds.${values.kind}.singular`)})}
      onPress={onPress}
      action={
        <IconButton
          icon="trash-can-outline"
          color="muted"
          label={t('editor.drafts.discard', {title})}
          onPress={discard}
        />
      }
    />
  );
}
