import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {launchImageLibraryAsync} from 'expo-image-picker';
import {limitImageSize} from '../js/services/imagePicker';

const JPEG_QUALITY = 0.85;

export const imagePicker = {
  // The system picker runs outside the app, so it needs no permission.
  async pickImage() {
    const result = await launchImageLibraryAsync({mediaTypes: ['images']});
    return result.canceled ? null : result.assets[0].uri;
  },
  // The manipulator encodes a decoded bitmap, so none of the source's metadata is written.
  async encodeJpeg(sourceUri, maxSideLength) {
    const context = ImageManipulator.manipulate(sourceUri);
    const source = await context.renderAsync();
    const resized = await context.resize(limitImageSize(source, maxSideLength)).renderAsync();
    const {uri, width, height} = await resized.saveAsync({format: SaveFormat.JPEG, compress: JPEG_QUALITY});
    [context, source, resized].forEach((sharedObject) => sharedObject.release());
    return {uri, width, height};
  },
  appendFile: async (formData, fieldName, {uri, name, type}) => formData.append(fieldName, {uri, name, type}),
};
