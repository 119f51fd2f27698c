import {t} from 'i18next';
import {formatBytes} from '../../format/bytes';

// Providers label JSON and caption files with many types, or with none.
const ANY_TYPE = ['*/*'];

/** A chosen file that cannot be used. `code` is a key of editor.fileErrors. */
export class FileError extends Error {
  constructor(code, messageValues) {
    super(`The chosen file was rejected with code "${code}"`);
    this.name = 'FileError';
    this.userMessage = t(`editor.fileErrors.${code}`, messageValues);
  }
}

const rejectAsUnreadable = () => Promise.reject(new FileError('unreadable'));

/** Resolves to a PickedDocument of at most maxBytes, or to null if the user cancels. */
export async function pickFile({documentPicker}, mimeTypes, maxBytes) {
  const file = await documentPicker.pickDocument(mimeTypes).catch(rejectAsUnreadable);
  if (file?.size > maxBytes) {
    throw new FileError('tooLarge', {size: formatBytes(file.size), limit: formatBytes(maxBytes)});
  }
  return file;
}

/** Resolves to the {name, text} of a UTF-8 file, or to null if the user cancels. */
export async function pickTextFile(services, maxBytes) {
  const file = await pickFile(services, ANY_TYPE, maxBytes);
  if (!file) {
    return null;
  }
  const text = await services.documentPicker.readText(file.uri).catch(rejectAsUnreadable);
  if (text.includes('\uFFFD') || text.includes('\0')) {
    throw new FileError('notUtf8');
  }
  if (text.trim() === '') {
    throw new FileError('empty');
  }
  return {name: file.name, text};
}

export async function createFileBody({imagePicker}, file) {
  const formData = new FormData();
  await imagePicker.appendFile(formData, 'file', file);
  return formData;
}
