import {createFetchDownloader} from './createFetchDownloader';
import {readBlob, writeBlob} from './files';

export const downloader = createFetchDownloader(async (path) => {
  const existingFile = await readBlob(path);
  const chunks = existingFile ? [await existingFile.arrayBuffer()] : [];
  return {write: (chunk) => chunks.push(chunk), close: () => writeBlob(path, new Blob(chunks))};
});
