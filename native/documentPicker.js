import {readFile, stat} from '@dr.pogodin/react-native-fs';
import {getDocumentAsync} from 'expo-document-picker';

export const documentPicker = {
  async pickDocument(mimeTypes) {
    const result = await getDocumentAsync({type: mimeTypes, copyToCacheDirectory: true});
    if (result.canceled) {
      return null;
    }
    // A document provider may report neither a type nor a size.
    const [{uri, name, mimeType, size}] = result.assets;
    return {uri, name, type: mimeType ?? 'application/octet-stream', size: size ?? (await stat(decodeURI(uri))).size};
  },
  readText: (uri) => readFile(decodeURI(uri), 'utf8'),
};
