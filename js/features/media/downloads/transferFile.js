import {getMediaFileUrl} from '../../../api/media';
import {createDownloadPath} from './downloadRepository';

/** The space that a download leaves free for the database and the system. */
export const RESERVED_BYTES = 50_000_000;
// The native library has no read timeout on Android.
export const STALL_TIMEOUT_MS = 30_000;
const MEDIA_TYPE_PATTERN = /^(audio\/|video\/|application\/(mp4|octet-stream))/;

export class DownloadError extends Error {
  /** @param {'noSpace' | 'network' | 'notFound' | 'server' | 'incomplete' | 'rangeRejected'} code */
  constructor(code) {
    super(`download failed with code "${code}"`);
    this.code = code;
  }
}

/** Returns the error code of a response that does not continue the file of download at offset, or null. */
function findResponseError({status, headers}, {etag, totalBytes}, offset) {
  if (status === 404) {
    return 'notFound';
  }
  const isWholeFile = status === 200 && MEDIA_TYPE_PATTERN.test(headers['content-type']);
  if (offset === 0) {
    return isWholeFile ? null : 'server';
  }
  const expectedRange = `bytes ${offset}-${totalBytes - 1}/${totalBytes}`;
  if (status === 206 && headers.etag === etag && headers['content-range'] === expectedRange) {
    return null;
  }
  return isWholeFile || status === 206 || status === 416 ? 'rangeRejected' : 'server';
}

/** Like downloader.appendResponse, and also aborts when no bytes arrive for STALL_TIMEOUT_MS. */
async function appendWithStallTimeout(downloader, controller, request) {
  let timeoutId;
  function restartTimeout() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  }
  restartTimeout();
  try {
    await downloader.appendResponse({
      ...request,
      signal: controller.signal,
      onProgress(byteCount) {
        restartTimeout();
        request.onProgress(byteCount);
      },
    });
  } finally {
    clearTimeout(timeoutId);
  }
}

/**
 * Completes the file of a Download, from its stored bytes where the server allows it. Rejects with a DownloadError.
 *
 * @param {object} transfer
 * @param {() => object} transfer.getDownload Returns the Download with every change so far.
 * @param {(changes: object) => Promise<void>} transfer.saveChanges
 * @param {(storedBytes: number) => void} transfer.onProgress
 * @param {AbortSignal} transfer.signal
 */
export async function transferFile({apiBaseUrl, downloader, files}, {getDownload, saveChanges, onProgress, signal}) {
  const measureFile = async () => (await files.getSize(getDownload().path)) ?? 0;

  async function requireFreeSpace() {
    const missingBytes = getDownload().totalBytes - (await measureFile());
    if ((await files.getFreeBytes()) < missingBytes + RESERVED_BYTES) {
      throw new DownloadError('noSpace');
    }
  }

  async function appendFromOffset(offset) {
    await requireFreeSpace();
    const download = getDownload();
    // The downloader appends any response body, so the file cannot resume until this response has been accepted.
    await saveChanges({etag: null});
    onProgress(offset);

    const controller = new AbortController();
    signal.addEventListener('abort', () => controller.abort());
    if (signal.aborted) {
      controller.abort();
    }

    async function acceptResponse(response) {
      const errorCode = findResponseError(response, download, offset);
      if (errorCode) {
        throw new DownloadError(errorCode);
      }
      const {etag = null, 'content-length': contentLength} = response.headers;
      await saveChanges({
        etag,
        totalBytes: Number(contentLength) > 0 ? offset + Number(contentLength) : download.totalBytes,
      });
    }

    let acceptance;
    try {
      await appendWithStallTimeout(downloader, controller, {
        url: getMediaFileUrl(apiBaseUrl, download.item.remoteKey),
        // Offsets and lengths count the bytes of the unencoded file.
        headers: {
          'Accept-Encoding': 'identity',
          ...(offset > 0 && {Range: `bytes=${offset}-`, 'If-Range': download.etag}),
        },
        path: download.path,
        onResponse(response) {
          acceptance = acceptResponse(response);
          acceptance.catch(() => controller.abort());
        },
        onProgress: (byteCount) => onProgress(offset + byteCount),
      });
    } catch {
      // A refused response is the cause where there is one. Without any response the file is unchanged.
      await (acceptance ?? saveChanges({etag: download.etag}));
      await requireFreeSpace();
      throw new DownloadError('network');
    }
    await acceptance;
  }

  async function discardFile() {
    const {path, item} = getDownload();
    await files.deleteFile(path);
    // An aborted native request can still write to the old path.
    await saveChanges({path: createDownloadPath(item), etag: null, totalBytes: item.bytes});
  }

  async function completeFile() {
    if (getDownload().etag === null || (await measureFile()) > getDownload().totalBytes) {
      await discardFile();
    }
    const offset = await measureFile();
    if (offset < getDownload().totalBytes) {
      await appendFromOffset(offset);
    }
    if ((await measureFile()) !== getDownload().totalBytes) {
      throw new DownloadError('incomplete');
    }
  }

  try {
    // After a rejected range the file has no ETag, so the second attempt starts at offset 0.
    await completeFile().catch((error) => (error.code === 'rangeRejected' ? completeFile() : Promise.reject(error)));
  } catch (error) {
    if (getDownload().etag === null) {
      await files.deleteFile(getDownload().path);
    }
    throw error;
  }
}
