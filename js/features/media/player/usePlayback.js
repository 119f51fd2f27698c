import {useEffect, useRef, useState} from 'react';
import clamp from 'lodash/clamp';
import {useIsScreenActive} from '../../../state/useIsScreenActive';

const RATES = [1, 1.25, 1.5, 2, 0.75];

/** Holds the state of a player. `viewProps` go to its VideoView, which is unmounted while hasFailed. */
export function usePlayback({uri, durationSec}) {
  const videoRef = useRef(null);
  const [isPlaying, setIsPlaying] = useState(true);
  const [isBuffering, setIsBuffering] = useState(false);
  const [positionSec, setPositionSec] = useState(0);
  const [rate, setRate] = useState(RATES[0]);
  const [loadedUri, setLoadedUri] = useState(null);
  const [failedUri, setFailedUri] = useState(null);
  const isLoaded = loadedUri === uri;
  const hasEnded = !isPlaying && positionSec >= durationSec;
  const isScreenActive = useIsScreenActive();

  useEffect(() => (isScreenActive ? () => setIsPlaying(false) : undefined), [isScreenActive]);

  function seekTo(targetSec) {
    const nextPositionSec = clamp(targetSec, 0, durationSec);
    setPositionSec(nextPositionSec);
    videoRef.current?.seekTo(nextPositionSec);
  }

  return {
    durationSec,
    positionSec: Math.min(positionSec, durationSec),
    rate,
    isPlaying,
    isWaiting: isPlaying && (!isLoaded || isBuffering),
    hasEnded,
    hasFailed: failedUri === uri,
    seekTo,
    cycleRate: () => setRate(RATES[(RATES.indexOf(rate) + 1) % RATES.length]),
    togglePlaying() {
      if (hasEnded) {
        seekTo(0);
      }
      setFailedUri(null);
      setIsPlaying(!isPlaying);
    },
    viewProps: {
      ref: videoRef,
      uri,
      rate,
      isPlaying: isPlaying && isLoaded,
      onLoad() {
        setLoadedUri(uri);
        // Playback continues from its position after a retry, and when a download replaces the stream.
        if (positionSec > 0) {
          seekTo(positionSec);
        }
      },
      onProgress: (nextPositionSec) => isLoaded && isPlaying && setPositionSec(nextPositionSec),
      onBuffer: setIsBuffering,
      onInterrupt: () => setIsPlaying(false),
      onEnd() {
        setIsPlaying(false);
        setPositionSec(durationSec);
      },
      onError() {
        setIsPlaying(false);
        setLoadedUri(null);
        setFailedUri(uri);
      },
    },
  };
}
