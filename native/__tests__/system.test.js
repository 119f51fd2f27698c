import {Linking, Share} from 'react-native';
import * as Clipboard from 'expo-clipboard';
import {browser, clipboard, sharing} from '../system';

jest.mock('expo-clipboard', () => ({setStringAsync: jest.fn()}));
jest.mock('react-native', () => ({
  Linking: {openURL: jest.fn()},
  Share: {share: jest.fn()},
}));

test('copies text to the system clipboard', () => {
  clipboard.writeText('H40.1132');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('H40.1132');
});

test('uses the title of shared text as the mail subject', () => {
  sharing.shareText({title: 'Hyphema', message: 'Text'});

  expect(Share.share).toHaveBeenCalledWith({title: 'Hyphema', message: 'Text'}, {subject: 'Hyphema'});
});

test('hands an address to the system', () => {
  browser.openUrl('tel:5550100');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:5550100');
});
