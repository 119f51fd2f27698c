import isEqual from 'lodash/isEqual';
import {useTranslation} from 'react-i18next';
import {showSnackbar} from '../../../state/snackbarStore';
import {useSaveHistoryEntry} from '../../history/useHistory';

/** Returns the Button props of "Save to history", which reads "Saved" until the run changes. */
export function useSaveAction({definition, inputs, result, headline, onSaved}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'calculators.result'});
  const {mutate: saveEntry, variables: savedRun, isPending, isSuccess} = useSaveHistoryEntry();
  const run = {
    kind: 'calculator',
    toolId: definition.id,
    version: definition.version,
    inputs,
    result: {...result, headline},
  };
  if (isSuccess && isEqual(savedRun, run)) {
    return {label: t('saved'), icon: 'check', disabled: true};
  }

  function confirmSave() {
    showSnackbar(t('savedMessage'));
    onSaved?.();
  }

  return {label: t('save'), isLoading: isPending, onPress: () => saveEntry(run, {onSuccess: confirmSave})};
}
