import {readFile, stat} from '@dr.pogodin/react-native-fs';
import {getDocumentAsync} from 'expo-document-picker';
import {documentPicker} from '../documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({readFile: jest.fn(), stat: jest.fn()}));
jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));

const file = {uri: 'file:///cache/rule%20table.json', name: 'rule table.json'};

test('resolves to the chosen document', async () => {
  getDocumentAsync.mockResolvedValue({canceled: false, assets: [{...file, mimeType: 'application/json', size: 20}]});

  expect(await documentPicker.pickDocument(['*/*'])).toEqual({...file, type: 'application/json', size: 20});
});

test('completes a document whose provider reports no type or size', async () => {
  getDocumentAsync.mockResolvedValue({canceled: false, assets: [file]});
  stat.mockResolvedValue({size: 30});

  expect(await documentPicker.pickDocument(['*/*'])).toEqual({...file, type: 'application/octet-stream', size: 30});
});

test('resolves to null when the picker is canceled', async () => {
  getDocumentAsync.mockResolvedValue({canceled: true, assets: null});

  expect(await documentPicker.pickDocument(['*/*'])).toBeNull();
});

test('reads text from the decoded path', async () => {
  await documentPicker.readText(file.uri);

  expect(readFile).toHaveBeenCalledWith('file:///cache/rule table.json', 'utf8');
});
