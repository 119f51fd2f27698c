export const SYNCED_IMAGE_DIRECTORY = 'images';

const MIME_TYPES = {webp: 'image/webp', png: 'image/png', jpg: 'image/jpeg'};

export function getSyncedImagePath(mediaKey) {
  return `${SYNCED_IMAGE_DIRECTORY}/${encodeURIComponent(mediaKey)}`;
}

/** Returns undefined when mediaKey is not bundled. */
export function getBundledImageUri({assets, bundledContent}, mediaKey) {
  const image = bundledContent.images[mediaKey];
  return image && assets.getUri(image.asset);
}

/** Resolves to the URI of a bundled or synced image, or to its server address until it has been downloaded. */
export async function resolveImageUri(services, mediaKey) {
  const bundledUri = getBundledImageUri(services, mediaKey);
  if (bundledUri) {
    return bundledUri;
  }
  const path = getSyncedImagePath(mediaKey);
  const isDownloaded = (await services.files.getSize(path)) !== null;
  return isDownloaded ? services.files.getUri(path) : getImageUrl(services, mediaKey);
}

export function getImageUrl({apiBaseUrl}, mediaKey) {
  return `${apiBaseUrl}/images/${encodeURIComponent(mediaKey)}`;
}

/** Resolves to a data URI, which a WebView can load in a release build. Rejects when the image is not stored. */
export async function readImageDataUri({assets, bundledContent, files}, mediaKey) {
  const image = bundledContent.images[mediaKey];
  const base64 = await (image ? assets.readBase64(image.asset) : files.readBase64(getSyncedImagePath(mediaKey)));
  return `data:${MIME_TYPES[mediaKey.split('.').at(-1)]};base64,${base64}`;
}
