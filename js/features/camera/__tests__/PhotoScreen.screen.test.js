import {fireEventAsync, screen} from '@testing-library/react-native';
import {createMemoryFiles} from '../../../../dev/testing/createMemoryFiles';
import {createTestDatabase} from '../../../../dev/testing/createTestDatabase';
import {renderWithServices} from '../../../../dev/testing/renderWithServices';
import {addPhoto, listPhotos} from '../photoRepository';
import {PhotoScreen} from '../PhotoScreen';

const pressButton = async (name) => fireEventAsync.press(await screen.findByRole('button', {name}));

async function typeNote(note) {
  await pressButton('Edit details');
  await fireEventAsync.changeText(await screen.findByLabelText('Note'), note);
}

let database;

beforeEach(async () => {
  database = await createTestDatabase();
  const files = {...createMemoryFiles(), getUri: async (path) => `file:///${path}`};
  await addPhoto({database, files}, {uri: 'file:///older.jpg', eye: 'OU'});
  const {id} = await addPhoto({database, files}, {uri: 'file:///newer.jpg', eye: 'OD'});
  await renderWithServices(PhotoScreen, {database, files, params: {photoId: id}});
});

test('stores a changed eye', async () => {
  await pressButton('Edit details');
  await fireEventAsync.press(await screen.findByRole('radio', {name: 'OS'}));

  await pressButton('Save');

  await screen.findByText('Left eye');
  expect(await listPhotos(database)).toMatchObject([{eye: 'OS'}, {eye: 'OU'}]);
});

test('refuses a note of 501 characters', async () => {
  await typeNote('x'.repeat(501));

  await pressButton('Save');

  expect(await screen.findByText(/500 characters/)).toBeOnTheScreen();
  expect(await listPhotos(database)).toMatchObject([{note: ''}, {note: ''}]);
});

test('keeps a typed note when the user declines to discard it', async () => {
  await typeNote('Healthy rim.');
  await pressButton('Close');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Healthy rim.');
});

test('keeps a typed note that cannot be stored', async () => {
  await typeNote('Healthy rim.');
  database.executeBatch = () => Promise.reject(new Error('database or disk is full'));

  await pressButton('Save');

  expect(await screen.findByText(/^That was not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Healthy rim.');
});

test('shows the next photo after a deletion', async () => {
  await pressButton('Delete photo');

  await pressButton('Delete');

  expect(await screen.findByText('Both eyes')).toBeOnTheScreen();
});
