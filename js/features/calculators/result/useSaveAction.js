import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import {useTranslation} from 'react-i18next';
import {showSnackbar} from '../../../state/snackbarStore';
import {useSaveHistoryEntry} from '../../history/useHistory';

/**
 * Returns a function that creates the Button props of "Save to history" for a run. They read "Saved" for the last run
 * that the calling component saved.
 */
export function useSaveAction() {
  const {t} = useTranslation(undefined, {keyPrefix: 'calculators.result'});
  const mutation = useSaveHistoryEntry({onSuccess: () => showSnackbar(t('savedMessage'))});

  return function createSaveAction({definition, inputs, result, headline, onSaved}) {
    const fields = {
      kind: 'calculator',
      toolId: definition.id,
      version: definition.version,
      inputs,
      result: {...result, headline},
    };
    if (mutation.isSuccess && isEqual(mutation.variables, fields)) {
      return {label: t('saved'), icon: 'check', disabled: true};
    }
    // The query client reports a failure.
    const saveRun = () => mutation.mutateAsync(fields).then(onSaved, noop);
    return {label: t('save'), isLoading: mutation.isPending, onPress: saveRun};
  };
}
