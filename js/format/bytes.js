const UNITS = ['KB', 'MB', 'GB'];

/** Formats a size in decimal units, as the phone's own settings do. */
export function formatBytes(byteCount) {
  const unitIndex = [1e6, 1e9].filter((threshold) => byteCount >= threshold).length;
  const value = byteCount / 1000 ** (unitIndex + 1);
  return `${unitIndex === 0 ? Math.ceil(value) : value.toFixed(1)} ${UNITS[unitIndex]}`;
}
