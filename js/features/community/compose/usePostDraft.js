import {useNavigation} from '@react-navigation/native';
import {useDraftForm} from '../../../state/useDraftForm';
import {replySchema, threadSchema} from './postSchemas';

/** Returns the `draft` of a PostForm, which has a title if defaultValues does. closeForm clears it and goes back. */
export function usePostDraft(draftId, defaultValues) {
  const navigation = useNavigation();
  const hasTitle = 'title' in defaultValues;
  const draft = useDraftForm(draftId, {schema: hasTitle ? threadSchema : replySchema, defaultValues});

  function closeForm() {
    draft.clearDraft();
    navigation.goBack();
  }

  return {...draft, hasTitle, closeForm};
}
