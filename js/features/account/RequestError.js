import {useTranslation} from 'react-i18next';
import {FieldError} from '../../components/FieldError';

/** Shows the error of a form's request, unless it has details, which are shown beside their fields. */
export function RequestError({error}) {
  const {t} = useTranslation();
  if (!error || error.details?.length > 0) {
    return null;
  }
  return <FieldError message={error.userMessage ?? t('common.saveFailed')} />;
}
