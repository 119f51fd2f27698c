import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMutation} from '@tanstack/react-query';
import {Button} from '../../../components/Button';
import {ConfirmDialog} from '../../../components/Sheet';
import {useServices} from '../../../services/ServicesContext';
import {showSnackbar} from '../../../state/snackbarStore';
import {enterPatientMode} from './patientMode';

/** Locks the app on a PatientSession, after a warning if the phone has no passcode. Other props go to the Button. */
export function ShowToPatientButton({session, ...props}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'patient.mode'});
  const services = useServices();
  const [isWarningVisible, setIsWarningVisible] = useState(false);
  const {mutate: lockApp} = useMutation({
    async mutationFn({hasAcceptedWarning}) {
      const needsWarning = !hasAcceptedWarning && !(await services.passcode.isSet());
      setIsWarningVisible(needsWarning);
      if (!needsWarning) {
        await enterPatientMode(services, session);
      }
    },
    onError: () => showSnackbar(t('lockFailed')),
  });
  return (
    <>
      <Button label={t('enter')} onPress={() => lockApp({hasAcceptedWarning: false})} {...props} />
      {/* Unmounted instead of faded out: iOS cannot finish dismissing a modal whose parent the gate has hidden. */}
      {isWarningVisible && (
        <ConfirmDialog
          isVisible
          title={t('noPasscode.title')}
          message={t('noPasscode.message')}
          confirmLabel={t('noPasscode.confirm')}
          onConfirm={() => lockApp({hasAcceptedWarning: true})}
          onCancel={() => setIsWarningVisible(false)}
        />
      )}
    </>
  );
}
