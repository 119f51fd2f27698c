import {fireEventAsync, screen} from '@testing-library/react-native';
import {buildUser} from '../../../../dev/testing/builders';
import {renderWithServices} from '../../../../dev/testing/renderWithServices';
import {listDirectoryEntries} from '../../../api/directory';
import {DirectoryScreen} from '../DirectoryScreen';

jest.mock('../../../api/directory');

const ENTRY = {id: '1', name: 'Eye Clinic', specialty: 'retina', region: 'Leeds', contactUrl: 'tel:+441134960123'};

test('asks a user without an account to sign in', async () => {
  await renderWithServices(DirectoryScreen);

  expect(screen.getByText(/is for signed-in members/)).toBeOnTheScreen();
});

test('opens the contact of an entry', async () => {
  listDirectoryEntries.mockResolvedValue({items: [ENTRY], hasMore: false});
  const {browser} = await renderWithServices(DirectoryScreen, {user: buildUser()});

  await fireEventAsync.press(await screen.findByText('Eye Clinic'));

  expect(browser.openUrl).toHaveBeenCalledWith('tel:+441134960123');
});
