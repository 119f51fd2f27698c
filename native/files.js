import * as FileSystem from '@dr.pogodin/react-native-fs';

const ROOT_DIRECTORY = `${FileSystem.DocumentDirectoryPath}/canthus`;

function getAbsolutePath(path) {
  return `${ROOT_DIRECTORY}/${path}`;
}

/** Creates the parent directory of path, excluded from iCloud backups, and returns the absolute path. */
export async function prepareDestination(path) {
  const absolutePath = getAbsolutePath(path);
  await FileSystem.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')), {NSURLIsExcludedFromBackupKey: true});
  return absolutePath;
}

async function deleteFile(path) {
  if (await FileSystem.exists(getAbsolutePath(path))) {
    await FileSystem.unlink(getAbsolutePath(path));
  }
}

async function importFile(sourceUri, path) {
  // iOS refuses to move a file onto an existing one.
  await deleteFile(path);
  await FileSystem.moveFile(decodeURI(sourceUri), await prepareDestination(path));
}

export const files = {
  deleteFile,
  importFile,
  getUri: async (path) => encodeURI(`file://${getAbsolutePath(path)}`),
  readBase64: (path) => FileSystem.readFile(getAbsolutePath(path), 'base64'),
  getFreeBytes: async () => (await FileSystem.getFSInfo()).freeSpace,
  async getSize(path) {
    const absolutePath = getAbsolutePath(path);
    return (await FileSystem.exists(absolutePath)) ? (await FileSystem.stat(absolutePath)).size : null;
  },
  async listFiles(directory) {
    const absolutePath = getAbsolutePath(directory);
    const entries = (await FileSystem.exists(absolutePath)) ? await FileSystem.readDir(absolutePath) : [];
    return entries.filter((entry) => entry.isFile()).map(({name, size}) => ({name, size}));
  },
  async downloadFile(url, path, headers) {
    const partialPath = `${path}.partial`;
    try {
      const toFile = await prepareDestination(partialPath);
      const {statusCode} = await FileSystem.downloadFile({fromUrl: url, toFile, headers}).promise;
      if (statusCode !== 200) {
        throw new Error(`GET ${url} returned status ${statusCode}`);
      }
      await importFile(encodeURI(toFile), path);
    } finally {
      await deleteFile(partialPath);
    }
  },
};
