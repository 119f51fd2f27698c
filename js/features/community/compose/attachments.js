import uuid from 'react-native-uuid';
import {t} from 'i18next';
import {uploadPostImage} from '../../../api/forums';
import {ACCOUNT_DIRECTORY, deleteUnusedFiles} from '../../account/accountFiles';
import {listAttachmentPaths} from '../../outbox/outboxRepository';

/** @typedef {{path: string, width: number, height: number}} Attachment An image that has not been posted yet. */

const PATH_PREFIX = `${ACCOUNT_DIRECTORY}/post-attachment-`;
const MAX_SIDE_LENGTH = 1600;

/**
 * Stores a resized copy of sourceUri that has no metadata.
 *
 * @returns {Promise<Attachment>}
 */
export async function createAttachment({files, imagePicker}, sourceUri) {
  const {uri, width, height} = await imagePicker.encodeJpeg(sourceUri, MAX_SIDE_LENGTH);
  const path = `${PATH_PREFIX}${uuid.v4()}.jpg`;
  await files.importFile(uri, path);
  return {path, width, height};
}

/** Resolves to the image key that a post takes. */
export async function uploadAttachment({api, services: {files, imagePicker}}, {path}) {
  // React Native reports a missing file as a network error, which the outbox would retry forever.
  if ((await files.getSize(path)) === null) {
    throw Object.assign(new Error(`Attachment ${path} does not exist`), {userMessage: t('community.image.missing')});
  }
  const formData = new FormData();
  const file = {uri: await files.getUri(path), name: 'image.jpg', type: 'image/jpeg'};
  await imagePicker.appendFile(formData, 'file', file);
  return (await uploadPostImage(api, formData)).key;
}

/** Does nothing unless image is an Attachment. */
export async function deleteAttachment({files}, image) {
  if (image?.path) {
    await files.deleteFile(image.path);
  }
}

/** Deletes the attachments that are in none of drafts and in no outbox entry. */
export async function deleteUnusedAttachments({database, files}, drafts) {
  const outboxPaths = await listAttachmentPaths(database);
  const draftPaths = drafts.flatMap(({image}) => image?.path ?? []);
  await deleteUnusedFiles(files, PATH_PREFIX, [...outboxPaths, ...draftPaths]);
}
