import Video from 'react-native-video';
import {renderInNode} from '../../dev/testing/renderInNode';
import {VideoView} from '../VideoView';

jest.mock('react-native-video', () => () => null);

test.each([
  [false, 1],
  [true, 0],
])('with hasAudioFocus %s, the video view reports %d interruptions', async (hasAudioFocus, expectedCount) => {
  const onInterrupt = jest.fn();
  const renderer = await renderInNode(<VideoView uri="file:///1.mp4" isPlaying onInterrupt={onInterrupt} />);

  renderer.root.findByType(Video).props.onAudioFocusChanged({hasAudioFocus});

  expect(onInterrupt).toHaveBeenCalledTimes(expectedCount);
});
