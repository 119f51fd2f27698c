import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';

export function NoMatchState(props) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="pound"
      tone="info"
      title={t('codes.noMatch.title')}
      message={t('codes.noMatch.message')}
      {...props}
    />
  );
}
