import {isRange} from './parseCodeFile.js';

function findChapterCode(blockCode, rangeCodes) {
  const [blockStart, blockEnd] = blockCode.split('-');
  const chapterCode = rangeCodes.find((rangeCode) => {
    const [start, end] = rangeCode.split('-');
    return rangeCode !== blockCode && start <= blockStart && blockEnd <= end;
  });
  return chapterCode ?? null;
}

// The placeholder X skips a level: the parent of H40.10X0 is H40.10, while that of H21.1X1 is H21.1X.
function findHeadingCode(code, knownCodes) {
  const prefix = code.slice(0, -1);
  const candidates = [prefix, prefix.replace(/\.?X*$/, '')];
  const headingCode = candidates.find((candidate) => knownCodes.has(candidate));
  if (!headingCode) {
    throw new Error(`code ${code} has no heading ${candidates[1]}`);
  }
  return headingCode;
}

/** Adds parentCode and billable to entries. A code is billable when it has no children, so families must be complete. */
export function linkHierarchy(entries) {
  const knownCodes = new Set(entries.map(({code}) => code));
  const rangeCodes = [...knownCodes].filter(isRange);
  const findParentCode = ({code, blockCode}) => {
    if (isRange(code)) {
      return findChapterCode(code, rangeCodes);
    }
    if (!blockCode) {
      throw new Error(`code ${code} precedes the first block of its file`);
    }
    return code.includes('.') ? findHeadingCode(code, knownCodes) : blockCode;
  };
  const linkedEntries = entries.map((entry) => ({...entry, parentCode: findParentCode(entry)}));
  const parentCodes = new Set(linkedEntries.map(({parentCode}) => parentCode));
  return linkedEntries.map((entry) => ({...entry, billable: !isRange(entry.code) && !parentCodes.has(entry.code)}));
}
