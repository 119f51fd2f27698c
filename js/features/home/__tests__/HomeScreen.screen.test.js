import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {buildContentItem} from '../../../../dev/testing/builders';
import {createTestDatabase} from '../../../../dev/testing/createTestDatabase';
import {renderWithServices} from '../../../../dev/testing/renderWithServices';
import {saveSetting, useSettingsStore} from '../../../state/settingsStore';
import {addBookmark} from '../../bookmarks/bookmarkRepository';
import {BookmarksScreen} from '../../bookmarks/BookmarksScreen';
import {RecentsScreen} from '../../recents/RecentsScreen';
import {HomeScreen} from '../HomeScreen';

const BOOKMARK = {targetId: 'hyphema', createdAt: '2027-01-09T00:00:00Z'};

const pressButton = async (name) => fireEventAsync.press(await screen.findByRole('button', {name}));

let database;

beforeEach(async () => {
  database = await createTestDatabase({
    contentItems: ['Hyphema', 'Anterior uveitis'].map((title) => buildContentItem({title})),
  });
});

test('Home suggests items when every recent one has been withdrawn', async () => {
  await saveSetting(database, 'recentTargetIds', ['withdrawn-item']);

  await renderWithServices(HomeScreen, {database});

  expect(await screen.findByText('Anterior uveitis')).toBeOnTheScreen();
});

test('Home lists bookmarks that could not be read after Retry', async () => {
  await addBookmark(database, BOOKMARK);
  await database.executeBatch([['ALTER TABLE bookmark RENAME TO unreadable']]);
  await renderWithServices(HomeScreen, {database});
  await screen.findByText(/could not be loaded/);
  await database.executeBatch([['ALTER TABLE unreadable RENAME TO bookmark']]);

  await pressButton('Retry');

  expect(await screen.findByText('Hyphema')).toBeOnTheScreen();
});

test('Undo restores the last bookmark of the list', async () => {
  await addBookmark(database, BOOKMARK);
  await renderWithServices(BookmarksScreen, {database});
  await pressButton('Remove bookmark');
  await screen.findByText('No bookmarks yet');

  await pressButton('Undo');

  expect(await screen.findByText('Hyphema')).toBeOnTheScreen();
});

test('Undo of Clear keeps an item that was opened in between', async () => {
  await saveSetting(database, 'recentTargetIds', ['hyphema']);
  await renderWithServices(RecentsScreen, {database});
  await pressButton('Clear');
  await act(() => saveSetting(database, 'recentTargetIds', ['anterior-uveitis']));

  await pressButton('Undo');

  expect(useSettingsStore.getState().recentTargetIds).toEqual(['anterior-uveitis', 'hyphema']);
});
