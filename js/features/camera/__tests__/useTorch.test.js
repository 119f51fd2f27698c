import {act} from 'react';
import {renderInNode} from '../../../../dev/testing/renderInNode';
import {LOW_TORCH_LEVEL, TORCH_TIMEOUT_MS, useTorch} from '../useTorch';

let torch;

function TorchProbe({kind = 'dimmable', isCameraActive = true, isPaused = false}) {
  torch = useTorch({kind, isCameraActive, isPaused});
  return null;
}

beforeEach(() => jest.useFakeTimers({doNotFake: ['setImmediate', 'queueMicrotask']}));

test.each([
  ['dimmable', LOW_TORCH_LEVEL],
  ['onOff', 0],
])('a torch of kind %s starts at level %d', async (kind, expectedLevel) => {
  await renderInNode(<TorchProbe kind={kind} />);

  expect(torch.outputLevel).toBe(expectedLevel);
});

test('a change of level does not postpone the timeout', async () => {
  await renderInNode(<TorchProbe />);
  act(() => jest.advanceTimersByTime(TORCH_TIMEOUT_MS - 1));
  act(() => torch.setLevel(0.5));

  act(() => jest.advanceTimersByTime(1));

  expect(torch).toMatchObject({outputLevel: 0, hasTimedOut: true});
});

test('stays off after the camera has been inactive', async () => {
  const renderer = await renderInNode(<TorchProbe />);

  act(() => renderer.update(<TorchProbe isCameraActive={false} />));
  act(() => renderer.update(<TorchProbe />));

  expect(torch.outputLevel).toBe(0);
});

test('is dark while paused, and keeps its setting', async () => {
  await renderInNode(<TorchProbe isPaused />);

  act(() => jest.advanceTimersByTime(TORCH_TIMEOUT_MS));

  expect(torch).toMatchObject({outputLevel: 0, level: LOW_TORCH_LEVEL});
});
