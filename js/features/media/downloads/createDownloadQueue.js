import {
  createDownloadPath,
  deleteDownload,
  deleteOrphanedFiles,
  findDownload,
  isInProgress,
  listDownloads,
  saveDownload,
} from './downloadRepository';
import {DownloadError, transferFile} from './transferFile';

/**
 * Returns the queue that transfers the stored downloads, one at a time and oldest first.
 *
 * @param {object} listeners
 * @param {() => unknown} listeners.onChange Called after each write to the download table.
 * @param {(mediaId: string, storedBytes: number | null) => void} listeners.onProgress null ends a transfer.
 * @param {(error: Error) => void} listeners.onStorageError Called when the queue stops because it cannot store a state.
 */
export function createDownloadQueue(services, {onChange, onProgress, onStorageError}) {
  const {database} = services;
  const removingIds = new Set();
  let activeTransfer = null;
  let processing = Promise.resolve();

  async function runDownload(initialDownload, signal) {
    let download = initialDownload;
    async function saveChanges(changes) {
      download = {...download, ...changes};
      await saveDownload(database, download);
      await onChange();
    }
    const reportProgress = (storedBytes) => onProgress(download.mediaId, storedBytes);
    try {
      await saveChanges({state: 'downloading'});
      await transferFile(services, {getDownload: () => download, saveChanges, onProgress: reportProgress, signal});
      await saveChanges({state: 'done'});
    } catch (error) {
      if (!signal.aborted) {
        await saveChanges({state: 'failed', errorCode: error instanceof DownloadError ? error.code : 'storage'});
      }
    } finally {
      reportProgress(null);
    }
  }

  async function runPendingDownloads() {
    const downloads = await listDownloads(database);
    const download = downloads.find((candidate) => isInProgress(candidate) && !removingIds.has(candidate.mediaId));
    if (download) {
      const controller = new AbortController();
      activeTransfer = {mediaId: download.mediaId, controller, completion: runDownload(download, controller.signal)};
      await activeTransfer.completion.finally(() => (activeTransfer = null));
      await runPendingDownloads();
    }
  }

  function startProcessing() {
    processing = processing
      .then(runPendingDownloads)
      .then(() => deleteOrphanedFiles(services))
      .catch(onStorageError);
  }

  /** Starts or retries the download of a MediaItem. Resolves once it is queued. */
  async function enqueueItem(item) {
    const previous = await findDownload(database, item.id);
    if (!previous || !isInProgress(previous)) {
      const file =
        previous?.item.remoteKey === item.remoteKey
          ? previous
          : {path: createDownloadPath(item), totalBytes: item.bytes, etag: null, createdAt: new Date().toISOString()};
      await saveDownload(database, {...file, mediaId: item.id, item, state: 'queued', errorCode: null});
      await onChange();
    }
    startProcessing();
  }

  return {
    enqueueItem,
    waitUntilIdle: () => processing,
    /** Continues the downloads that a lost connection or the end of the app's process interrupted. */
    async resumeDownloads() {
      const downloads = await listDownloads(database);
      for (const {item} of downloads.filter(({errorCode}) => errorCode === 'network')) {
        await enqueueItem(item);
      }
      startProcessing();
    },
    /** Cancels or deletes a download, and frees its space. */
    async removeDownload(mediaId) {
      removingIds.add(mediaId);
      try {
        if (activeTransfer?.mediaId === mediaId) {
          activeTransfer.controller.abort();
          await activeTransfer.completion;
        }
        await deleteDownload(services, mediaId);
      } finally {
        removingIds.delete(mediaId);
        await onChange();
      }
    },
  };
}
