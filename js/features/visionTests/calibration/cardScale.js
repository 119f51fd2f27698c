/** An ISO/IEC 7810 ID-1 card, such as a bank card. */
export const CARD = {longEdgeMm: 85.6, shortEdgeMm: 53.98, cornerRadiusMm: 3.18};

/** A typical phone. It sizes the color plates and the first outline, and never a scored stimulus. */
export const NOMINAL_UNITS_PER_MM = 6;
export const MIN_UNITS_PER_MM = 3.5;
// The densest layouts at the default display size have about 165 units per inch.
const DENSE_UNITS_PER_MM = 6.5;

/**
 * Returns how the card lies on an area `height` units high: upright where its long edge fits on any phone, and
 * otherwise sideways. With isCramped, even the short edge may not fit.
 */
export function orientCard(height) {
  const isUpright = height / CARD.longEdgeMm >= DENSE_UNITS_PER_MM;
  const [widthMm, heightMm] = isUpright ? [CARD.shortEdgeMm, CARD.longEdgeMm] : [CARD.longEdgeMm, CARD.shortEdgeMm];
  const maxUnitsPerMm = height / heightMm;
  return {isUpright, widthMm, heightMm, maxUnitsPerMm, isCramped: maxUnitsPerMm < DENSE_UNITS_PER_MM};
}

/** Identifies a display and its zoom, in either orientation. A calibration is valid for one key. */
export function getDisplayKey({width, height, scale}) {
  return `${Math.round(Math.min(width, height))}x${Math.round(Math.max(width, height))}@${scale}`;
}
