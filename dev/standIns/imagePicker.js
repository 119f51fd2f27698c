// The ImagePicker service on the browser's file chooser and a canvas.
import {limitImageSize} from '../../js/services/imagePicker';
import {chooseFile} from './chooseFile';
import {fetchBlob} from './files';

export const imagePicker = {
  async pickImage() {
    const file = await chooseFile('image/*');
    return file && URL.createObjectURL(file);
  },
  async encodeJpeg(sourceUri, maxSideLength) {
    const bitmap = await createImageBitmap(await fetchBlob(sourceUri));
    const {width, height} = limitImageSize(bitmap, maxSideLength);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
    return {uri: URL.createObjectURL(await canvas.convertToBlob({type: 'image/jpeg'})), width, height};
  },
  async appendFile(formData, fieldName, {uri, name, type}) {
    formData.append(fieldName, new File([await fetchBlob(uri)], name, {type}));
  },
};
