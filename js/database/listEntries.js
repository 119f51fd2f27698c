import groupBy from 'lodash/groupBy';
import {queryRowsForList} from './statements';
import {createCalculatorTargetId, parseTargetId} from './targetIds';

/**
 * What a list shows of a content item, a calculator or a code.
 *
 * @typedef {{targetId: string, kind: string, title: string, summary: string, details: object}} ListEntry
 */

const SOURCES = {
  item: {
    sql: 'SELECT id, kind, title, summary, details FROM content_item WHERE id IN (?)',
    getRowId: (targetId) => targetId,
    createEntry: ({id, details, ...row}) => ({...row, targetId: id, details: JSON.parse(details)}),
  },
  calculator: {
    sql: 'SELECT id, name, summary, details FROM calculator_definition WHERE id IN (?)',
    getRowId: (targetId) => parseTargetId(targetId).calculatorId,
    createEntry: ({id, name, summary, details}) => ({
      targetId: createCalculatorTargetId(id),
      kind: 'calculator',
      title: name,
      summary,
      details: JSON.parse(details),
    }),
  },
  code: {
    sql: 'SELECT id, system, code, title, billable FROM code WHERE id IN (?)',
    getRowId: (targetId) => targetId,
    createEntry: ({id, system, code, title, billable}) => ({
      targetId: id,
      kind: 'code',
      title: code,
      summary: title,
      details: {system, billable: Boolean(billable)},
    }),
  },
};

/** Resolves to the ListEntry of each of targetIds, in order. A target that no longer exists is left out. */
export async function findListEntries(database, targetIds) {
  const targetIdsByType = groupBy(targetIds, (targetId) => parseTargetId(targetId).type);
  const entryLists = await Promise.all(
    Object.entries(targetIdsByType).map(async ([type, ids]) => {
      const {sql, getRowId, createEntry} = SOURCES[type];
      return (await queryRowsForList(database, sql, ids.map(getRowId))).map(createEntry);
    }),
  );
  const entriesByTargetId = new Map(entryLists.flat().map((entry) => [entry.targetId, entry]));
  return targetIds.map((targetId) => entriesByTargetId.get(targetId)).filter(Boolean);
}
