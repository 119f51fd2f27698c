import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showSnackbar} from '../../state/snackbarStore';
import {RequestDialog} from './RequestDialog';
import {useEditorMutation} from './useEditorRequests';

/**
 * Renders children(openDialog), and runs request(api, note) once the dialog is confirmed. The strings are the `title`,
 * `message`, `confirm` and `done` of the translation group textKey, with textValues. Other props go to the dialog.
 */
export function ConfirmedAction({textKey, textValues, request, onSuccess, Dialog = RequestDialog, children, ...props}) {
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
    // A refusal may remove the dialog with its row, so a snackbar reports it.
    onError: (error) => !error.isRetryable && reportOutcome(error.userMessage),
  });

  function openDialog() {
    action.reset();
    setIsOpen(true);
  }

  return (
    <>
      {children(openDialog)}
      <Dialog
        isDestructive
        isVisible={isOpen}
        title={getText('title')}
        message={getText('message')}
        confirmLabel={getText('confirm')}
        mutation={action}
        onClose={() => setIsOpen(false)}
        {...props}
      />
    </>
  );
}
