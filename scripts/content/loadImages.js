import fs from 'node:fs';
import path from 'node:path';
import {imageSize} from 'image-size';
import {listFiles} from './sourceFiles.js';

/** Returns {key, filePath, width, height} for each image. The key is the file name, whatever its subdirectory. */
export function loadImages(contentDirectory) {
  return listFiles(path.join(contentDirectory, 'images'), ['.webp', '.png', '.jpg']).map((filePath) => {
    const {width, height} = imageSize(fs.readFileSync(filePath));
    return {key: path.basename(filePath), filePath, width, height};
  });
}
