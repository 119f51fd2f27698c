import {useImperativeHandle} from 'react';
import {View} from 'react-native';
import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {createMemoryFiles} from '../../../../dev/testing/createMemoryFiles';
import {renderWithServices} from '../../../../dev/testing/renderWithServices';
import {CameraScreen} from '../CameraScreen';
import {listPhotos} from '../photoRepository';
import {cameraRoutes} from '../routes';
import {TORCH_TIMEOUT_MS} from '../useTorch';

const FRAME_URI = 'file:///frame.jpg';

function CameraView({ref, ...props}) {
  useImperativeHandle(ref, () => ({captureFrame: async () => FRAME_URI}));
  return <View testID="camera" {...props} />;
}

const pressButton = async (name) => fireEventAsync.press(await screen.findByRole('button', {name, disabled: false}));
const stopCamera = () => fireEventAsync(screen.getByTestId('camera'), 'error');
const getTorchLevel = () => screen.getByTestId('camera').props.torchLevel;

async function openCamera(torch = 'dimmable') {
  const services = await renderWithServices(CameraScreen, {
    camera: {
      getCapabilities: async () => ({torch, minZoom: 1, maxZoom: 8}),
      exportFrame: jest.fn(async () => 'file:///exported.jpg'),
      deleteFrame: jest.fn(async () => {}),
    },
    cameraPermission: {getStatus: async () => 'granted'},
    CameraView,
    files: Object.assign(createMemoryFiles(), {getUri: async (path) => `file:///${path}`}),
  });
  await screen.findByTestId('camera');
  return services;
}

test('a torch without levels goes off after the timeout, and the screen says why', async () => {
  await openCamera('onOff');
  await pressButton('Turn on');

  await act(() => jest.advanceTimersByTimeAsync(TORCH_TIMEOUT_MS));

  expect(screen.getByText(/The light went off after 60 seconds/)).toBeOnTheScreen();
  expect(getTorchLevel()).toBe(0);
});

test.each([
  ['Light', 'torchLevel', 0.15],
  ['Zoom', 'zoom', 2.5],
])('one step of the %s slider sets %s to %d', async (name, propName, expected) => {
  await openCamera();

  await fireEventAsync(screen.getByRole('adjustable', {name}), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });

  expect(screen.getByTestId('camera')).toHaveProp(propName, expected);
});

test('saves the photo turned 180 degrees when the view is upright', async () => {
  const {camera} = await openCamera();
  await fireEventAsync.press(screen.getByRole('switch', {name: 'Turn the view upright'}));

  await pressButton('Take photo');

  await screen.findByText('Saved · Right eye');
  expect(camera.exportFrame).toHaveBeenCalledWith(FRAME_URI, 180);
});

test('a device without a camera offers the saved photos', async () => {
  await renderWithServices(CameraScreen, {
    camera: {getCapabilities: async () => null},
    cameraPermission: {getStatus: async () => 'denied'},
    routes: cameraRoutes,
  });

  await pressButton('View saved photos');

  expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
});

describe('a camera that has stopped and restarted', () => {
  beforeEach(async () => {
    await openCamera();
    await fireEventAsync.press(screen.getByRole('radio', {name: 'OS'}));
    await stopCamera();
    await pressButton('Retry');
  });

  test('keeps the chosen eye', () => {
    expect(screen.getByRole('radio', {name: 'OS'})).toBeChecked();
  });

  test('leaves the torch off', () => {
    expect(getTorchLevel()).toBe(0);
  });
});

describe('a frozen frame', () => {
  let services;

  beforeEach(async () => {
    services = await openCamera();
    await pressButton('Freeze');
    await screen.findByRole('button', {name: 'Resume'});
  });

  test('can be saved after the camera has stopped', async () => {
    await stopCamera();

    await pressButton('Save this frame');

    await screen.findByText('The camera stopped');
    expect(await listPhotos(services.database)).toHaveLength(1);
  });

  test('survives full storage, and is saved once there is space', async () => {
    services.files.freeBytes = 0;
    await pressButton('Save this frame');
    await screen.findByText(/storage is full/);
    services.files.freeBytes = 1e10;

    await pressButton('Save this frame');

    await screen.findByText('Saved · Right eye');
    expect(await listPhotos(services.database)).toHaveLength(1);
  });

  test('is deleted on Resume', async () => {
    await pressButton('Resume');

    expect(services.camera.deleteFrame).toHaveBeenCalledWith(FRAME_URI);
  });
});
