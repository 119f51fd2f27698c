import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {ConfirmDialog, Sheet} from '../../components/Sheet';
import {useOpenTarget} from '../../components/useOpenTarget';
import {useDiscardEntry, useResendEntry} from '../outbox/useOutbox';
import {requestSync} from '../sync/syncStore';
import {getContributionTypeKey} from './contribution';
import {ContributionBadge, ContributionNotice} from './ContributionStatus';
import {ContributionText} from './ContributionText';

function FailureActions({id}) {
  const {t} = useTranslation();
  const resend = useResendEntry();
  const discard = useDiscardEntry();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ButtonRow>
        <Button variant="destructiveText" label={t('account.outbox.discard')} onPress={() => setIsConfirming(true)} />
        <Button label={t('common.retry')} onPress={() => resend.mutate({id})} />
      </ButtonRow>
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('account.outbox.discardTitle')}
        message={t('account.outbox.discardMessage')}
        confirmLabel={t('account.outbox.discard')}
        onConfirm={() => discard.mutate(id)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

/** Shows what a contribution said. */
export function ContributionSheet({contribution, onClose}) {
  const {t} = useTranslation();
  const openTarget = useOpenTarget();
  const {id, itemId, state} = contribution;

  function openItem() {
    if (state === 'accepted') {
      // The accepted text may be newer than this phone's last sync.
      requestSync();
    }
    onClose();
    openTarget(itemId);
  }

  const openButton = itemId && <Button variant="tonal" label={t('editor.contributions.openItem')} onPress={openItem} />;
  return (
    <Sheet
      isVisible
      title={t(getContributionTypeKey(contribution))}
      onClose={onClose}
      footer={state === 'failed' ? <FailureActions id={id} /> : openButton}
    >
      <ContributionBadge state={state} />
      <ContributionNotice contribution={contribution} />
      <ContributionText values={contribution} />
    </Sheet>
  );
}
