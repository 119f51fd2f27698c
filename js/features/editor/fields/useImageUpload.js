import {useMutation} from '@tanstack/react-query';
import {uploadContentImage} from '../../../api/editing';
import {useServices} from '../../../services/ServicesContext';
import {useApi} from '../../account/useApi';
import {createFileBody, FileError} from '../pickFiles';

const MAX_SIDE_LENGTH = 2048;

async function pickJpeg({imagePicker}) {
  const sourceUri = await imagePicker.pickImage();
  return sourceUri && imagePicker.encodeJpeg(sourceUri, MAX_SIDE_LENGTH);
}

/** A mutation that uploads a picture of the user's choice without its metadata, and passes onUpload the ContentImage. */
export function useImageUpload(onUpload) {
  const services = useServices();
  const api = useApi();
  return useMutation({
    async mutationFn() {
      const jpeg = await pickJpeg(services).catch(() => Promise.reject(new FileError('notImage')));
      const file = jpeg && {uri: jpeg.uri, name: 'image.jpg', type: 'image/jpeg'};
      return file && uploadContentImage(api, await createFileBody(services, file));
    },
    onSuccess: (image) => image && onUpload(image),
  });
}
