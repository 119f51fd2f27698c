import {fireEventAsync, screen} from '@testing-library/react-native';
import {createTestDatabase} from '../../../../dev/testing/createTestDatabase';
import {createFakeNetwork, renderWithServices} from '../../../../dev/testing/renderWithServices';
import {saveSetting} from '../../../state/settingsStore';
import {replaceFeedItems, replaceFeeds} from '../feedRepository';
import {FeedsScreen} from '../FeedsScreen';

const FEEDS = [
  {id: 'journal', title: 'Journal', category: 'journal', isStale: true},
  {id: 'news', title: 'News', category: 'news', isStale: false},
];

let services;

beforeEach(async () => {
  const database = await createTestDatabase();
  await replaceFeeds(database, FEEDS);
  for (const {id: feedId, title} of FEEDS) {
    const link = `https://example.com/${feedId}`;
    await replaceFeedItems(database, feedId, [
      {feedId, guid: '1', title: `${title} headline`, link, publishedAt: '2027-01-09T09:00:00Z'},
    ]);
  }
  await saveSetting(database, 'feeds.subscribedIds', ['journal', 'news']);
  services = await renderWithServices(FeedsScreen, {database, network: createFakeNetwork({isOnline: false})});
  await screen.findByText('News headline');
});

test('opens a stored headline in the browser', async () => {
  await fireEventAsync.press(screen.getByText('News headline'));

  expect(services.browser.openUrl).toHaveBeenCalledWith('https://example.com/news');
});

test('shows only the headlines of the chosen feed', async () => {
  await fireEventAsync.press(screen.getByRole('radio', {name: 'Journal'}));

  expect(screen.getByText(/ headline$/)).toHaveTextContent('Journal headline');
});

test('names a stale feed', () => {
  expect(screen.getByText('Not updating at the moment: Journal')).toBeOnTheScreen();
});
