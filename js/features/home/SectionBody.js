import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';

/** Like QueryView, for a section of Home. Its error is a notice, so the other sections stay in view. */
export function SectionBody({query, skeleton, children}) {
  const {t} = useTranslation();
  if (query.data) {
    return children(query.data);
  }
  return query.isError ? (
    <Notice tone="error" message={t('common.error.message')} actionLabel={t('common.retry')} onAction={query.refetch} />
  ) : (
    skeleton
  );
}
