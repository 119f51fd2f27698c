import {addPhoto} from './photoRepository';

// A 12-megapixel frame, its exported copy and the database journal, with a margin.
const REQUIRED_FREE_BYTES = 25_000_000;

export class StorageFullError extends Error {}

export async function requireFreeSpace({files}) {
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < REQUIRED_FREE_BYTES) {
    throw new StorageFullError(`a photo needs ${REQUIRED_FREE_BYTES} free bytes, and the device has ${freeBytes}`);
  }
}

/** Adds a copy of the frame at frameUri to the gallery, turned 180 degrees if isUpright. Resolves to the Photo. */
export async function saveFrame(services, {frameUri, eye, isUpright}) {
  const uri = await services.camera.exportFrame(frameUri, isUpright ? 180 : 0);
  try {
    return await addPhoto(services, {uri, eye});
  } finally {
    await services.camera.deleteFrame(uri);
  }
}
