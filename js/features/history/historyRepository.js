import {defineTable} from '../../database/defineTable';
import {createListStatements} from '../../database/statements';
import {commitWithChange} from '../outbox/commitWithChange';

export const HISTORY_QUERY_KEY = ['history'];

/**
 * A saved calculator run or vision test. It holds no patient identifier and no typed text.
 *
 * @typedef {object} HistoryEntry
 * @property {string} id A UUID.
 * @property {'calculator' | 'visionTest'} kind
 * @property {string} toolId The calculator's id or the test's type.
 * @property {number} version The version of the rules that gave the result.
 * @property {object} inputs
 * @property {{headline: string}} result `headline` is the line that the history list shows.
 * @property {string} createdAt
 */
const historyEntryTable = defineTable('history_entry', {
  id: 'plain',
  kind: 'plain',
  toolId: 'plain',
  version: 'plain',
  inputs: 'json',
  result: 'json',
  createdAt: 'plain',
});

/** Resolves to every entry, newest first, with `calculator`: the current {name, version, details}, or null. */
export async function listHistoryEntries(database) {
  const rows = await database.queryRows(
    `SELECT entry.*, definition.name, definition.version AS current_version, definition.details
     FROM history_entry entry
     LEFT JOIN calculator_definition definition ON entry.kind = 'calculator' AND definition.id = entry.tool_id
     ORDER BY entry.created_at DESC`,
  );
  return rows.map((row) => ({
    ...historyEntryTable.decodeRow(row),
    calculator: row.name ? {name: row.name, version: row.current_version, details: JSON.parse(row.details)} : null,
  }));
}

/** Resolves to the entry, or null. */
export async function findHistoryEntry(database, entryId) {
  const [row] = await database.queryRows('SELECT * FROM history_entry WHERE id = ?', [entryId]);
  return row ? historyEntryTable.decodeRow(row) : null;
}

/** Returns the outbox change that uploads a HistoryEntry. */
export function createRunChange({id, kind, toolId, version, inputs, result, createdAt}) {
  return {kind: 'run', payload: {id, kind, toolId, version, inputs, result, createdAt}};
}

export function createHistoryStatements({entries = [], deletedIds = []}) {
  return [
    ...historyEntryTable.createWriteStatements(entries),
    ...createListStatements('DELETE FROM history_entry WHERE id IN (?)', deletedIds),
  ];
}

export function addHistoryEntry(database, entry) {
  return commitWithChange(database, createHistoryStatements({entries: [entry]}), createRunChange(entry));
}

export function deleteHistoryEntry(database, entryId) {
  const change = {kind: 'runDeletion', payload: {id: entryId}};
  return commitWithChange(database, createHistoryStatements({deletedIds: [entryId]}), change);
}
