import {clamp, lerp} from '../../common/math.js';
import {createPixelScene, drawWithState} from '../../drawing/shapes.js';

const CHANNEL_COUNT = 4;
const COLOR_CHANNELS = [0, 1, 2];

const readPixels = ({context, width, height}) => context.getImageData(0, 0, width, height);

/** Returns a copy of scene with a CSS filter applied. */
export function createFilteredCopy({canvas, width, height}, filter) {
  const copy = createPixelScene('copy', width, height);
  drawWithState(copy, {filter}, () => copy.context.drawImage(canvas, 0, 0));
  // A blur leaves the edges translucent; their unpremultiplied color is already right.
  const image = readPixels(copy);
  for (let index = CHANNEL_COUNT - 1; index < image.data.length; index += CHANNEL_COUNT) {
    image.data[index] = 255;
  }
  copy.context.putImageData(image, 0, 0);
  return copy;
}

export function applyFilter(scene, filter, globalAlpha = 1) {
  const {canvas} = createFilteredCopy(scene, filter);
  drawWithState(scene, {globalAlpha}, () => scene.context.drawImage(canvas, 0, 0));
}

/** getColor(x, y, index) returns [red, green, blue]; index is the pixel's offset in the image data. */
function mapPixels(scene, getColor) {
  const image = readPixels(scene);
  for (let y = 0; y < scene.height; y++) {
    for (let x = 0; x < scene.width; x++) {
      const index = (y * scene.width + x) * CHANNEL_COUNT;
      image.data.set(getColor(x, y, index), index);
    }
  }
  scene.context.putImageData(image, 0, 0);
}

/** Mixes layer into scene. getOpacity(x, y) is from 0 to 1. */
export function blendLayer(scene, layer, getOpacity) {
  const [base, overlay] = [scene, layer].map((source) => readPixels(source).data);
  mapPixels(scene, (x, y, index) => {
    const opacity = getOpacity(x, y);
    return COLOR_CHANNELS.map((channel) => lerp(base[index + channel], overlay[index + channel], opacity));
  });
}

/** Resamples each pixel bilinearly from getSourcePoint(x, y), clamped to the canvas. */
export function warpScene(scene, getSourcePoint) {
  const {data} = readPixels(scene);
  const rowLength = scene.width * CHANNEL_COUNT;
  mapPixels(scene, (column, row) => {
    const source = getSourcePoint(column, row);
    const x = clamp(source.x, 0, scene.width - 2);
    const y = clamp(source.y, 0, scene.height - 2);
    const index = Math.floor(y) * rowLength + Math.floor(x) * CHANNEL_COUNT;
    const sampleRow = (offset) => lerp(data[offset], data[offset + CHANNEL_COUNT], x % 1);
    return COLOR_CHANNELS.map((channel) =>
      lerp(sampleRow(index + channel), sampleRow(index + rowLength + channel), y % 1),
    );
  });
}
