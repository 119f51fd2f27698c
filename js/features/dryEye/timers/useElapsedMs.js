import {useEffect, useState} from 'react';

/**
 * Returns the time since the epoch timestamp `startedAt`, refreshed every `intervalMs`, or 0 while it is null.
 * It reads the clock instead of counting ticks, because timers stop while the app is in the background.
 */
export function useElapsedMs(startedAt, intervalMs) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (startedAt === null) {
      return undefined;
    }
    const intervalId = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(intervalId);
  }, [startedAt, intervalMs]);
  return startedAt === null ? 0 : Math.max(0, now - startedAt);
}
