import {RESPONSES} from '../../../../dev/servers/fakeServer';
import {setUpDevice} from '../../../../dev/testing/setUpDevice';
import {createSessionApi} from '../../account/session';
import {readHeadlines} from '../feedRepository';
import {fetchFeeds} from '../fetchFeeds';

const FEED_IDS = ['journal', 'news'];

const device = setUpDevice();
const fetchSubscribedFeeds = (feedIds = FEED_IDS) =>
  fetchFeeds({api: createSessionApi(device.services), database: device.database}, feedIds);
const readTitles = async () => (await readHeadlines(device.database, FEED_IDS)).map(({title}) => title);

function serveFeeds(feedIds) {
  const items = feedIds.map((id) => ({id, title: id, category: 'journal', isStale: false}));
  device.server.routes['GET /feeds'] = [{body: {items}}];
}

function serveHeadline(feedId, title, publishedAt) {
  const items = [{feedId, guid: title, title, link: 'https://example.com', publishedAt}];
  device.server.routes[`GET /feeds/${feedId}/items`] = [{body: {items}}];
}

beforeEach(() => {
  serveFeeds(FEED_IDS);
  serveHeadline('journal', 'Earlier', '2027-01-09T12:00:00+05:00');
  serveHeadline('news', 'Later', '2027-01-09T09:00:00.123456Z');
});

test('orders headlines by their instant across feeds and time zones', async () => {
  await fetchSubscribedFeeds();

  expect(await readTitles()).toEqual(['Later', 'Earlier']);
});

test('fetches only the subscribed feeds', async () => {
  await fetchSubscribedFeeds(['news']);

  expect(await readTitles()).toEqual(['Later']);
});

test('keeps the headlines of a feed that fails, and updates the others', async () => {
  await fetchSubscribedFeeds();
  device.server.routes['GET /feeds/journal/items'] = [RESPONSES.unavailable];
  serveHeadline('news', 'Latest', '2027-01-10T00:00:00Z');

  await expect(fetchSubscribedFeeds()).rejects.toMatchObject({code: 'unavailable'});

  expect(await readTitles()).toEqual(['Latest', 'Earlier']);
});

test('deletes the headlines of a deactivated feed', async () => {
  await fetchSubscribedFeeds();
  serveFeeds(['journal']);

  await fetchSubscribedFeeds();

  expect(await readTitles()).toEqual(['Earlier']);
});
