import {VisionCamera} from 'react-native-vision-camera';
import * as FileSystem from '@dr.pogodin/react-native-fs';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

const JPEG_QUALITY = 0.92;

export const camera = {
  async getCapabilities() {
    const device = (await VisionCamera.createDeviceFactory()).getDefaultCamera('back');
    if (!device) {
      return null;
    }
    const torchKind = device.supportsTorchStrength ? 'dimmable' : 'onOff';
    return {torch: device.hasTorch ? torchKind : 'none', minZoom: device.minZoom, maxZoom: device.maxZoom};
  },
  async exportFrame(uri, rotationDegrees) {
    const context = ImageManipulator.manipulate(uri).rotate(rotationDegrees);
    const image = await context.renderAsync();
    try {
      return (await image.saveAsync({format: SaveFormat.JPEG, compress: JPEG_QUALITY})).uri;
    } finally {
      // Each holds a full-size bitmap until it is released or garbage collected.
      image.release();
      context.release();
    }
  },
  async deleteFrame(uri) {
    if (await FileSystem.exists(decodeURI(uri))) {
      await FileSystem.unlink(decodeURI(uri));
    }
  },
};
