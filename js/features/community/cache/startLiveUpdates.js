import {refreshQueries} from '../../../state/refreshQueries';
import {createSessionApi, expireSession} from '../../account/session';
import {connectEventSocket} from './eventSocket';
import {createCacheWriter, syncPostChanges} from './forumCache';
import {writePosts} from './forumRepository';
import {FORUMS_QUERY_KEY, getThreadListQueryKey, getThreadQueryKey, SERVER_QUERY_KEY} from './queryKeys';

function listAffectedQueryKeys({type, threadId, post}) {
  if (type === 'ready') {
    return [SERVER_QUERY_KEY];
  }
  const listQueryKeys = post ? [FORUMS_QUERY_KEY, getThreadListQueryKey(post.forumId)] : [getThreadListQueryKey(null)];
  return [getThreadQueryKey(threadId), ...listQueryKeys];
}

/** Applies the server's events to the cache until the returned function is called. token is null when signed out. */
export function startLiveUpdates({services, queryClient}, token) {
  const context = {services, queryClient, api: createSessionApi(services)};

  async function applyEvent(event) {
    if (event.type === 'ready') {
      await syncPostChanges(context);
    } else if (event.post) {
      await createCacheWriter(context)((database) => writePosts(database, [event.post]));
    }
    listAffectedQueryKeys(event).forEach((queryKey) => refreshQueries(queryClient, queryKey));
  }

  return connectEventSocket({
    apiBaseUrl: services.apiBaseUrl,
    token,
    onEvent: applyEvent,
    onUnauthorized: () => expireSession(services, token),
  });
}
