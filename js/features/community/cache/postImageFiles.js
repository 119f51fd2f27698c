import {getPostImageUrl} from '../../../api/forums';
import {ACCOUNT_DIRECTORY, deleteUnusedFiles} from '../../account/accountFiles';
import {readPostImages} from './forumRepository';

const PATH_PREFIX = `${ACCOUNT_DIRECTORY}/post-image-`;

export const getPostImagePath = ({key}) => PATH_PREFIX + encodeURIComponent(key);

export async function deleteUnusedPostImages({database, files}) {
  await deleteUnusedFiles(files, PATH_PREFIX, (await readPostImages(database)).map(getPostImagePath));
}

/** Downloads the image of a stored post unless it is on this phone, and resolves to its path. */
export async function downloadPostImage(services, image) {
  const {apiBaseUrl, files} = services;
  const path = getPostImagePath(image);
  if ((await files.getSize(path)) === null) {
    await files.downloadFile(getPostImageUrl(apiBaseUrl, image.key), path);
    // The post may have been hidden during the download.
    await deleteUnusedPostImages(services);
  }
  return path;
}
