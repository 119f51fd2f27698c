import {readFile} from '@dr.pogodin/react-native-fs';
import {Asset} from 'expo-asset';

export const assets = {
  getUri: (asset) => Asset.fromModule(asset).uri,
  async readBase64(asset) {
    // In an Android release an image is a drawable resource, which fromModule reports as already downloaded although
    // it has no file. A new Asset copies the resource to the cache directory.
    const {name, type, hash, uri} = Asset.fromModule(asset);
    const {localUri} = await new Asset({name, type, hash, uri}).downloadAsync();
    return readFile(decodeURI(localUri), 'base64');
  },
};
