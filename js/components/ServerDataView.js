import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../state/connectivityStore';
import {EmptyState, ErrorState} from './EmptyState';
import {OfflineBanner} from './Notice';
import {ListSkeleton} from './Skeleton';

/**
 * Renders children(data), where data is the local copy of what serverQuery fetches: undefined while it is being read,
 * and null if there is none.
 */
export function ServerDataView({data, serverQuery, skeleton = <ListSkeleton />, children}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  if (data) {
    return children(data);
  }
  if (data === null && !isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={t('community.connection.offlineTitle')}
        message={t('community.connection.nothingStored')}
      />
    );
  }
  return serverQuery.isError ? <ErrorState error={serverQuery.error} onRetry={serverQuery.refetch} /> : skeleton;
}

/** Says why the data on the screen may be out of date: the phone is offline, or serverQuery has failed. */
export function ConnectionBanner({serverQuery, offlineMessage, style}) {
  const {t} = useTranslation();
  if (!useIsOnline()) {
    return <OfflineBanner message={offlineMessage ?? t('community.connection.offline')} style={style} />;
  }
  return (
    serverQuery.isError && (
      <OfflineBanner
        message={t('community.connection.refreshFailed')}
        actionLabel={t('common.retry')}
        onAction={serverQuery.refetch}
        style={style}
      />
    )
  );
}
