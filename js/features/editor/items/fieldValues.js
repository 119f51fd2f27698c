import {t} from 'i18next';
import compact from 'lodash/compact';
import {ITEM_FIELDS} from './itemFields';

/** Returns the elements of a list field's value, or the value of any other field as a list. */
export const listElements = (value) => compact([value].flat());

/** Returns the target identifiers that the value of the field `name` refers to. */
export function listTargetIds(name, value) {
  const {type, targetPrefix} = ITEM_FIELDS[name];
  return type === 'entry' ? listElements(value).map((id) => targetPrefix + id) : [];
}

/** Returns the media key in the value of the field `name`, if it is an image. */
export function getImageKey(name, value) {
  return {image: value, picture: value?.imageKey}[ITEM_FIELDS[name].type];
}

function describeLabel({text, description, x, y}) {
  const position = t('editor.labels.position', {x: Math.round(100 * x), y: Math.round(100 * y)});
  return compact([text, description, position]).join(' · ');
}

/** Returns the value of the field `name` as text, with one line for each element of a list. */
export function describeFieldValue(name, value, entriesByTargetId) {
  const {type, labelGroup, targetPrefix, columns} = ITEM_FIELDS[name];
  const describeElement = {
    choice: (choice) => t(`${labelGroup}.${choice}`),
    entry: (id) => entriesByTargetId[targetPrefix + id]?.title ?? t('editor.entries.unavailable'),
    records: (record) =>
      Object.keys(columns)
        .map((column) => record[column])
        .join(' · '),
    labels: describeLabel,
  }[type];
  return listElements(value)
    .map(describeElement ?? String)
    .join('\n');
}
