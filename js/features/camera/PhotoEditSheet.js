import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {zodResolver} from '@hookform/resolvers/zod';
import {z} from 'zod';
import {countCharacters, createTextSchema} from '../../api/validation';
import {Button} from '../../components/Button';
import {EyeSelector} from '../../components/EyeSelector';
import {FormTextField} from '../../components/FormTextField';
import {Notice} from '../../components/Notice';
import {ConfirmDialog, Sheet} from '../../components/Sheet';
import {updatePhoto} from './photoRepository';
import {usePhotoMutation} from './usePhotos';

const MAX_NOTE_LENGTH = 500;
const photoSchema = z.object({eye: z.string(), note: createTextSchema({max: MAX_NOTE_LENGTH})});

export function PhotoEditSheet({photo: {id, eye, note}, onClose}) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: {eye, note}, resolver: zodResolver(photoSchema), mode: 'onChange'});
  const {isDirty} = form.formState;
  const {field: eyeField} = useController({control: form.control, name: 'eye'});
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const update = usePhotoMutation(updatePhoto, {meta: {showsOwnError: true}});
  const saveChanges = form.handleSubmit((values) => update.mutate({id, ...values}, {onSuccess: onClose}));

  return (
    <Sheet
      isVisible
      title={t('camera.edit.title')}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <>
          {update.isError && <Notice tone="error" message={t('common.saveFailed')} />}
          <Button label={t('common.save')} isLoading={update.isPending} onPress={saveChanges} />
        </>
      }
    >
      <EyeSelector value={eyeField.value} onChange={eyeField.onChange} />
      <FormTextField
        control={form.control}
        name="note"
        label={t('camera.edit.note')}
        hint={t('camera.edit.noteHint', {length: countCharacters(form.watch('note')), max: MAX_NOTE_LENGTH})}
        multiline
      />
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        isDestructive
        title={t('camera.edit.discard.title')}
        message={t('camera.edit.discard.message')}
        confirmLabel={t('camera.edit.discard.confirm')}
        cancelLabel={t('camera.edit.discard.cancel')}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
