import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import {ConfirmDialog} from '../../../components/Sheet';
import {useDiscardEntry} from '../../outbox/useOutbox';

/** Removes an unsent post from the outbox after a confirmation. */
export function DiscardEntryButton({entryId, onDiscarded}) {
  const {t} = useTranslation();
  const discard = useDiscardEntry();
  const [isAsking, setIsAsking] = useState(false);

  function discardEntry() {
    setIsAsking(false);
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
