import {t} from 'i18next';
import {formatBytes} from '../../format/bytes';

const padDigits = (number) => String(number).padStart(2, '0');

/** Returns "1:05", or "1:02:05" from an hour. */
export function formatDuration(durationSec) {
  const hours = Math.floor(durationSec / 3600);
  const minutes = Math.floor(durationSec / 60) % 60;
  const seconds = padDigits(Math.floor(durationSec % 60));
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns "Video · 1:05 · 2.1 MB", with a no-break space in the size. */
export function formatMediaFacts({kind, durationSec, bytes}) {
  return [t(`media.kinds.${kind}`), formatDuration(durationSec), formatBytes(bytes).replace(' ', '\u00A0')].join(' · ');
}
