import stringify from 'fast-json-stable-stringify';
import {createInsertStatements} from './statements';

const CODECS = {
  plain: {encode: (value) => value ?? null, decode: (value) => value},
  boolean: {encode: Number, decode: Boolean},
  // Sorted keys make equal objects equal as text, whichever order the server sent them in.
  json: {encode: (value) => stringify(value ?? null), decode: JSON.parse},
};

const toColumnName = (key) => key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/**
 * Maps between objects with camelCase keys and the rows of a table with snake_case columns.
 *
 * @param {string} name
 * @param {Record<string, 'plain' | 'boolean' | 'json'>} fieldTypes
 */
export function defineTable(name, fieldTypes) {
  const fields = Object.entries(fieldTypes).map(([key, type]) => ({key, column: toColumnName(key), ...CODECS[type]}));
  const columns = fields.map(({column}) => column);
  const encodeValues = (object) => fields.map(({key, encode}) => encode(object[key]));
  return {
    name,
    /** Decodes the columns that row has. */
    decodeRow: (row) =>
      Object.fromEntries(
        fields.filter(({column}) => column in row).map(({key, column, decode}) => [key, decode(row[column])]),
      ),
    isRowEqual: (row, object) => encodeValues(object).every((value, index) => value === row[columns[index]]),
    createWriteStatements: (objects) =>
      createInsertStatements(`INSERT OR REPLACE INTO ${name}(${columns.join(',')})`, objects.map(encodeValues)),
  };
}
