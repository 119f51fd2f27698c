import {useImperativeHandle} from 'react';
import {View} from 'react-native';
import {fireEventAsync, screen} from '@testing-library/react-native';
import {renderWithServices} from '../../../../dev/testing/renderWithServices';
import {Player} from '../player/Player';

const ITEM = {
  id: 'red-eye',
  kind: 'audio',
  title: 'The red eye',
  remoteKey: 'red-eye.m4a',
  bytes: 1000,
  durationSec: 60,
  transcript: [
    {startSec: 0, endSec: 25, text: 'Check the vision.'},
    {startSec: 25, endSec: 60, text: 'Check the pressure.'},
  ],
};

const seekTo = jest.fn();

function VideoView({ref, ...props}) {
  useImperativeHandle(ref, () => ({seekTo}));
  return <View testID="video" {...props} />;
}

const pressButton = (name) => fireEventAsync.press(screen.getByRole('button', {name}));
const emitVideoEvent = (eventName, value) => fireEventAsync(screen.getByTestId('video'), eventName, value);

beforeEach(async () => {
  seekTo.mockClear();
  await renderWithServices(() => <Player item={ITEM} />, {VideoView, KeepAwake: () => <View testID="keep-awake" />});
  await emitVideoEvent('load');
});

test('keeps the screen awake only while it plays', async () => {
  expect(screen.getByTestId('keep-awake')).toBeOnTheScreen();

  await pressButton('Pause');

  expect(screen.queryByTestId('keep-awake')).toBeNull();
});

test('seeks to a cue of the transcript', async () => {
  await pressButton(/Check the pressure/);

  expect(seekTo.mock.calls).toEqual([[25]]);
});

test.each([
  ['Rewind 10 seconds', 30, 20],
  ['Rewind 10 seconds', 4, 0],
  ['Forward 10 seconds', 30, 40],
  ['Forward 10 seconds', 55, 60],
])('%s moves from second %d to %d', async (label, positionSec, expectedSec) => {
  await emitVideoEvent('progress', positionSec);

  await pressButton(label);

  expect(seekTo.mock.calls).toEqual([[expectedSec]]);
});

test('changes the speed', async () => {
  await pressButton('Speed: 1×');

  expect(screen.getByTestId('video')).toHaveProp('rate', 1.25);
});

test('plays again from the start after the end', async () => {
  await emitVideoEvent('end');

  await pressButton('Play again');

  expect(seekTo.mock.calls).toEqual([[0]]);
  expect(screen.getByTestId('video')).toHaveProp('isPlaying', true);
});

test('pauses when another app takes the audio output', async () => {
  await emitVideoEvent('interrupt');

  expect(screen.getByTestId('video')).toHaveProp('isPlaying', false);
});

test('continues from its position when a failure is retried', async () => {
  await emitVideoEvent('progress', 30);
  await emitVideoEvent('error');

  await pressButton('Retry');
  await emitVideoEvent('load');

  expect(seekTo.mock.calls).toEqual([[30]]);
});
