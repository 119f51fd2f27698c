import {fireEventAsync, screen} from '@testing-library/react-native';
import {createMemoryFiles} from '../../../../dev/testing/createMemoryFiles';
import {renderWithServices} from '../../../../dev/testing/renderWithServices';
import {DownloadButton} from '../DownloadButton';
import {listDownloads} from '../downloads/downloadRepository';

const ITEM = {id: 'red-eye', title: 'The red eye', remoteKey: 'red-eye.m4a', bytes: 1000};

const stalledDownloader = {
  appendResponse: ({signal}) => new Promise((resolve, reject) => signal.addEventListener('abort', reject)),
};

const findButton = (name) => screen.findByRole('button', {name, disabled: false});

test('cancels a running download', async () => {
  const {database} = await renderWithServices(() => <DownloadButton item={ITEM} />, {
    downloader: stalledDownloader,
    files: createMemoryFiles(),
  });
  await fireEventAsync.press(await findButton('Download The red eye'));

  await fireEventAsync.press(await findButton('Cancel the download of The red eye'));

  await findButton('Download The red eye');
  expect(await listDownloads(database)).toEqual([]);
});
