import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {z} from 'zod';
import {Button} from '../../../components/Button';
import {DraftNotice} from '../../../components/DraftNotice';
import {FieldError} from '../../../components/FieldError';
import {BottomBar} from '../../../components/Screen';
import {showSnackbar} from '../../../state/snackbarStore';
import {useDraftForm} from '../../../state/useDraftForm';
import {createEditorScreen} from '../EditorScreen';
import {ErrorSummary} from '../fields/ErrorSummary';
import {FormContent} from '../fields/FormContent';
import {ItemField} from '../fields/ItemField';
import {createFieldShape} from '../items/itemSchema';
import {FileField} from './FileField';
import {RecordingField} from './RecordingField';
import {pickTranscript} from './recordings';
import {UploadProgress} from './UploadProgress';
import {useMediaPublication} from './useMediaPublication';

const DEFAULT_VALUES = {title: '', summary: '', thumbnailKey: null};
const FIELD_NAMES = Object.keys(DEFAULT_VALUES);

const mediaSchema = z.object(createFieldShape(FIELD_NAMES));

function MediaForm() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const draft = useDraftForm('media', {schema: mediaSchema, defaultValues: DEFAULT_VALUES});
  const {control, formState, handleSubmit} = draft.form;
  // A picked file is a temporary copy, so the draft does not hold it.
  const [recording, setRecording] = useState(null);
  const [transcript, setTranscript] = useState(null);
  const publication = useMediaPublication({
    onSuccess({title}) {
      draft.clearDraft();
      showSnackbar(t('editor.media.added', {title}));
    },
    meta: {showsOwnError: true},
  });
  // UploadProgress prevents leaving until the mutation has settled.
  useEffect(() => {
    if (publication.isSuccess && isFocused) {
      navigation.goBack();
    }
  }, [publication.isSuccess, isFocused, navigation]);

  return (
    <>
      <FormContent isLocked={publication.isPending}>
        <DraftNotice draft={draft} />
        <RecordingField value={recording} isMissing={formState.isSubmitted && !recording} onChange={setRecording} />
        {FIELD_NAMES.map((name) => (
          <ItemField key={name} form={draft.form} name={name} />
        ))}
        <FileField
          label={t('editor.media.transcript')}
          icon="subtitles-outline"
          subtitle={
            transcript ? t('editor.media.cueCount', {count: transcript.cues.length}) : t('editor.media.transcriptHint')
          }
          value={transcript}
          pickValue={pickTranscript}
          onChange={setTranscript}
        />
      </FormContent>
      <BottomBar>
        <ErrorSummary control={control} names={FIELD_NAMES} />
        {publication.isError && <FieldError message={publication.error.userMessage ?? t('common.saveFailed')} />}
        {publication.isPending && <UploadProgress fraction={publication.uploadedFraction} />}
        <Button
          icon="publish"
          label={t('editor.media.publish')}
          isLoading={publication.isPending}
          onPress={handleSubmit((values) => recording && publication.mutate({...values, recording, transcript}))}
        />
      </BottomBar>
    </>
  );
}

export const MediaFormScreen = createEditorScreen('editor.media.add', MediaForm);
