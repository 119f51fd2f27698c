import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import noop from 'lodash/noop';
import {z} from 'zod';
import {createTextSchema} from '../../api/validation';
import {FormTextField} from '../../components/FormTextField';
import {useDraftForm} from '../../state/useDraftForm';
import {RequestDialog} from './RequestDialog';

const MAX_NOTE_LENGTH = 1000;

/** A RequestDialog whose mutation receives a note for the author. Until it is sent, the note is a draft under noteId. */
export function NoteDialog({noteId, isNoteRequired, mutation, ...props}) {
  const {t} = useTranslation();
  const schema = z.object({note: createTextSchema({min: isNoteRequired ? 1 : 0, max: MAX_NOTE_LENGTH})});
  const {form, clearDraft} = useDraftForm(`note:${noteId}`, {schema, defaultValues: {note: ''}});
  // A success may unmount the dialog, which cancels the callbacks of `mutate`. The mutation reports its own failure.
  const submitNote = form.handleSubmit(({note}) => mutation.mutateAsync(note).then(clearDraft, noop));
  return (
    <RequestDialog mutation={mutation} onConfirm={submitNote} {...props}>
      <FormTextField
        multiline
        control={form.control}
        name="note"
        label={t(isNoteRequired ? 'editor.note.required' : 'editor.note.optional')}
        readOnly={mutation.isPending}
        inputStyle={styles.note}
      />
    </RequestDialog>
  );
}

const styles = StyleSheet.create({note: {minHeight: 96}});
