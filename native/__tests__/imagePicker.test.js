import {ImageManipulator} from 'expo-image-manipulator';
import {launchImageLibraryAsync} from 'expo-image-picker';
import {imagePicker} from '../imagePicker';

jest.mock('expo-image-manipulator', () => ({ImageManipulator: {manipulate: jest.fn()}, SaveFormat: {JPEG: 'jpeg'}}));
jest.mock('expo-image-picker', () => ({launchImageLibraryAsync: jest.fn()}));

function createContext(size) {
  const image = {...size, release() {}, saveAsync: async ({format}) => ({uri: `file:///cache/1.${format}`, ...size})};
  return {resize: createContext, renderAsync: async () => image, release() {}};
}

test('resolves to the URI of the chosen image', async () => {
  launchImageLibraryAsync.mockResolvedValue({canceled: false, assets: [{uri: 'file:///cache/eye.heic'}]});

  expect(await imagePicker.pickImage()).toBe('file:///cache/eye.heic');
});

test('resolves to null when the picker is canceled', async () => {
  launchImageLibraryAsync.mockResolvedValue({canceled: true, assets: null});

  expect(await imagePicker.pickImage()).toBeNull();
});

test.each([
  [4000, 3000, 1600, 1200],
  [3000, 4000, 1200, 1600],
  [800, 600, 800, 600],
])('encodes a %i x %i image as a %i x %i JPEG', async (sourceWidth, sourceHeight, width, height) => {
  ImageManipulator.manipulate.mockReturnValue(createContext({width: sourceWidth, height: sourceHeight}));

  const image = await imagePicker.encodeJpeg('file:///cache/eye.heic', 1600);

  expect(image).toEqual({uri: 'file:///cache/1.jpeg', width, height});
});

test('appends a file in the form that React Native uploads', async () => {
  const formData = {append: jest.fn()};
  const file = {uri: 'file:///cache/1.jpeg', name: 'image.jpg', type: 'image/jpeg'};

  await imagePicker.appendFile(formData, 'file', file);

  expect(formData.append).toHaveBeenCalledWith('file', file);
});
