// The DocumentPicker service on the browser's file chooser.
import {chooseFile} from './chooseFile';
import {fetchBlob} from './files';

export const documentPicker = {
  async pickDocument(mimeTypes) {
    const file = await chooseFile(mimeTypes.join(','));
    return file && {uri: URL.createObjectURL(file), name: file.name, type: file.type, size: file.size};
  },
  readText: async (uri) => (await fetchBlob(uri)).text(),
};
