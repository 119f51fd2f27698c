import {createCanvas} from '@napi-rs/canvas';
import {Delaunay} from 'd3-delaunay';
import {getAngle, getDistance} from '../common/math.js';
import {getCurvePoint} from './curves.js';

const HIGHLIGHT = {color: [255, 252, 240], maxAlpha: 130};
const SHADOW = {color: [40, 20, 12], maxAlpha: 170};

/** Returns `(point) => distance` to a clockwise outline: positive inside it and negative outside. */
export function createDistanceField(outline) {
  const triangulation = Delaunay.from(outline.map(({x, y}) => [x, y]));
  let index = 0;
  return (point) => {
    index = triangulation.find(point.x, point.y, index);
    const nearest = getCurvePoint(outline, index / (outline.length - 1));
    return getDistance(nearest, point) * Math.sin(getAngle(nearest, point) - nearest.angle);
  };
}

/** Lights the rectangle {x, y, width, height} as a surface whose elevation at a point is getElevation(point). */
export function drawRelief({context}, {x, y, width, height}, getElevation) {
  const stride = width + 1;
  const elevations = Float32Array.from({length: stride * (height + 1)}, (_, index) =>
    getElevation({x: x + (index % stride), y: y + Math.floor(index / stride)}),
  );
  const layerContext = createCanvas(width, height).getContext('2d');
  const image = layerContext.createImageData(width, height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const index = row * stride + column;
      const slope = 0.4 * elevations[index + 1] + 0.6 * elevations[index + stride] - elevations[index];
      const {color, maxAlpha} = slope > 0 ? HIGHLIGHT : SHADOW;
      image.data.set([...color, maxAlpha * Math.tanh(Math.abs(slope))], 4 * (row * width + column));
    }
  }
  layerContext.putImageData(image, 0, 0);
  context.drawImage(layerContext.canvas, x, y);
}
