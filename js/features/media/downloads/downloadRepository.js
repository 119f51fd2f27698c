import uuid from 'react-native-uuid';
import {defineTable} from '../../../database/defineTable';

export const DOWNLOAD_DIRECTORY = 'downloads';

/**
 * @typedef {object} Download
 * @property {string} mediaId
 * @property {object} item The MediaItem, so that a download outlives its removal from the server's list.
 * @property {string} path The partial or complete file, as a path of the files service.
 * @property {'queued' | 'downloading' | 'done' | 'failed'} state
 * @property {number} totalBytes
 * @property {string | null} etag The version of which the file holds the first bytes. Without it the file cannot resume.
 * @property {string | null} errorCode The code of the DownloadError of a failed download.
 * @property {string} createdAt
 */
const downloadTable = defineTable('download', {
  mediaId: 'plain',
  item: 'json',
  path: 'plain',
  state: 'plain',
  totalBytes: 'plain',
  etag: 'plain',
  errorCode: 'plain',
  createdAt: 'plain',
});

/** Returns an unused path with the extension of remoteKey, by which iOS chooses the decoder. */
export function createDownloadPath({remoteKey}) {
  return `${DOWNLOAD_DIRECTORY}/${uuid.v4()}${remoteKey.match(/\.\w+$/)?.[0] ?? ''}`;
}

export const isInProgress = ({state}) => state === 'queued' || state === 'downloading';

/** Resolves to every Download, oldest first. */
export async function listDownloads(database) {
  const rows = await database.queryRows('SELECT * FROM download ORDER BY created_at, media_id');
  return rows.map(downloadTable.decodeRow);
}

export async function findDownload(database, mediaId) {
  const [row] = await database.queryRows('SELECT * FROM download WHERE media_id = ?', [mediaId]);
  return row ? downloadTable.decodeRow(row) : null;
}

/** Resolves to every Download with its storedBytes. One whose file is short or missing is failed, never done. */
export async function measureDownloads({database, files}) {
  return Promise.all(
    (await listDownloads(database)).map(async (download) => {
      const storedBytes = (await files.getSize(download.path)) ?? 0;
      const isDamaged = download.state === 'done' && storedBytes !== download.totalBytes;
      return {...download, storedBytes, ...(isDamaged && {state: 'failed', errorCode: 'incomplete'})};
    }),
  );
}

export function saveDownload(database, download) {
  return database.executeBatch(downloadTable.createWriteStatements([download]));
}

export async function deleteDownload({database, files}, mediaId) {
  const download = await findDownload(database, mediaId);
  if (download) {
    // The file goes first, because SQLite cannot delete a row on a full disk.
    await files.deleteFile(download.path);
    await database.executeBatch([['DELETE FROM download WHERE media_id = ?', [mediaId]]]);
  }
}

/** Deletes the files that no Download names, such as one that a canceled request created late. */
export async function deleteOrphanedFiles({database, files}) {
  const paths = new Set((await listDownloads(database)).map(({path}) => path));
  const storedPaths = (await files.listFiles(DOWNLOAD_DIRECTORY)).map(({name}) => `${DOWNLOAD_DIRECTORY}/${name}`);
  await Promise.all(storedPaths.filter((path) => !paths.has(path)).map((path) => files.deleteFile(path)));
}
