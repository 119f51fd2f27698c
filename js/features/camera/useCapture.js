import {useEffect, useState} from 'react';
import {useMutation} from '@tanstack/react-query';
import {useServices} from '../../services/ServicesContext';
import {requireFreeSpace, saveFrame} from './saveFrame';
import {usePhotoMutation} from './usePhotos';

const CONFIRMATION_DURATION_MS = 6000;
const MUTATION_OPTIONS = {meta: {showsOwnError: true}};

/** Freezes and saves the frames of the CameraView at cameraRef. A frozen frame survives a failed save. */
export function useCapture(cameraRef) {
  const services = useServices();
  const {camera} = services;
  const [frozenUri, setFrozenUri] = useState(null);

  useEffect(() => (frozenUri ? () => camera.deleteFrame(frozenUri) : undefined), [camera, frozenUri]);

  async function freezeFrame() {
    await requireFreeSpace(services);
    const frameUri = await cameraRef.current.captureFrame();
    const isCameraMounted = cameraRef.current !== null;
    return isCameraMounted ? setFrozenUri(frameUri) : camera.deleteFrame(frameUri);
  }

  async function savePhoto(_, options) {
    await requireFreeSpace(services);
    if (frozenUri) {
      const photo = await saveFrame(services, {frameUri: frozenUri, ...options});
      setFrozenUri(null);
      return photo;
    }
    const frameUri = await cameraRef.current.captureFrame();
    return saveFrame(services, {frameUri, ...options}).finally(() => camera.deleteFrame(frameUri));
  }

  const freezing = useMutation({mutationFn: freezeFrame, ...MUTATION_OPTIONS});
  const saving = usePhotoMutation(savePhoto, MUTATION_OPTIONS);
  const {data: savedPhoto, reset: resetSaving} = saving;

  useEffect(() => {
    const timeoutId = savedPhoto && setTimeout(resetSaving, CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [savedPhoto, resetSaving]);

  return {
    frozenUri,
    savedPhoto,
    error: saving.error ?? freezing.error,
    isBusy: saving.isPending || freezing.isPending,
    toggleFreeze() {
      saving.reset();
      return frozenUri ? setFrozenUri(null) : freezing.mutate();
    },
    takePhoto(options) {
      freezing.reset();
      saving.mutate(options);
    },
  };
}
