import {screen} from '@testing-library/react-native';
import {renderWithServices} from '../../../../dev/testing/renderWithServices';
import {listMedia} from '../../../api/media';
import {PlayerScreen} from '../player/PlayerScreen';

jest.mock('../../../api/media');

const openPlayer = () => renderWithServices(PlayerScreen, {params: {mediaId: 'red-eye'}});

test('reports a recording that the server does not list as not found', async () => {
  listMedia.mockResolvedValue({items: []});

  await openPlayer();

  expect(await screen.findByText('Recording not found')).toBeOnTheScreen();
});

test('offers Retry when the list cannot be fetched', async () => {
  listMedia.mockRejectedValue(new Error('timeout'));

  await openPlayer();

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});
