import {useImperativeHandle, useMemo, useRef} from 'react';
import Video from 'react-native-video';

export function VideoView({ref, uri, isPlaying, onLoad, onProgress, onBuffer, onInterrupt, ...props}) {
  const videoRef = useRef(null);
  const source = useMemo(() => ({uri}), [uri]);
  useImperativeHandle(ref, () => ({seekTo: (positionSec) => videoRef.current.seek(positionSec, 0)}), []);
  return (
    <Video
      ref={videoRef}
      source={source}
      paused={!isPlaying}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onLoad={({duration}) => onLoad(duration)}
      onProgress={({currentTime}) => onProgress(currentTime)}
      onBuffer={({isBuffering}) => onBuffer(isBuffering)}
      onAudioBecomingNoisy={onInterrupt}
      onAudioFocusChanged={({hasAudioFocus}) => !hasAudioFocus && onInterrupt()}
      {...props}
    />
  );
}
