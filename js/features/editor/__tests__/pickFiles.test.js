import '../../../locales';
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
