import {useEffect, useState} from 'react';

export const LOW_TORCH_LEVEL = 0.1;
export const TORCH_TIMEOUT_MS = 60_000;

/**
 * Limits the light that reaches the retina. `kind` is the `torch` of the camera's capabilities.
 * `level` is the user's setting, and `outputLevel` is what the torch emits.
 */
export function useTorch({kind, isCameraActive, isPaused}) {
  // A torch without levels has only full power, so it starts off.
  const [{level, hasTimedOut}, setState] = useState({level: kind === 'dimmable' ? LOW_TORCH_LEVEL : 0});
  const isLit = level > 0 && isCameraActive && !isPaused;
  const setLevel = (nextLevel) => setState({level: nextLevel});

  // Once the camera has been inactive, the torch stays off until the user turns it on.
  useEffect(() => (isCameraActive ? () => setState({level: 0}) : undefined), [isCameraActive]);

  useEffect(() => {
    if (!isLit) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setState({level: 0, hasTimedOut: true}), TORCH_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isLit]);

  return {
    kind,
    level,
    outputLevel: isLit ? level : 0,
    hasTimedOut: Boolean(hasTimedOut),
    setLevel,
    turnOn: () => setLevel(kind === 'dimmable' ? LOW_TORCH_LEVEL : 1),
  };
}
