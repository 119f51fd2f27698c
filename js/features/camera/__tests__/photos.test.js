import {createMemoryFiles} from '../../../../dev/testing/createMemoryFiles';
import {createTestDatabase} from '../../../../dev/testing/createTestDatabase';
import {deletePhoto, listPhotos} from '../photoRepository';
import {saveFrame} from '../saveFrame';

const FRAME = {frameUri: 'file:///frame.jpg', eye: 'OD', isUpright: false};
const EXPORTED_URI = 'file:///exported.jpg';

let services, files;

beforeEach(async () => {
  files = createMemoryFiles();
  const camera = {
    deleteFrame: files.deleteFile,
    async exportFrame(uri, rotationDegrees) {
      files.contents.set(EXPORTED_URI, {rotationDegrees});
      return EXPORTED_URI;
    },
  };
  services = {camera, database: await createTestDatabase(), files};
});

test.each([
  [false, 0],
  [true, 180],
])('with isUpright %s, stores the frame turned %d degrees', async (isUpright, rotationDegrees) => {
  const {path} = await saveFrame(services, {...FRAME, isUpright});

  expect([...files.contents]).toEqual([[path, {rotationDegrees}]]);
});

test('lists the newest photo first', async () => {
  await saveFrame(services, FRAME);
  await saveFrame(services, {...FRAME, eye: 'OS'});

  expect((await listPhotos(services.database)).map(({eye}) => eye)).toEqual(['OS', 'OD']);
});

test('leaves no file behind when the row cannot be stored', async () => {
  services.database.executeBatch = () => Promise.reject(new Error('database or disk is full'));

  await expect(saveFrame(services, FRAME)).rejects.toThrow('disk is full');
  expect(files.contents.size).toBe(0);
});

test('deletes the file with the photo', async () => {
  await deletePhoto(services, await saveFrame(services, FRAME));

  expect(files.contents.size).toBe(0);
  expect(await listPhotos(services.database)).toEqual([]);
});
