import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {zodResolver} from '@hookform/resolvers/zod';
import {z} from 'zod';
import {createTextSchema} from '../../api/validation';
import {FormTextField} from '../../components/FormTextField';
import {ConfirmDialog} from '../../components/Sheet';

const MAX_NOTE_LENGTH = 1000;

/** A ConfirmDialog whose onConfirm receives a note for the author. The note is kept while the dialog is closed. */
export function NoteDialog({isNoteRequired, onConfirm, ...props}) {
  const {t} = useTranslation();
  const schema = z.object({note: createTextSchema({min: isNoteRequired ? 1 : 0, max: MAX_NOTE_LENGTH})});
  const form = useForm({resolver: zodResolver(schema), defaultValues: {note: ''}});
  return (
    <ConfirmDialog onConfirm={form.handleSubmit(({note}) => onConfirm(note))} {...props}>
      <FormTextField
        multiline
        control={form.control}
        name="note"
        label={t(isNoteRequired ? 'editor.note.required' : 'editor.note.optional')}
        inputStyle={styles.note}
      />
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({note: {minHeight: 96}});
