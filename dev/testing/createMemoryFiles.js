import {Buffer} from 'node:buffer';

/** Returns a Files service in memory. `contents` maps paths and temporary URIs to Buffers; a test may set `freeBytes`. */
export function createMemoryFiles() {
  const contents = new Map();
  const files = {
    contents,
    freeBytes: 1e10,
    getFreeBytes: async () => files.freeBytes,
    getSize: async (path) => contents.get(path)?.length ?? null,
    deleteFile: async (path) => contents.delete(path),
    appendBytes: (path, bytes) => contents.set(path, Buffer.concat([contents.get(path) ?? Buffer.alloc(0), bytes])),
    async importFile(uri, path) {
      contents.set(path, contents.get(uri));
      contents.delete(uri);
    },
    listFiles: async (directory) =>
      [...contents]
        .filter(([path]) => path.startsWith(`${directory}/`))
        .map(([path, bytes]) => ({name: path.split('/').at(-1), size: bytes.length})),
  };
  return files;
}
