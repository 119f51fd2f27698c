import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import omit from 'lodash/omit';
import {IconButton} from '../../../components/IconButton';
import {ConfirmDialog} from '../../../components/Sheet';
import {useDrafts} from '../../../state/useDraftForm';
import {useDiscardEntry} from '../../outbox/useOutbox';

export const getEntryDraftId = (entryId) => `unsent:${entryId}`;

/** Removes an unsent post from the outbox, with the draft of its correction, after a confirmation. */
export function DiscardEntryButton({entryId, onDiscarded}) {
  const {t} = useTranslation();
  const discard = useDiscardEntry();
  const [, setDrafts] = useDrafts();
  const [isAsking, setIsAsking] = useState(false);

  function discardEntry() {
    setIsAsking(false);
    setDrafts((drafts) => omit(drafts, getEntryDraftId(entryId)));
    discard.mutate(entryId, {onSuccess: onDiscarded});
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        size={22}
        color="muted"
        label={t('community.unsent.discard')}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isAsking}
        title={t('community.unsent.discardTitle')}
        message={t('community.unsent.discardMessage')}
        confirmLabel={t('account.outbox.discard')}
        onConfirm={discardEntry}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
