import {getDeviceState} from '../deviceState';
import {fetchBlob} from './files';

const TORCH_KINDS = {'dimmable torch': 'dimmable', 'on/off torch': 'onOff', 'in use': 'dimmable'};

/** Resolves to the URI of a JPEG with the image at uri in its center. `frame` defaults to the size of the image. */
export async function renderJpeg(uri, {frame, imageWidth, rotationDegrees, filter = 'none'}) {
  const image = await createImageBitmap(await fetchBlob(uri), {resizeWidth: imageWidth, resizeQuality: 'high'});
  const {width, height} = frame ?? image;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.filter = filter;
  context.translate(width / 2, height / 2);
  context.rotate((rotationDegrees * Math.PI) / 180);
  context.drawImage(image, -image.width / 2, -image.height / 2);
  return URL.createObjectURL(await canvas.convertToBlob({type: 'image/jpeg'}));
}

export const camera = {
  async getCapabilities() {
    const torch = TORCH_KINDS[getDeviceState().camera];
    return torch ? {torch, minZoom: 1, maxZoom: 10} : null;
  },
  exportFrame: (uri, rotationDegrees) => renderJpeg(uri, {rotationDegrees}),
  deleteFrame: async (uri) => URL.revokeObjectURL(uri),
};
