import BlobUtil from 'react-native-blob-util';
import {downloader} from '../downloader';

jest.mock('react-native-blob-util', () => ({config: jest.fn()}));
jest.mock('../files', () => ({prepareDestination: async (path) => `/documents/${path}`}));

const RESPONSE_INFO = {status: 206, headers: {Etag: '"v1"'}};

/** Starts a request, and resolves once the library's task exists. */
async function startRequest() {
  const controls = {};
  const task = new Promise((resolve, reject) => {
    controls.complete = () => resolve({info: () => RESPONSE_INFO});
    controls.cancel = () => reject(new Error('canceled'));
  });
  Object.assign(task, {cancel: controls.cancel, stateChange: jest.fn(() => task), progress: () => task});
  BlobUtil.config.mockReturnValue({fetch: () => task});
  const [controller, onResponse] = [new AbortController(), jest.fn()];
  const result = downloader.appendResponse({path: 'downloads/1.mp4', signal: controller.signal, onResponse});
  await new Promise(setImmediate);
  return {complete: controls.complete, emitState: task.stateChange.mock.calls[0][0], controller, onResponse, result};
}

test('appends to the file instead of replacing it', async () => {
  await startRequest();

  expect(BlobUtil.config).toHaveBeenCalledWith({path: '/documents/downloads/1.mp4', overwrite: false});
});

test.each([0, 2])('reports the response once after %d state events', async (eventCount) => {
  const {complete, emitState, onResponse, result} = await startRequest();

  Array(eventCount).fill(RESPONSE_INFO).forEach(emitState);
  complete();
  await result;

  expect(onResponse.mock.calls).toEqual([[{status: 206, headers: {etag: '"v1"'}}]]);
});

test('cancels the task when the signal aborts', async () => {
  const {controller, result} = await startRequest();

  controller.abort();

  await expect(result).rejects.toThrow('canceled');
});
