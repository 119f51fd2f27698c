import {act, createRef} from 'react';
import {Camera} from 'react-native-vision-camera';
import {renderInNode} from '../../dev/testing/renderInNode';
import {CameraView} from '../CameraView';

const mockHandle = {};

jest.mock('react-native-vision-camera', () => ({
  usePhotoOutput: () => ({capturePhotoToFile: async () => ({filePath: '/tmp/new frame.jpg'})}),
  Camera({ref}) {
    require('react').useImperativeHandle(ref, () => mockHandle, []);
    return null;
  },
}));

const IOS_DEVICE = {hasTorch: true, supportsTorchStrength: true, minTorchStrength: 0.001, maxTorchStrength: 1};
const ANDROID_DEVICE = {...IOS_DEVICE, minTorchStrength: 1, maxTorchStrength: 5};
const ON_OFF_DEVICE = {hasTorch: true, supportsTorchStrength: false};

function createController(device) {
  const createMethod = () => jest.fn().mockResolvedValue();
  const methods = {enableTorchWithStrength: createMethod(), setTorchMode: createMethod(), setZoom: createMethod()};
  return {device, minZoom: 1, maxZoom: 4, ...methods};
}

/** Renders a CameraView, starts its session on controller, and resolves to a function that changes its props. */
async function startCamera(controller, initialProps) {
  const createView = (props) => <CameraView isActive zoom={2} torchLevel={0} {...props} />;
  mockHandle.controller = controller;
  const renderer = await renderInNode(createView(initialProps));
  await act(async () => renderer.root.findByType(Camera).props.onStarted());
  return (props) => act(async () => renderer.update(createView(props)));
}

test.each([
  ['iOS', 0.1, 0.1, IOS_DEVICE],
  ['Android', 0.1, 1, ANDROID_DEVICE],
  ['Android', 1, 5, ANDROID_DEVICE],
])('on %s, maps torch level %d to strength %d', async (_, torchLevel, expectedStrength, device) => {
  const controller = createController(device);

  await startCamera(controller, {torchLevel});

  expect(controller.enableTorchWithStrength.mock.calls).toEqual([[expectedStrength]]);
});

test.each([
  [0, 'off', IOS_DEVICE],
  [1, 'on', ON_OFF_DEVICE],
])('maps torch level %d to mode %s', async (torchLevel, expectedMode, device) => {
  const controller = createController(device);

  await startCamera(controller, {torchLevel});

  expect(controller.setTorchMode.mock.calls).toEqual([[expectedMode]]);
});

test('leaves the torch off when it is turned off during a request for a strength', async () => {
  let torchMode, finishStrengthRequest;
  const controller = createController(ANDROID_DEVICE);
  controller.setTorchMode.mockImplementation(async (mode) => (torchMode = mode));
  controller.enableTorchWithStrength.mockImplementation(async () => {
    await new Promise((resolve) => (finishStrengthRequest = resolve));
    torchMode = 'on';
  });
  const changeProps = await startCamera(controller, {torchLevel: 0.5});

  await changeProps({torchLevel: 0});
  await act(async () => finishStrengthRequest());

  expect(torchMode).toBe('off');
});

test('limits the zoom to the range of the session', async () => {
  const controller = createController(IOS_DEVICE);

  await startCamera(controller, {zoom: 6});

  expect(controller.setZoom).toHaveBeenCalledWith(4);
});

test('returns a captured frame as a file URI', async () => {
  const ref = createRef();
  await startCamera(createController(IOS_DEVICE), {ref});

  expect(await ref.current.captureFrame()).toBe('file:///tmp/new%20frame.jpg');
});
