import uniqBy from 'lodash/uniqBy';
import {createMetadataStatement, readMetadata} from '../metadata';
import {createInsertStatements, createListStatements} from '../statements';
import {searchableCollections} from './documents';
import {encodeEntryId, PARTITIONS} from './entryIds';
import {joinCompoundWords, splitWords, tokenizeText} from './tokenize';

const SEQUENCE_KEY = 'searchSequence';

/** Words that typo correction can correct, and correct to. */
export const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,}$/;

/** Merges the index segments. Run it after a large write. */
export const OPTIMIZE_INDEX_STATEMENT = ["INSERT INTO search_index(search_index) VALUES('optimize')"];

const createEntry = (field, text) => ({field, text: tokenizeText(text).join(' ')});

function createNameEntries(field, names) {
  const spellings = new Set(names.flatMap((name) => [name, joinCompoundWords(name)]));
  return [...spellings].map((name) => createEntry(field, name));
}

// Each broader entry repeats the narrower ones, so that a query can take its words from several fields.
function createEntries({titles, aliases, summary, body}) {
  const nameEntries = uniqBy([...createNameEntries('title', titles), ...createNameEntries('alias', aliases)], 'text');
  if (summary === undefined) {
    return nameEntries;
  }
  const summaryTokens = new Set([...nameEntries.flatMap(({text}) => text.split(' ')), ...tokenizeText(summary)]);
  const bodyTokens = new Set([...summaryTokens, ...tokenizeText(body)]);
  return [
    ...nameEntries,
    {field: 'summary', text: [...summaryTokens].join(' ')},
    ...(bodyTokens.size > summaryTokens.size ? [{field: 'body', text: [...bodyTokens].join(' ')}] : []),
  ];
}

function listTerms(documents) {
  const words = new Set(
    documents.flatMap(({titles, aliases, summary}) => splitWords([...titles, ...aliases, summary].join(' '))),
  );
  return [...words].filter((word) => CORRECTABLE_WORD_PATTERN.test(word));
}

/** Resolves to the statements that bring the search index in line with {changedRows, obsoleteIds} by collection. */
export async function createIndexStatements(database, changesByCollection) {
  const collections = Object.entries(searchableCollections).map(([name, collection]) => ({
    ...collection,
    ...changesByCollection[name],
  }));
  const obsoleteTargetIds = collections.flatMap(({obsoleteIds, getTargetId}) => obsoleteIds.map(getTargetId));
  const documents = collections
    .flatMap(({changedRows, getTargetId, createDocument}) =>
      changedRows.map((row) => ({...createDocument(row), targetId: getTargetId(row.id)})),
    )
    // A newer server can send a kind that this version cannot show.
    .filter(({partition}) => PARTITIONS.includes(partition));

  let sequence = (await readMetadata(database, SEQUENCE_KEY)) ?? 0;
  const entryRows = documents.flatMap((searchDocument) => {
    const partitionId = PARTITIONS.indexOf(searchDocument.partition);
    return createEntries(searchDocument).map((entry) => [
      encodeEntryId(partitionId, entry, ++sequence),
      partitionId,
      searchDocument.targetId,
      entry.text,
    ]);
  });
  // FTS4 starts a new segment whenever a docid is lower than the one before it.
  entryRows.sort(([firstId], [secondId]) => firstId - secondId);

  return [
    // FTS4 reads the old text from search_entry to remove its terms, so the index rows are deleted first.
    ...createListStatements(
      'DELETE FROM search_index WHERE docid IN (SELECT id FROM search_entry WHERE target_id IN (?))',
      obsoleteTargetIds,
    ),
    ...createListStatements('DELETE FROM search_entry WHERE target_id IN (?)', obsoleteTargetIds),
    ...createInsertStatements('INSERT INTO search_entry(id, partition_id, target_id, text)', entryRows),
    ...createListStatements(
      `INSERT INTO search_index(docid, partition_id, text)
       SELECT id, partition_id, text FROM search_entry WHERE id IN (?) ORDER BY id`,
      entryRows.map(([id]) => id),
    ),
    ...createInsertStatements(
      'INSERT OR IGNORE INTO search_term(length, term)',
      listTerms(documents).map((term) => [term.length, term]),
    ),
    createMetadataStatement(SEQUENCE_KEY, sequence),
  ];
}
