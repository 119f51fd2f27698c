import * as FileSystem from '@dr.pogodin/react-native-fs';
import {files} from '../files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));

const IMAGE_URL = 'http://127.0.0.1/images/eye.webp';
const respondWithStatus = (statusCode) =>
  FileSystem.downloadFile.mockReturnValue({promise: Promise.resolve({statusCode})});

beforeEach(() => jest.resetAllMocks());

test('excludes the directory of an imported file from backups', async () => {
  await files.importFile('file:///cache/photo.jpg', 'photos/1.jpg');

  expect(FileSystem.mkdir).toHaveBeenCalledWith('/documents/canthus/photos', {NSURLIsExcludedFromBackupKey: true});
});

test('reports no size for a missing file', async () => {
  FileSystem.exists.mockResolvedValue(false);

  expect(await files.getSize('photos/1.jpg')).toBeNull();
});

test('moves a complete download to its path', async () => {
  respondWithStatus(200);

  await files.downloadFile(IMAGE_URL, 'images/eye.webp');

  expect(FileSystem.moveFile).toHaveBeenCalledWith(
    '/documents/canthus/images/eye.webp.partial',
    '/documents/canthus/images/eye.webp',
  );
});

test('sends the given headers with a download', async () => {
  const headers = {Authorization: 'Bearer token'};
  respondWithStatus(200);

  await files.downloadFile(IMAGE_URL, 'images/eye.webp', headers);

  expect(FileSystem.downloadFile).toHaveBeenCalledWith(expect.objectContaining({fromUrl: IMAGE_URL, headers}));
});

test('does not keep the body of an error response', async () => {
  respondWithStatus(404);

  await expect(files.downloadFile(IMAGE_URL, 'images/eye.webp')).rejects.toThrow('status 404');
  expect(FileSystem.moveFile).not.toHaveBeenCalled();
});
