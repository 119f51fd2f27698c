import {ConfirmDialog} from '../../components/Sheet';
import {RequestError} from '../account/RequestError';

/** A ConfirmDialog that runs `mutation` and shows its error. */
export function RequestDialog({mutation, onClose, children, ...props}) {
  return (
    <ConfirmDialog isLoading={mutation.isPending} onConfirm={mutation.mutate} onCancel={onClose} {...props}>
      {children}
      <RequestError error={mutation.error} />
    </ConfirmDialog>
  );
}
