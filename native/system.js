import {Linking, Share} from 'react-native';
import * as Clipboard from 'expo-clipboard';

export const clipboard = {
  writeText: (text) => Clipboard.setStringAsync(text),
  readText: () => Clipboard.getStringAsync(),
};

export const sharing = {shareText: ({title, message}) => Share.share({title, message}, {subject: title})};

export const browser = {openUrl: (url) => Linking.openURL(url)};
