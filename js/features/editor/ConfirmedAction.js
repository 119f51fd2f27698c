import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../components/Sheet';
import {showSnackbar} from '../../state/snackbarStore';
import {useEditorMutation} from './useEditorRequests';

/**
 * Renders children(openDialog), and runs request(api, note) once the dialog is confirmed. The strings are the `title`,
 * `message`, `confirm` and `done` of the translation group textKey, with textValues. Other props go to the dialog.
 */
export function ConfirmedAction({textKey, textValues, request, onSuccess, Dialog = ConfirmDialog, children, ...props}) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const getText = (name) => t(`${textKey}.${name}`, textValues);

  function reportOutcome(message) {
    setIsOpen(false);
    showSnackbar(message);
  }

  const action = useEditorMutation(request, {
    onSuccess() {
      reportOutcome(getText('done'));
      onSuccess?.();
    },
    onError: (error) => reportOutcome(error.userMessage),
  });

  return (
    <>
      {children(() => setIsOpen(true))}
      <Dialog
        isDestructive
        isVisible={isOpen}
        title={getText('title')}
        message={props.message ?? getText('message')}
        confirmLabel={getText('confirm')}
        isLoading={action.isPending}
        onConfirm={action.mutate}
        onCancel={() => setIsOpen(action.isPending)}
        {...props}
      />
    </>
  );
}
