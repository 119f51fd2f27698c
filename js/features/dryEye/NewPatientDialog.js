import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../components/Sheet';

export function NewPatientDialog({isVisible, onConfirm, onClose}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'dryEye.newPatient'});

  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <ConfirmDialog
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      isDestructive
      isVisible={isVisible}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
