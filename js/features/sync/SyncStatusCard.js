import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/Button';
import {CardList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {formatDay, formatTime} from '../../format/dates';
import {useIsOnline} from '../../state/connectivityStore';
import {useSetting} from '../../state/settingsStore';
import {useOutboxEntries} from '../outbox/useOutbox';
import {requestSync, SYNC_SETTING_KEY, useSyncStore} from './syncStore';

const STATUS_APPEARANCES = {
  syncing: {icon: 'cloud-sync-outline', tone: 'primary'},
  offline: {icon: 'cloud-off-outline', tone: 'neutral'},
  failed: {icon: 'cloud-alert-outline', tone: 'warning'},
  incomplete: {icon: 'image-sync-outline', tone: 'warning'},
  synced: {icon: 'cloud-check-outline', tone: 'success'},
  bundled: {icon: 'cellphone-check', tone: 'success'},
};

function useSyncStatus() {
  const {isSyncing, contentError, accountError} = useSyncStore();
  const [schedule] = useSetting(SYNC_SETTING_KEY, null);
  const isOnline = useIsOnline();
  const error = contentError ?? accountError;
  const [status] = [
    ['syncing', isSyncing],
    ['offline', !isOnline],
    ['failed', error],
    ['incomplete', schedule?.missingImageCount],
    ['synced', schedule?.syncedAt],
    ['bundled', true],
  ].find(([, applies]) => applies);
  return {...schedule, status, error};
}

export function SyncStatusCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {status, error, syncedAt, missingImageCount} = useSyncStatus();
  const entries = useOutboxEntries().data ?? [];
  const failedCount = entries.filter(({state}) => state === 'failed').length;
  return (
    <>
      <CardList>
        <ListRow
          {...STATUS_APPEARANCES[status]}
          aria-live="polite"
          title={t(`me.sync.statuses.${status}`)}
          subtitle={syncedAt ? `${formatDay(syncedAt)}, ${formatTime(syncedAt)}` : t('me.sync.neverSynced')}
          action={
            <Button
              variant="tonal"
              isCompact
              label={t('me.sync.now')}
              disabled={status === 'syncing'}
              onPress={requestSync}
            />
          }
        />
        {entries.length > 0 && (
          <ListRow
            icon="tray-arrow-up"
            tone={failedCount > 0 ? 'error' : 'warning'}
            title={t('account.outbox.title')}
            subtitle={
              failedCount > 0
                ? t('account.outbox.failedCount', {count: failedCount})
                : t('account.outbox.queuedCount', {count: entries.length})
            }
            onPress={() => navigation.navigate('Outbox')}
          />
        )}
      </CardList>
      {status === 'failed' && <Notice tone="warning" message={error.userMessage ?? t('me.sync.storeFailed')} />}
      {status === 'incomplete' && (
        <Notice tone="warning" message={t('me.sync.missingImages', {count: missingImageCount})} />
      )}
    </>
  );
}
