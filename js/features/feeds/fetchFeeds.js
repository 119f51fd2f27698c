import {listFeedItems, listFeeds} from '../../api/feeds';
import {replaceFeedItems, replaceFeeds} from './feedRepository';

/** Stores the feed list and the items of subscribedIds. If one feed fails, it rejects after storing the others. */
export async function fetchFeeds({api, database}, subscribedIds) {
  const {items: feeds} = await listFeeds(api);
  await replaceFeeds(database, feeds);
  const results = await Promise.allSettled(
    feeds
      .filter(({id}) => subscribedIds.includes(id))
      .map(async ({id}) => replaceFeedItems(database, id, (await listFeedItems(api, id)).items)),
  );
  const failure = results.find(({status}) => status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}
