const pathsByKey = new Map();

// lodash's get and set examine the key on every call, which dominates the validation of a dry eye work-up.
function parseKey(key) {
  let path = pathsByKey.get(key);
  if (!path) {
    const [name, group] = key.split('.').reverse();
    path = {group, name};
    pathsByKey.set(key, path);
  }
  return path;
}

/** `key` is a name, or a group and a name such as `od.osmolarity`. */
export function getFieldValue(record, key) {
  const {group, name} = parseKey(key);
  return group ? record[group]?.[name] : record[name];
}

export function setFieldValue(record, key, value) {
  const {group, name} = parseKey(key);
  if (group) {
    record[group] ??= {};
    record[group][name] = value;
  } else {
    record[name] = value;
  }
}
