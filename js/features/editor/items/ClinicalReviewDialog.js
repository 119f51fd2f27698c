import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {zodResolver} from '@hookform/resolvers/zod';
import dayjs from 'dayjs';
import mapValues from 'lodash/mapValues';
import {reviewItem} from '../../../api/editing';
import {setFieldErrors} from '../../../api/validation';
import {FieldError} from '../../../components/FieldError';
import {FormTextField} from '../../../components/FormTextField';
import {TextField} from '../../../components/TextField';
import {showSnackbar} from '../../../state/snackbarStore';
import {spacing} from '../../../theme';
import {useAccount} from '../../account/accountStore';
import {RequestDialog} from '../RequestDialog';
import {usePublication} from '../useEditorRequests';
import {reviewSchema} from './reviewSchema';

const DATE_PART_FORMATS = {month: 'M', day: 'D', year: 'YYYY'};

function DateFields({control}) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'reviewedAt'});
  return (
    <>
      <View style={styles.date}>
        {Object.keys(DATE_PART_FORMATS).map((part) => (
          <View key={part} style={part === 'year' ? styles.year : styles.datePart}>
            <TextField
              selectTextOnFocus
              label={t(`editor.clinicalReview.${part}`)}
              inputMode="numeric"
              value={field.value[part]}
              onChangeText={(text) => field.onChange({...field.value, [part]: text})}
            />
          </View>
        ))}
      </View>
      {fieldState.error && <FieldError message={fieldState.error.message} />}
    </>
  );
}

/** Records who reviewed the published version of item, and when. */
export function ClinicalReviewDialog({item, onClose}) {
  const {t} = useTranslation();
  const {user} = useAccount();
  // A version that is published while the dialog is open has not been reviewed.
  const [baseVersion] = useState(item.version);
  const today = mapValues(DATE_PART_FORMATS, (format) => dayjs().format(format));
  const form = useForm({
    resolver: zodResolver(reviewSchema),
    defaultValues: {reviewedBy: user.displayName, reviewedAt: today},
  });
  const review = usePublication((api, fields) => reviewItem(api, item.id, {baseVersion, ...fields}), {
    onSuccess() {
      onClose();
      showSnackbar(t('editor.clinicalReview.done'));
    },
    onError: (error) => setFieldErrors(form, error),
  });
  return (
    <RequestDialog
      isVisible
      title={t('editor.clinicalReview.title')}
      message={t('editor.clinicalReview.message', {version: baseVersion})}
      confirmLabel={t('editor.clinicalReview.confirm')}
      mutation={review}
      onConfirm={form.handleSubmit((fields) => review.mutate(fields))}
      onClose={onClose}
    >
      <FormTextField control={form.control} name="reviewedBy" label={t('editor.clinicalReview.reviewer')} />
      <DateFields control={form.control} />
    </RequestDialog>
  );
}

const styles = StyleSheet.create({date: {flexDirection: 'row', gap: spacing.sm}, datePart: {flex: 3}, year: {flex: 4}});
