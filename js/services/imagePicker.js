/**
 * `services.imagePicker`: chooses a picture and prepares it for an upload.
 *
 * @typedef {object} ImagePicker
 * @property {() => Promise<string | null>} pickImage Opens the phone's library. Resolves to the URI of a temporary
 *   copy that may still carry metadata, or to null if the user cancels.
 * @property {(uri: string, maxSideLength: number) => Promise<{uri: string, width: number, height: number}>} encodeJpeg
 *   Writes the pixels of uri, upright and without metadata, to a temporary JPEG. Rejects if uri is not an image.
 * @property {(formData: FormData, fieldName: string, file: {uri: string, name: string, type: string}) => Promise<void>}
 *   appendFile Adds any local file to a multipart body.
 */

/** Returns the size scaled down, never up, until neither side exceeds maxSideLength. */
export function limitImageSize({width, height}, maxSideLength) {
  const scale = Math.min(1, maxSideLength / Math.max(width, height));
  return {width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale))};
}
