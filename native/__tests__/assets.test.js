import {readFile} from '@dr.pogodin/react-native-fs';
import {assets} from '../assets';

jest.mock('@dr.pogodin/react-native-fs', () => ({readFile: jest.fn()}));

// As expo-asset behaves in an Android release: fromModule returns a resource name marked as downloaded.
jest.mock('expo-asset', () => ({
  Asset: class {
    constructor(fields) {
      Object.assign(this, fields);
    }

    static fromModule() {
      return new this({type: 'webp', hash: 'abc', uri: 'plate', localUri: 'plate', downloaded: true});
    }

    async downloadAsync() {
      return this.downloaded ? this : {localUri: `file:///cache/${this.hash}.${this.type}`};
    }
  },
}));

test('reads an Android drawable from a cached copy', async () => {
  await assets.readBase64(1);

  expect(readFile).toHaveBeenCalledWith('file:///cache/abc.webp', 'base64');
});
