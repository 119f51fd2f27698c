// A target is anything that can be searched for, bookmarked or listed as recent. Its identifier is a content item's
// id ("hyphema"), a prefixed calculator id ("calculator:iopCct") or a code's id ("icd10:H40.11").
const CALCULATOR_PREFIX = 'calculator:';

export function createCalculatorTargetId(calculatorId) {
  return CALCULATOR_PREFIX + calculatorId;
}

/** Returns {type: 'item', itemId}, {type: 'calculator', calculatorId} or {type: 'code', system, code}. */
export function parseTargetId(targetId) {
  if (targetId.startsWith(CALCULATOR_PREFIX)) {
    return {type: 'calculator', calculatorId: targetId.slice(CALCULATOR_PREFIX.length)};
  }
  const [system, code] = targetId.split(':');
  return code ? {type: 'code', system, code} : {type: 'item', itemId: targetId};
}

export function createTargetUrl(targetId) {
  const {type, ...parameters} = parseTargetId(targetId);
  return `canthus://${[type, ...Object.values(parameters)].join('/')}`;
}

/** Returns the target identifier of a canthus:// link, or null for any other address. */
export function parseTargetUrl(url) {
  const [, type, path] = /^canthus:\/\/(item|calculator|code)\/([\w./-]+)$/.exec(url) ?? [];
  if (!type) {
    return null;
  }
  return type === 'calculator' ? createCalculatorTargetId(path) : path.replace('/', ':');
}
