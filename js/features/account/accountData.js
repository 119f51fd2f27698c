import omitBy from 'lodash/omitBy';
import {createMetadataStatement, readMetadata} from '../../database/metadata';
import {useSettingsStore} from '../../state/settingsStore';
import {createBookmarkChange, listBookmarks} from '../bookmarks/bookmarkRepository';
import {createRunChange, listHistoryEntries} from '../history/historyRepository';
import {createEnqueueStatements, listAttachmentPaths} from '../outbox/outboxRepository';
import {ACCOUNT_DIRECTORY, deleteUnusedFiles} from './accountFiles';

/** The settings and metadata with this key prefix belong to the account, as do the tables named account_*. */
const KEY_PREFIX = 'account.';
const USER_KEY = `${KEY_PREFIX}user`;

/** Resolves to the user who owns the account data on this phone, or null. */
export const readOwner = (database) => readMetadata(database, USER_KEY);

export const writeOwner = (database, user) => database.executeBatch([createMetadataStatement(USER_KEY, user)]);

/** Erases all account data except the outbox and its attachments, in one transaction with extraStatements. */
export async function eraseAccountData({database, files}, extraStatements = []) {
  const tables = await database.queryRows(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name GLOB 'account_*'",
  );
  await database.executeBatch([
    ...['bookmark', 'history_entry', ...tables.map(({name}) => name)].map((name) => [`DELETE FROM ${name}`]),
    ...['setting', 'metadata'].map((name) => [`DELETE FROM ${name} WHERE key GLOB '${KEY_PREFIX}*'`]),
    ...extraStatements,
  ]);
  useSettingsStore.setState((settings) => omitBy(settings, (value, key) => key.startsWith(KEY_PREFIX)), true);
  await deleteUnusedFiles(files, ACCOUNT_DIRECTORY, await listAttachmentPaths(database));
}

/** Makes user the owner. Another account's data is erased; what was saved without an account is queued for upload. */
export async function assignOwner(services, user) {
  const {database} = services;
  const previousOwner = await readOwner(database);
  if (previousOwner?.id === user.id) {
    return writeOwner(database, user);
  }
  if (previousOwner) {
    return eraseAccountData(services, [createMetadataStatement(USER_KEY, user)]);
  }
  const changes = [
    ...(await listBookmarks(database)).map(({targetId, createdAt}) => createBookmarkChange('add', targetId, createdAt)),
    ...(await listHistoryEntries(database)).map(createRunChange),
  ];
  return database.executeBatch([...createEnqueueStatements(user.id, changes), createMetadataStatement(USER_KEY, user)]);
}
