import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FieldError} from '../../../components/FieldError';

/** Names the invalid ones of the fields `names`, since their own errors may be scrolled out of view. */
export function ErrorSummary({control, names}) {
  const {t} = useTranslation();
  const {errors} = useFormState({control});
  const labels = names.filter((name) => errors[name]).map((name) => t(`editor.fields.${name}`));
  return labels.length > 0 && <FieldError message={t('editor.validation.summary', {fields: labels.join(', ')})} />;
}
