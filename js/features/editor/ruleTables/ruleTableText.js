import {t} from 'i18next';
import lowerCase from 'lodash/lowerCase';
import upperFirst from 'lodash/upperFirst';

const INDEX_PATTERN = /^\d+$/;

function describeKey(key) {
  return INDEX_PATTERN.test(key)
    ? t('editor.ruleTables.row', {number: Number(key) + 1})
    : upperFirst(lowerCase(key)).replace(/\bmm hg\b/i, 'mmHg') || key;
}

/** Converts a dotted path such as "bands.2.correctionMmHg" to "Bands › Row 3 › Correction mmHg". */
export function describeFieldPath(path) {
  return path === '' ? t('editor.ruleTables.wholeTable') : path.split('.').map(describeKey).join(' › ');
}

/** Converts the JSON text of a RuleTableChange, which is null for an absent value, to the text to show. */
export function describeJsonValue(json) {
  const value = json === null ? t('editor.diff.empty') : JSON.parse(json);
  return typeof value === 'string' ? value : formatJson(value);
}

export const formatJson = (value) => JSON.stringify(value, null, 2);
