import {codeMapTable, codeTable} from '../../database/referenceTables';
import {queryRowsForList} from '../../database/statements';
import {listCodePrefixes} from './codeFormat';

const NO_LIMIT = -1;

async function queryCodes(database, clauses, parameters) {
  return (await database.queryRows(`SELECT * FROM code WHERE ${clauses}`, parameters)).map(codeTable.decodeRow);
}

/** Resolves to the codes with ids that exist, in the order of ids. */
export async function findCodesById(database, ids) {
  const rows = await queryRowsForList(database, 'SELECT * FROM code WHERE id IN (?)', ids);
  const codesById = new Map(rows.map((row) => [row.id, codeTable.decodeRow(row)]));
  return ids.map((id) => codesById.get(id)).filter(Boolean);
}

export async function findCode(database, system, code) {
  const [row] = await findCodesById(database, [`${system}:${code}`]);
  return row ?? null;
}

export function listChildCodes(database, {system, code}) {
  return queryCodes(database, 'system = ? AND parent_code = ? ORDER BY id', [system, code]);
}

export async function listIcd10ChildCodes(database, parentCodes) {
  const sql = "SELECT * FROM code WHERE system = 'icd10' AND parent_code IN (?)";
  return (await queryRowsForList(database, sql, parentCodes)).map(codeTable.decodeRow);
}

/** Resolves to the codes that start with prefix, in code order, without chapters and blocks. */
export function listCodesByPrefix(database, system, prefix, limit = NO_LIMIT) {
  const firstId = `${system}:${prefix}`;
  // "~" sorts after every character of a code.
  return queryCodes(database, `id >= ? AND id < ? AND code NOT LIKE '%-%' ORDER BY id LIMIT ${limit}`, [
    firstId,
    `${firstId}~`,
  ]);
}

const HAS_CHILDREN_CONDITION =
  'EXISTS (SELECT 1 FROM code child WHERE child.system = code.system AND child.parent_code = code.code)';

/** Resolves to the chapters that have codes on this phone. */
export function listChapters(database, system) {
  return queryCodes(database, `system = ? AND parent_code IS NULL AND ${HAS_CHILDREN_CONDITION} ORDER BY id`, [system]);
}

/** Resolves to whether the complete official code set has been synced, which leaves no chapter empty. */
export async function isCodeSetComplete(database, system) {
  const clauses = `system = ? AND parent_code IS NULL AND NOT ${HAS_CHILDREN_CONDITION} LIMIT 1`;
  return (await queryCodes(database, clauses, [system])).length === 0;
}

export async function listCodeMaps(database, icd9Code) {
  const sql = 'SELECT * FROM code_map WHERE icd9 = ? ORDER BY scenario, choice_list, icd10';
  return (await database.queryRows(sql, [icd9Code])).map(codeMapTable.decodeRow);
}

/** Resolves to the identifiers of the articles that link to icd10Code or to one of its headings. */
export async function listArticleIds(database, icd10Code) {
  const prefixes = listCodePrefixes(icd10Code);
  const rows = await database.queryRows(
    "SELECT id, details FROM content_item WHERE kind = 'wiki' AND instr(details, ?) > 0 ORDER BY title",
    [`"${prefixes[0]}`],
  );
  return rows
    .filter(({details}) => JSON.parse(details).icd10Families?.some((family) => prefixes.includes(family)))
    .map(({id}) => id);
}
