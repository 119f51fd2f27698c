import {randomBytes} from 'node:crypto';
import {EventEmitter, once} from 'node:events';
import http from 'node:http';
import {createFetchDownloader} from '../../../../dev/standIns/createFetchDownloader';
import {createMemoryFiles} from '../../../../dev/testing/createMemoryFiles';
import {createTestDatabase} from '../../../../dev/testing/createTestDatabase';
import {createDownloadQueue} from '../downloads/createDownloadQueue';
import {findDownload, measureDownloads, saveDownload} from '../downloads/downloadRepository';
import {RESERVED_BYTES, STALL_TIMEOUT_MS} from '../downloads/transferFile';

const FILE = randomBytes(1000);
const PARTIAL_BYTES = 400;
const ITEM = {id: 'lecture', remoteKey: 'lecture.mp4', bytes: FILE.length};
const OTHER_ITEM = {...ITEM, id: 'summary', remoteKey: 'summary.m4a'};

/** Writes the head of a response as Go's http.ServeContent does, and returns its body. */
function writeFileHead({headers}, response, {file = FILE, etag = '"v1"', ignoresRange, ignoresIfRange} = {}) {
  const isPartial = headers.range && !ignoresRange && (ignoresIfRange || headers['if-range'] === etag);
  const offset = isPartial ? Number(headers.range.match(/\d+/)) : 0;
  response.writeHead(isPartial ? 206 : 200, {
    'Content-Type': 'video/mp4',
    'Content-Length': file.length - offset,
    ...(etag && {ETag: etag}),
    ...(isPartial && {'Content-Range': `bytes ${offset}-${file.length - 1}/${file.length}`}),
  });
  return file.subarray(offset);
}

let server, handlers, requestedRanges, services, files, queue, events;

const serveFile = (options) => (request, response) => response.end(writeFileHead(request, response, options));
const serveStatus = (status, type) => (request, response) =>
  response.writeHead(status, {'Content-Type': type ?? 'application/json'}).end('x'.repeat(FILE.length));
const stallMidway = (options) => (request, response) =>
  response.write(writeFileHead(request, response, options).subarray(0, PARTIAL_BYTES));
const dropMidway = (options) => (request, response) => {
  events.once('bytes', () => response.destroy());
  stallMidway(options)(request, response);
};
const dropAtOnce = (request, response) => response.destroy();

const createQueue = () =>
  createDownloadQueue(services, {
    onChange() {},
    onProgress: (mediaId, storedBytes) => storedBytes > 0 && events.emit('bytes', storedBytes),
    onStorageError: (error) => events.emit('error', error),
  });

async function readOutcome() {
  await queue.waitUntilIdle();
  const [download] = await measureDownloads(services);
  return {...download, content: files.contents.get(download.path)};
}

/** Downloads ITEM from a server that answers with nextHandlers in turn, and then with the file. */
async function downloadItem(...nextHandlers) {
  handlers = nextHandlers;
  await queue.enqueueItem(ITEM);
  return readOutcome();
}

async function startStalledDownload() {
  handlers = [stallMidway()];
  await Promise.all([once(events, 'bytes'), queue.enqueueItem(ITEM)]);
}

