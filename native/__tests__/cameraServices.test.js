import {act, createRef} from 'react';
import {check, request} from 'react-native-permissions';
import {Camera, getDefaultCameraDevice} from 'react-native-vision-camera';
import {ImageManipulator} from 'expo-image-manipulator';
import {renderInNode} from '../../dev/testing/renderInNode';
import {camera} from '../camera';
import {cameraPermission} from '../cameraPermission';
import {CameraView} from '../CameraView';

const mockHandle = {};

jest.mock('react-native', () => ({Platform: {OS: 'ios'}}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('expo-image-manipulator', () => ({ImageManipulator: {manipulate: jest.fn()}, SaveFormat: {JPEG: 'jpeg'}}));
jest.mock('react-native-permissions', () => ({
  check: jest.fn(),
  request: jest.fn(),
  PERMISSIONS: {IOS: {CAMERA: 'ios.permission.CAMERA'}},
  RESULTS: {DENIED: 'denied', GRANTED: 'granted'},
}));
jest.mock('react-native-vision-camera', () => ({
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: () => ({capturePhotoToFile: async () => ({filePath: '/tmp/new frame.jpg'})}),
  Camera({ref}) {
    require('react').useImperativeHandle(ref, () => mockHandle, []);
    return null;
  },
}));

const IOS_DEVICE = {hasTorch: true, supportsTorchStrength: true, minTorchStrength: 0.001, maxTorchStrength: 1};
const ANDROID_DEVICE = {...IOS_DEVICE, minTorchStrength: 1, maxTorchStrength: 5};
const ON_OFF_DEVICE = {hasTorch: true, supportsTorchStrength: false};

/** Renders a CameraView, starts its session, and resolves to the library's controller. */
async function startCamera(device, props) {
  const createMethod = () => jest.fn().mockResolvedValue();
  const methods = {enableTorchWithStrength: createMethod(), setTorchMode: createMethod(), setZoom: createMethod()};
  mockHandle.controller = {device, minZoom: 1, maxZoom: 4, ...methods};
  const renderer = await renderInNode(<CameraView isActive zoom={2} torchLevel={0} {...props} />);
  act(() => renderer.root.findByType(Camera).props.onStarted());
  return mockHandle.controller;
}

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
])('reports the permission result %s as %s', async (result, expectedStatus) => {
  check.mockResolvedValue(result);

  expect(await cameraPermission.getStatus()).toBe(expectedStatus);
});

test('reports a refused permission request', async () => {
  request.mockResolvedValue('denied');

  expect(await cameraPermission.requestAccess()).toBe(false);
});

test.each([
  ['dimmable', IOS_DEVICE],
  ['onOff', ON_OFF_DEVICE],
  ['none', {hasTorch: false}],
  [undefined, undefined],
])('reports the torch kind %s', async (expectedKind, device) => {
  getDefaultCameraDevice.mockResolvedValue(device);

  expect((await camera.getCapabilities())?.torch).toBe(expectedKind);
});

test('releases the bitmap of a frame that cannot be exported', async () => {
  const image = {saveAsync: () => Promise.reject(new Error('ENOSPC')), release: jest.fn()};
  ImageManipulator.manipulate.mockReturnValue({rotate: () => ({renderAsync: async () => image, release() {}})});

  await expect(camera.exportFrame('file:///frame.jpg', 180)).rejects.toThrow('ENOSPC');
  expect(image.release).toHaveBeenCalled();
});

test.each([
  ['iOS', 0.1, 0.1, IOS_DEVICE],
  ['Android', 0.1, 1, ANDROID_DEVICE],
  ['Android', 1, 5, ANDROID_DEVICE],
])('on %s, maps torch level %d to strength %d', async (_, torchLevel, expectedStrength, device) => {
  const controller = await startCamera(device, {torchLevel});

  expect(controller.enableTorchWithStrength.mock.calls).toEqual([[expectedStrength]]);
});

test.each([
  [0, 'off', IOS_DEVICE],
  [1, 'on', ON_OFF_DEVICE],
])('maps torch level %d to mode %s', async (torchLevel, expectedMode, device) => {
  const controller = await startCamera(device, {torchLevel});

  expect(controller.setTorchMode.mock.calls).toEqual([[expectedMode]]);
});

test('limits the zoom to the range of the session', async () => {
  const controller = await startCamera(IOS_DEVICE, {zoom: 6});

  expect(controller.setZoom).toHaveBeenCalledWith(4);
});

test('returns a captured frame as a file URI', async () => {
  const ref = createRef();
  await startCamera(IOS_DEVICE, {ref});

  expect(await ref.current.captureFrame()).toBe('file:///tmp/new%20frame.jpg');
});
