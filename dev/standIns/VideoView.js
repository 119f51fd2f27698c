import {useEffect, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';
import noop from 'lodash/noop';

const VIDEO_STYLE = {width: '100%', height: '100%'};

export function VideoView({ref, uri, isPlaying, rate, onLoad, onProgress, onBuffer, onEnd, onError, style}) {
  const videoRef = useRef(null);
  useImperativeHandle(ref, () => ({
    seekTo(positionSec) {
      videoRef.current.currentTime = positionSec;
    },
  }));
  useEffect(() => {
    const video = videoRef.current;
    video.playbackRate = rate;
    if (isPlaying) {
      // play() rejects when a pause interrupts it. A failure also arrives as an error event.
      video.play().catch(noop);
    } else {
      video.pause();
    }
  }, [uri, isPlaying, rate]);
  return (
    <View aria-hidden style={style}>
      <video
        ref={videoRef}
        src={uri}
        playsInline
        onLoadedMetadata={({target}) => onLoad(target.duration)}
        onTimeUpdate={({target}) => !target.paused && onProgress(target.currentTime)}
        onWaiting={() => onBuffer(true)}
        onCanPlay={() => onBuffer(false)}
        onEnded={onEnd}
        onError={onError}
        style={VIDEO_STYLE}
      />
    </View>
  );
}
