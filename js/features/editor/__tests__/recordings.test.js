import '../../../locales';
import {parseTranscript, pickRecording} from '../media/recordings';

const createServices = (name) => ({
  documentPicker: {pickDocument: async () => ({uri: 'file:///cache/1', name, size: 1})},
});

test.each([
  ['Lecture 1.2.MP4', 'video'],
  ['memo.m4a', 'audio'],
])('takes %s as %s', async (name, kind) => {
  expect(await pickRecording(createServices(name))).toMatchObject({kind});
});

test('refuses a recording in another format before it is uploaded', async () => {
  await expect(pickRecording(createServices('clip.mov'))).rejects.toThrow('notRecording');
});

test.each([
  ['WebVTT', '\uFEFFWEBVTT\n\n00:01.500 --> 00:04.000 align:start\n<v Narrator>IOP &lt;21\nand &gt;10\n'],
  ['SubRip', '1\r\n00:00:01,500 --> 00:00:04,000\r\n<i>IOP</i> <21\r\nand >10\r\n\r\n'],
])('reads %s captions', (_, text) => {
  expect(parseTranscript(text)).toEqual([{startSec: 1.5, endSec: 4, text: 'IOP <21 and >10'}]);
});

test.each(['', 'Plain notes\nwithout times'])('refuses %j as captions', (text) => {
  expect(() => parseTranscript(text)).toThrow('notCaptions');
});
