import uuid from 'react-native-uuid';
import {defineTable} from '../../database/defineTable';

export const PHOTO_DIRECTORY = 'photos';

/**
 * @typedef {object} Photo
 * @property {string} id A UUID.
 * @property {string} path The JPEG file, as a path of the files service.
 * @property {'OD' | 'OS' | 'OU'} eye
 * @property {string} note
 * @property {string} takenAt
 */
const photoTable = defineTable('photo', {id: 'plain', path: 'plain', eye: 'plain', note: 'plain', takenAt: 'plain'});

/** Resolves to every Photo, newest first. */
export async function listPhotos(database) {
  const rows = await database.queryRows('SELECT * FROM photo ORDER BY taken_at DESC, rowid DESC');
  return rows.map(photoTable.decodeRow);
}

/** Moves the temporary file at uri into the gallery, and resolves to its Photo. */
export async function addPhoto({database, files}, {uri, eye}) {
  const id = uuid.v4();
  const photo = {id, path: `${PHOTO_DIRECTORY}/${id}.jpg`, eye, note: '', takenAt: new Date().toISOString()};
  try {
    await files.importFile(uri, photo.path);
    await database.executeBatch(photoTable.createWriteStatements([photo]));
  } catch (error) {
    // The gallery could neither show nor delete a file that has no row.
    await files.deleteFile(photo.path);
    throw error;
  }
  return photo;
}

export function updatePhoto({database}, {id, eye, note}) {
  return database.executeBatch([['UPDATE photo SET eye = ?, note = ? WHERE id = ?', [eye, note, id]]]);
}

export async function deletePhoto({database, files}, {id, path}) {
  await files.deleteFile(path);
  await database.executeBatch([['DELETE FROM photo WHERE id = ?', [id]]]);
}
