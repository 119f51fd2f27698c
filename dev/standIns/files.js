// The Files service on the browser's origin private file system.
import {getDeviceState} from '../deviceState';

async function getDirectoryHandle(segments) {
  let handle = await navigator.storage.getDirectory();
  for (const segment of segments) {
    handle = await handle.getDirectoryHandle(segment, {create: true});
  }
  return handle;
}

async function locateFile(path) {
  const segments = path.split('/');
  return {name: segments.at(-1), directory: await getDirectoryHandle(segments.slice(0, -1))};
}

function ignoreMissingFile(error) {
  if (error.name !== 'NotFoundError') {
    throw error;
  }
  return null;
}

/** Resolves to the File at path, or null. */
export async function readBlob(path) {
  const {directory, name} = await locateFile(path);
  return directory.getFileHandle(name).then((handle) => handle.getFile(), ignoreMissingFile);
}

export async function writeBlob(path, data) {
  const {directory, name} = await locateFile(path);
  const stream = await (await directory.getFileHandle(name, {create: true})).createWritable();
  await stream.write(data);
  await stream.close();
}

export async function fetchBlob(url, headers) {
  const response = await fetch(url, {headers});
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return response.blob();
}

export function encodeBase64(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

const downloadFile = async (url, path, headers) => writeBlob(path, await fetchBlob(url, headers));

export const files = {
  downloadFile,
  importFile: downloadFile,
  getUri: async (path) => URL.createObjectURL((await readBlob(path)) ?? new Blob()),
  getSize: async (path) => (await readBlob(path))?.size ?? null,
  readBase64: async (path) => encodeBase64(await readBlob(path)),
  async deleteFile(path) {
    const {directory, name} = await locateFile(path);
    await directory.removeEntry(name).catch(ignoreMissingFile);
  },
  async listFiles(directoryPath) {
    const handles = await Array.fromAsync((await getDirectoryHandle(directoryPath.split('/'))).values());
    const entries = await Promise.all(handles.filter(({kind}) => kind === 'file').map((handle) => handle.getFile()));
    return entries.map(({name, size}) => ({name, size}));
  },
  async getFreeBytes() {
    const {quota, usage} = await navigator.storage.estimate();
    return getDeviceState().storage === 'full' ? 0 : quota - usage;
  },
};
