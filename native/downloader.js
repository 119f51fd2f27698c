import BlobUtil from 'react-native-blob-util';
import mapKeys from 'lodash/mapKeys';
import once from 'lodash/once';
import {prepareDestination} from './files';

const PROGRESS_INTERVAL_MS = 200;

export const downloader = {
  async appendResponse({url, headers, path, signal, onResponse, onProgress}) {
    const absolutePath = await prepareDestination(path);
    if (signal.aborted) {
      throw new Error(`GET ${url} was aborted`);
    }
    const reportResponse = once((info) =>
      onResponse({status: info.status, headers: mapKeys(info.headers, (value, name) => name.toLowerCase())}),
    );
    const task = BlobUtil.config({path: absolutePath, overwrite: false})
      .fetch('GET', url, headers)
      .stateChange(reportResponse)
      .progress({interval: PROGRESS_INTERVAL_MS}, (byteCount) => onProgress(byteCount));
    signal.addEventListener('abort', () => task.cancel());
    // A short response can complete before its state event arrives.
    reportResponse((await task).info());
  },
};
