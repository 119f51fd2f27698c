import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import {diff3Merge, diffComm} from 'node-diff3';
import {ITEM_FIELDS} from '../items/itemFields';

// A field merges into regions. A region is either {value}, or a conflict: {draft, published}.
function mergeField(base, draft, published) {
  if (isEqual(draft, base) || isEqual(draft, published)) {
    return [{value: published}];
  }
  return [isEqual(published, base) ? {value: draft} : {draft, published}];
}

function mergeLines(base, draft, published) {
  const [draftLines, publishedLines] = [draft.split('\n'), published.split('\n')];
  if (base === null) {
    return diffComm(draftLines, publishedLines).map(({common, buffer1, buffer2}) =>
      common ? {value: common} : {draft: buffer1, published: buffer2},
    );
  }
  return diff3Merge(draftLines, base.split('\n'), publishedLines).map(({ok, conflict}) =>
    ok ? {value: ok} : {draft: conflict.a, published: conflict.b},
  );
}

/**
 * Merges two ItemValues that both derive from base: the text line by line, and every other field as a whole. A text
 * field of base is null if it is unknown, which makes each difference in that field a conflict.
 *
 * Returns `conflicts`, each {name, draft, published}, and resolveConflicts(sides), which takes 'draft' or 'published'
 * for each conflict and returns the merged values.
 */
export function mergeValues({base, draft, published}) {
  const regionsByName = mapValues(ITEM_FIELDS, (_, name) =>
    (name === 'bodyMd' ? mergeLines : mergeField)(base[name], draft[name], published[name]),
  );
  const joinRegions = (name, values) => (name === 'bodyMd' ? values.flat().join('\n') : values[0]);
  const conflicts = Object.entries(regionsByName).flatMap(([name, regions]) =>
    regions.filter((region) => !('value' in region)).map((region) => ({name, region})),
  );
  return {
    conflicts: conflicts.map(({name, region}) => ({name, ...mapValues(region, (value) => joinRegions(name, [value]))})),
    resolveConflicts(sides) {
      const sideByRegion = new Map(conflicts.map(({region}, index) => [region, sides[index]]));
      const getValue = (region) => region[sideByRegion.get(region) ?? 'value'];
      return mapValues(regionsByName, (regions, name) => joinRegions(name, regions.map(getValue)));
    },
  };
}
