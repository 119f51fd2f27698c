import {useTranslation} from 'react-i18next';
import {checkRuleTable} from '../../../api/editing';
import {showSnackbar} from '../../../state/snackbarStore';
import {useEditorMutation} from '../useEditorRequests';

export const isTableError = (error) => error?.code === 'invalid_rule_table';

/**
 * A mutation that checks the form's values against a calculator definition. Its data is {changes, request}, where
 * `request` publishes exactly the text that was checked, or null if that would change nothing.
 */
export function useTableCheck({id, sourceNote: publishedSourceNote}) {
  const {t} = useTranslation();

  async function checkTable(api, {text, sourceNote}) {
    const {baseVersion, changes} = await checkRuleTable(api, id, text);
    const isUnchanged = changes.length === 0 && ['', publishedSourceNote].includes(sourceNote);
    return isUnchanged ? null : {changes, request: {baseVersion, text, sourceNote}};
  }

  return useEditorMutation(checkTable, {
    onSuccess: (revision) => !revision && showSnackbar(t('editor.ruleTables.unchanged')),
    onError: (error) => !isTableError(error) && showSnackbar(error.userMessage),
  });
}
