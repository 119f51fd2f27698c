import chunk from 'lodash/chunk';
import {getImageUrl, getSyncedImagePath, SYNCED_IMAGE_DIRECTORY} from '../../services/images';

const PARALLEL_DOWNLOAD_COUNT = 4;

async function listUnbundledKeys({database, bundledContent}) {
  const rows = await database.queryRows("SELECT media_keys FROM content_item WHERE media_keys <> '[]'");
  const mediaKeys = new Set(rows.flatMap((row) => JSON.parse(row.media_keys)));
  return [...mediaKeys].filter((mediaKey) => !bundledContent.images[mediaKey]);
}

/** Downloads the images that the stored items need, and deletes those that no item uses. */
export async function syncImages(services) {
  const {files} = services;
  const mediaKeys = await listUnbundledKeys(services);
  const usedPaths = new Set(mediaKeys.map(getSyncedImagePath));
  const storedFiles = await files.listFiles(SYNCED_IMAGE_DIRECTORY);
  const storedPaths = new Set(storedFiles.map(({name}) => `${SYNCED_IMAGE_DIRECTORY}/${name}`));
  await Promise.all([...storedPaths].filter((path) => !usedPaths.has(path)).map((path) => files.deleteFile(path)));

  const missingKeys = mediaKeys.filter((mediaKey) => !storedPaths.has(getSyncedImagePath(mediaKey)));
  let downloadCount = 0;
  for (const keys of chunk(missingKeys, PARALLEL_DOWNLOAD_COUNT)) {
    const results = await Promise.allSettled(
      keys.map((mediaKey) => files.downloadFile(getImageUrl(services, mediaKey), getSyncedImagePath(mediaKey))),
    );
    downloadCount += results.filter(({status}) => status === 'fulfilled').length;
  }
  return {downloadCount, missingImageCount: missingKeys.length - downloadCount};
}
