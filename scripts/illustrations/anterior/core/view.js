// Scene coordinates are millimeters from the corneal center of a right eye: +x is nasal, +y is inferior.

/** Maps a field of view, `width` mm wide, onto an image of columnCount x rowCount pixels. */
export function createView({centerX, centerY, width}, {columnCount, rowCount}) {
  const pixelsPerMm = columnCount / width;
  return {
    columnCount,
    rowCount,
    pixelsPerMm,
    center: {x: centerX, y: centerY},
    left: centerX - width / 2,
    top: centerY - rowCount / 2 / pixelsPerMm,
  };
}

/** Returns a view of the same pixels whose coordinates are measured from `origin`. */
export function translateView(view, origin) {
  return {...view, left: view.left - origin.x, top: view.top - origin.y};
}

/** Calls visitPixel(x, y, index) with scene coordinates. */
export function forEachPixel({left, top, pixelsPerMm, columnCount, rowCount}, visitPixel) {
  for (let row = 0; row < rowCount; row++) {
    const y = top + (row + 0.5) / pixelsPerMm;
    for (let column = 0; column < columnCount; column++) {
      visitPixel(left + (column + 0.5) / pixelsPerMm, y, row * columnCount + column);
    }
  }
}

/** Converts a scene point to fractions of the image's width and height. Throws if the point is outside the view. */
export function getImagePoint({left, top, pixelsPerMm, columnCount, rowCount}, point) {
  const x = ((point.x - left) * pixelsPerMm) / columnCount;
  const y = ((point.y - top) * pixelsPerMm) / rowCount;
  const isInsideView = x >= 0 && x <= 1 && y >= 0 && y <= 1;
  if (!isInsideView) throw new RangeError(`point is outside the view: x=${point.x}, y=${point.y}`);
  return {x, y};
}
