import '../../../locales';
import {parseTranscript, pickRecording} from '../media/recordings';
import {pickTextFile} from '../pickFiles';

function createServices(content, name = 'table.json') {
  const file = {uri: 'file:///cache/1', name, size: content.length};
  return {documentPicker: {pickDocument: async () => file, readText: jest.fn(async () => content.toString('utf8'))}};
}

test('reads a UTF-8 file', async () => {
  expect(await pickTextFile(createServices(Buffer.from('"µm"')), 1000)).toEqual({name: 'table.json', text: '"µm"'});
});

test.each(['utf16le', 'latin1'])('names the encoding as the cause for a %s file', async (encoding) => {
  const result = pickTextFile(createServices(Buffer.from('"µm"', encoding)), 1000);

  await expect(result).rejects.toMatchObject({userMessage: expect.stringContaining('not UTF-8')});
});

test('refuses an empty file', async () => {
  await expect(pickTextFile(createServices(Buffer.from('\n')), 1000)).rejects.toThrow('empty');
});

test('refuses a file past the limit without reading it', async () => {
  const services = createServices(Buffer.alloc(3000));

  await expect(pickTextFile(services, 1000)).rejects.toMatchObject({
    userMessage: 'That file is 3 KB. The limit is 1 KB.',
  });
  expect(services.documentPicker.readText).not.toHaveBeenCalled();
});

test.each([
  ['Lecture 1.2.MP4', 'video'],
  ['memo.m4a', 'audio'],
])('takes %s as %s', async (name, kind) => {
  expect(await pickRecording(createServices(Buffer.alloc(1), name))).toMatchObject({kind});
});

test('refuses a recording in another format before it is uploaded', async () => {
  await expect(pickRecording(createServices(Buffer.alloc(1), 'clip.mov'))).rejects.toThrow('notRecording');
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
