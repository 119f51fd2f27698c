import uuid from 'react-native-uuid';
import {defineTable} from '../../database/defineTable';
import {createPlaceholders} from '../../database/statements';

/**
 * A write that has not reached the server.
 *
 * @typedef {object} OutboxEntry
 * @property {string} id A UUID, which makes a repeated request idempotent.
 * @property {string | null} ownerId The user who wrote it. An entry without an owner is sent without a token.
 * @property {string} kind The name of its sender.
 * @property {object} payload
 * @property {'queued' | 'failed'} state
 * @property {string | null} errorCode
 * @property {string | null} errorMessage
 * @property {string} createdAt
 */
const outboxTable = defineTable('outbox_entry', {
  id: 'plain',
  ownerId: 'plain',
  kind: 'plain',
  payload: 'json',
  state: 'plain',
  errorCode: 'plain',
  errorMessage: 'plain',
  createdAt: 'plain',
});

/** @param {{kind: string, payload: object, id?: string}} change */
export function createOutboxEntry(ownerId, {id = uuid.v4(), kind, payload, createdAt = new Date().toISOString()}) {
  return {id, ownerId, kind, payload, state: 'queued', errorCode: null, errorMessage: null, createdAt};
}

export function createEnqueueStatements(ownerId, changes) {
  return outboxTable.createWriteStatements(changes.map((change) => createOutboxEntry(ownerId, change)));
}

export function createDiscardAllStatement(ownerId) {
  return ['DELETE FROM outbox_entry WHERE owner_id = ?', [ownerId]];
}

/** Resolves to the entries of ownerId and those without an owner, oldest first. The other filters are optional. */
export async function listOutboxEntries(database, {ownerId, kinds, state, limit = -1}) {
  const rows = await database.queryRows(
    `SELECT * FROM outbox_entry WHERE (owner_id IS NULL OR owner_id = ?)
     ${kinds ? `AND kind IN (${createPlaceholders(kinds.length)})` : ''} ${state ? 'AND state = ?' : ''}
     ORDER BY sequence LIMIT ${limit}`,
    [ownerId, ...(kinds ?? []), ...(state ? [state] : [])],
  );
  return rows.map(outboxTable.decodeRow);
}

/** Resolves to the `image.path` of every entry that has one, whichever account owns it. */
export async function listAttachmentPaths(database) {
  const rows = await database.queryRows('SELECT payload FROM outbox_entry');
  return rows.map(outboxTable.decodeRow).flatMap(({payload}) => payload.image?.path ?? []);
}

/** Resolves to a number that grows with every enqueued entry. */
export async function readLastSequence(database) {
  const [row] = await database.queryRows("SELECT seq FROM sqlite_sequence WHERE name = 'outbox_entry'");
  return row?.seq ?? 0;
}

export function saveEntryPayload(database, entryId, payload) {
  return database.executeBatch([
    ['UPDATE outbox_entry SET payload = ? WHERE id = ?', [JSON.stringify(payload), entryId]],
  ]);
}

export function markEntryFailed(database, entryId, {errorCode, errorMessage}) {
  return database.executeBatch([
    [
      "UPDATE outbox_entry SET state = 'failed', error_code = ?, error_message = ? WHERE id = ?",
      [errorCode, errorMessage, entryId],
    ],
  ]);
}

/** Queues a failed entry again. A queued one is not changed, because the server may already hold its payload. */
export function requeueEntry(database, {id, payload}) {
  return database.executeBatch([
    [
      `UPDATE outbox_entry SET state = 'queued', error_code = NULL, error_message = NULL, payload = coalesce(?, payload)
       WHERE id = ? AND state = 'failed'`,
      [payload ? JSON.stringify(payload) : null, id],
    ],
  ]);
}

export function deleteEntry(database, entryId) {
  return database.executeBatch([['DELETE FROM outbox_entry WHERE id = ?', [entryId]]]);
}