beforeEach(async () => {
  [handlers, requestedRanges, files, events] = [[], [], createMemoryFiles(), new EventEmitter()];
  server = http.createServer((request, response) => {
    requestedRanges.push(request.headers.range ?? null);
    (handlers.shift() ?? serveFile())(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  services = {
    apiBaseUrl: `http://127.0.0.1:${server.address().port}`,
    database: await createTestDatabase(),
    downloader: createFetchDownloader(async (path) => ({write: (chunk) => files.appendBytes(path, chunk), close() {}})),
    files,
  };
  queue = createQueue();
});

afterEach(() => {
  jest.useRealTimers();
  server.close();
  server.closeAllConnections();
});

test('stores the file under its own extension', async () => {
  expect(await downloadItem()).toMatchObject({state: 'done', content: FILE, path: expect.stringMatching(/\.mp4$/)});
});

describe('free space', () => {
  test('is checked before any request', async () => {
    files.freeBytes = RESERVED_BYTES + FILE.length - 1;

    expect(await downloadItem()).toMatchObject({state: 'failed', errorCode: 'noSpace'});
    expect(requestedRanges).toEqual([]);
  });

  test('is needed only for the missing bytes of a partial file', async () => {
    await downloadItem(dropMidway());
    files.freeBytes = RESERVED_BYTES + FILE.length - PARTIAL_BYTES;

    expect(await downloadItem()).toMatchObject({state: 'done'});
  });

  test('is named as the cause when the disk fills during the transfer', async () => {
    files.appendBytes = () => {
      files.freeBytes = 0;
      throw new Error('ENOSPC');
    };

    expect(await downloadItem()).toMatchObject({state: 'failed', errorCode: 'noSpace'});
  });
});

describe('a first request', () => {
  test.each([
    ['a dropped connection', dropAtOnce, 'network'],
    ['a withdrawn file', serveStatus(404), 'notFound'],
    ['a rate limit', serveStatus(429), 'server'],
    ['a server error', serveStatus(503), 'server'],
    ['a captive portal page of the expected size', serveStatus(200, 'text/html'), 'server'],
  ])('fails and stores nothing after %s', async (_, handler, errorCode) => {
    expect(await downloadItem(handler)).toMatchObject({state: 'failed', errorCode, storedBytes: 0});
  });

  test('keeps the bytes that arrived before the connection dropped', async () => {
    const expected = {state: 'failed', errorCode: 'network', storedBytes: PARTIAL_BYTES};

    expect(await downloadItem(dropMidway())).toMatchObject(expected);
  });

  test('fails when no bytes arrive for the stall timeout', async () => {
    jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']});
    await startStalledDownload();

    jest.advanceTimersByTime(STALL_TIMEOUT_MS);

    expect(await readOutcome()).toMatchObject({state: 'failed', errorCode: 'network', storedBytes: PARTIAL_BYTES});
  });

  test('does not count a short body that ends cleanly as done', async () => {
    const serveShortBody = (request, response) =>
      response.writeHead(200, {'Content-Type': 'video/mp4'}).end(FILE.subarray(0, PARTIAL_BYTES));

    expect(await downloadItem(serveShortBody)).toMatchObject({state: 'failed', errorCode: 'incomplete'});
  });

  test('fails when the file system cannot be read', async () => {
    files.getFreeBytes = () => Promise.reject(new Error('EIO'));

    expect(await downloadItem()).toMatchObject({state: 'failed', errorCode: 'storage'});
  });
});

describe('an interrupted download', () => {
  const RESUME_RANGE = `bytes=${PARTIAL_BYTES}-`;
  const changedFile = randomBytes(FILE.length);
  const longerFile = randomBytes(2 * FILE.length);
  const serveWrongRange = (request, response) =>
    serveFile()({headers: {...request.headers, range: 'bytes=100-'}}, response);

  beforeEach(() => downloadItem(dropMidway()));

  test('resumes from its byte offset on retry', async () => {
    expect(await downloadItem()).toMatchObject({state: 'done', content: FILE});
    expect(requestedRanges).toEqual([null, RESUME_RANGE]);
  });

  test('counts its stored bytes in the progress', async () => {
    const byteCounts = [];
    events.on('bytes', (byteCount) => byteCounts.push(byteCount));

    await downloadItem();

    expect([byteCounts[0], byteCounts.at(-1)]).toEqual([PARTIAL_BYTES, FILE.length]);
  });

  test.each([
    ['on reconnection', {}],
    ['after the app was killed', {state: 'downloading', errorCode: null}],
  ])('resumes by itself %s', async (_, storedState) => {
    await saveDownload(services.database, {...(await findDownload(services.database, ITEM.id)), ...storedState});
    queue = createQueue();

    await queue.resumeDownloads();

    expect(await readOutcome()).toMatchObject({state: 'done', content: FILE});
    expect(requestedRanges).toEqual([null, RESUME_RANGE]);
  });

  test('keeps its bytes through a retry that gets no response', async () => {
    await downloadItem(dropAtOnce);

    expect(await downloadItem()).toMatchObject({state: 'done', content: FILE});
    expect(requestedRanges.at(-1)).toBe(RESUME_RANGE);
  });

  test.each([
    ['the server ignores the range', serveFile({ignoresRange: true}), FILE],
    ['the server refuses the range', serveStatus(416), FILE],
    ['the server sends another range', serveWrongRange, FILE],
    ['the file has changed', serveFile({file: changedFile, etag: '"v2"'}), changedFile],
    ['the file has grown', serveFile({file: longerFile, etag: '"v2"'}), longerFile],
    [
      'a range of a changed file arrives',
      serveFile({file: changedFile, etag: '"v2"', ignoresIfRange: true}),
      changedFile,
    ],
  ])('restarts when %s', async (_, handler, file) => {
    expect(await downloadItem(handler, serveFile({file}))).toMatchObject({state: 'done', content: file});
    expect(requestedRanges).toEqual([null, RESUME_RANGE, null]);
  });

  test('never keeps an error body in the file', async () => {
    await downloadItem(serveStatus(503));

    expect(await downloadItem()).toMatchObject({state: 'done', content: FILE});
  });

  test('restarts when its item names a new file', async () => {
    await queue.enqueueItem({...ITEM, remoteKey: 'revised.mp4'});
    const {path} = await readOutcome();

    expect(requestedRanges).toEqual([null, null]);
    expect([...files.contents]).toEqual([[path, FILE]]);
  });
});

test('restarts a partial file that came without an ETag', async () => {
  await downloadItem(dropMidway({etag: null}));

  expect(await downloadItem()).toMatchObject({state: 'done', content: FILE});
  expect(requestedRanges).toEqual([null, null]);
});

test('reports a finished download whose file has disappeared as failed', async () => {
  await downloadItem();
  files.contents.clear();

  expect(await readOutcome()).toMatchObject({state: 'failed', errorCode: 'incomplete'});
});

test('canceling a transfer deletes its file and starts the next download', async () => {
  await startStalledDownload();
  await queue.enqueueItem(OTHER_ITEM);

  await queue.removeDownload(ITEM.id);

  expect(await readOutcome()).toMatchObject({mediaId: OTHER_ITEM.id, state: 'done'});
  expect([...files.contents.values()]).toEqual([FILE]);
});

test('a failed download does not block the next', async () => {
  handlers = [serveStatus(404)];

  await Promise.all([queue.enqueueItem(ITEM), queue.enqueueItem(OTHER_ITEM)]);
  await queue.waitUntilIdle();

  expect((await measureDownloads(services)).map(({state}) => state)).toEqual(['failed', 'done']);
});

test('deleting a download frees its space', async () => {
  await downloadItem();

  await queue.removeDownload(ITEM.id);

  expect(files.contents.size).toBe(0);
  expect(await measureDownloads(services)).toEqual([]);
});
