import {VisionCamera} from 'react-native-vision-camera';
import {ImageManipulator} from 'expo-image-manipulator';
import {camera} from '../camera';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('expo-image-manipulator', () => ({ImageManipulator: {manipulate: jest.fn()}, SaveFormat: {JPEG: 'jpeg'}}));
jest.mock('react-native-vision-camera', () => ({VisionCamera: {createDeviceFactory: jest.fn()}}));

test.each([
  ['dimmable', {hasTorch: true, supportsTorchStrength: true}],
  ['onOff', {hasTorch: true, supportsTorchStrength: false}],
  ['none', {hasTorch: false}],
  [undefined, undefined],
])('reports the torch kind %s', async (expectedKind, device) => {
  VisionCamera.createDeviceFactory.mockResolvedValue({getDefaultCamera: () => device});

  expect((await camera.getCapabilities())?.torch).toBe(expectedKind);
});

test('releases the bitmap of a frame that cannot be exported', async () => {
  const image = {saveAsync: () => Promise.reject(new Error('ENOSPC')), release: jest.fn()};
  ImageManipulator.manipulate.mockReturnValue({rotate: () => ({renderAsync: async () => image, release() {}})});

  await expect(camera.exportFrame('file:///frame.jpg', 180)).rejects.toThrow('ENOSPC');
  expect(image.release).toHaveBeenCalled();
});
