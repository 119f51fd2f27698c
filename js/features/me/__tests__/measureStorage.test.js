import {Buffer} from 'node:buffer';
import {createMemoryFiles} from '../../../../dev/testing/createMemoryFiles';
import {createTestDatabase} from '../../../../dev/testing/createTestDatabase';
import {PHOTO_DIRECTORY} from '../../camera/photoRepository';
import {measureStorage} from '../measureStorage';

let services;

beforeEach(async () => {
  services = {database: await createTestDatabase(), files: createMemoryFiles()};
});

test('sums the files of a category', async () => {
  services.files.appendBytes(`${PHOTO_DIRECTORY}/1.jpg`, Buffer.alloc(100));
  services.files.appendBytes(`${PHOTO_DIRECTORY}/2.jpg`, Buffer.alloc(50));

  const {categories} = await measureStorage(services);

  expect(categories.find(({key}) => key === 'photos').byteCount).toBe(150);
});

test('includes the database in the total', async () => {
  const before = await measureStorage(services);

  await services.database.executeBatch([['CREATE TABLE sample AS SELECT zeroblob(1000000)']]);

  expect(((await measureStorage(services)).usedBytes - before.usedBytes) / 1e6).toBeCloseTo(1, 1);
});
