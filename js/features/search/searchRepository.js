import {NAME_ENTRY_CONDITION, PARTITIONS, SHORT_ENTRY_CONDITION} from '../../database/search/entryIds';
import {createPlaceholders} from '../../database/statements';

// Android's SQLite has no enhanced query syntax, so terms are joined with spaces and never with AND.
const createMatchExpression = (tokens) => tokens.map((token) => `${token}*`).join(' ');

// The FROM clause of the best entryLimit matches in each partition. Its one parameter is the match expression.
function createMatchesClause(partitions, entryLimit) {
  const partitionRows = partitions.map((name) => `SELECT ${PARTITIONS.indexOf(name)} AS number`).join(' UNION ALL ');
  return `(${partitionRows}) p CROSS JOIN search_entry ON id IN
    (SELECT docid FROM search_index WHERE search_index MATCH ? AND partition_id = p.number ORDER BY docid LIMIT ${entryLimit})`;
}

/** Resolves to {id, target_id, text} of the best entries of each partition that have every token as a prefix. */
export function findMatchingEntries(database, tokens, {partitions, entryLimit}) {
  return database.queryRows(
    `SELECT id, target_id, CASE WHEN ${SHORT_ENTRY_CONDITION} THEN text END AS text
     FROM ${createMatchesClause(partitions, entryLimit)}`,
    [createMatchExpression(tokens)],
  );
}

/** Resolves to {id, target_id, text} of the titles and aliases that equal one of names. */
export function findNamedEntries(database, names) {
  return database.queryRows(
    `SELECT id, target_id, text FROM search_entry WHERE text IN (${createPlaceholders(names.length)}) AND ${NAME_ENTRY_CONDITION}`,
    names,
  );
}

/** Resolves to {partition, entryCount} for each partition with a match, counting up to entryLimit. */
export async function countMatchingEntries(database, tokens, {partitions, entryLimit}) {
  const rows = await database.queryRows(
    `SELECT p.number, count(*) AS entry_count FROM ${createMatchesClause(partitions, entryLimit)} GROUP BY p.number`,
    [createMatchExpression(tokens)],
  );
  return rows.map((row) => ({partition: PARTITIONS[row.number], entryCount: row.entry_count}));
}

// One concatenated value crosses the native bridge far faster than thousands of rows.
async function queryTerms(database, condition, parameters) {
  const [{terms}] = await database.queryRows(
    `SELECT group_concat(term, ' ') AS terms FROM search_term WHERE ${condition}`,
    parameters,
  );
  return terms?.split(' ') ?? [];
}

/** Resolves to the terms in a range of lengths that contain any of pieces. */
export function listTermsContaining(database, pieces, {minLength, maxLength}) {
  const pieceCondition = pieces.map(() => 'instr(term, ?)').join(' OR ');
  return queryTerms(database, `length BETWEEN CAST(? AS INTEGER) AND CAST(? AS INTEGER) AND (${pieceCondition})`, [
    minLength,
    maxLength,
    ...pieces,
  ]);
}

export function listTermsByInitial(database, initial, minLength) {
  return queryTerms(database, 'length >= CAST(? AS INTEGER) AND substr(term, 1, 1) = ?', [minLength, initial]);
}
