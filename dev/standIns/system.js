import {showSnackbar} from '../../js/state/snackbarStore';
import {encodeBase64, fetchBlob} from './files';

// Under webpack an imported asset is its address.
export const assets = {getUri: (url) => url, readBase64: async (url) => encodeBase64(await fetchBlob(url))};

export const clipboard = {
  writeText: (text) => navigator.clipboard.writeText(text),
  readText: () => navigator.clipboard.readText(),
};

export const sharing = {
  async shareText({message}) {
    await clipboard.writeText(message);
    showSnackbar('Copied. A phone opens its share sheet here.');
  },
};

export const browser = {openUrl: async (url) => window.open(url, '_blank', 'noopener')};
