import {useEffect} from 'react';
import {useQueryClient} from '@tanstack/react-query';
import {useServices} from '../../services/ServicesContext';
import {useIsOnline} from '../../state/connectivityStore';
import {useSettingsStore} from '../../state/settingsStore';
import {listDrafts} from '../../state/useDraftForm';
import {useIsForeground} from '../../state/useIsForeground';
import {useAccountStore} from '../account/accountStore';
import {CHANGE_CURSOR_KEY, createCacheWriter} from './cache/forumCache';
import {deleteOldThreads} from './cache/forumRepository';
import {startLiveUpdates} from './cache/startLiveUpdates';
import {deleteUnusedAttachments} from './compose/attachments';

/** Trims the forum cache at launch and keeps it current. A phone that has never loaded the forums opens no socket. */
export function ForumUpdates() {
  const services = useServices();
  const queryClient = useQueryClient();
  const token = useAccountStore((state) => state.token);
  const hasCache = useSettingsStore((settings) => CHANGE_CURSOR_KEY in settings);
  const isForeground = useIsForeground();
  const isEnabled = useIsOnline() && isForeground && hasCache;

  useEffect(() => {
    // A failed cleanup is repeated at the next launch.
    Promise.allSettled([
      createCacheWriter({services, queryClient})(deleteOldThreads),
      deleteUnusedAttachments(services, listDrafts()),
    ]);
  }, [services, queryClient]);

  useEffect(
    () => (isEnabled ? startLiveUpdates({services, queryClient}, token) : undefined),
    [isEnabled, services, queryClient, token],
  );
  return null;
}
