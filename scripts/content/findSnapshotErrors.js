import {findMarkdownReferences} from './markdownReferences.js';

const EXTERNAL_LINK_PATTERN = /^https?:\/\//;

function findDuplicates(values) {
  const seenValues = new Set();
  return values.filter((value) => seenValues.has(value) || !seenValues.add(value));
}

function listLinkTargets({contentItems, calculatorDefs, codes}) {
  return new Set([
    ...contentItems.map(({id}) => `canthus://item/${id}`),
    ...calculatorDefs.map(({id}) => `canthus://calculator/${id}`),
    ...codes.map(({system, code}) => `canthus://code/${system}/${code}`),
  ]);
}

function listItemLinks({bodyMd, details}) {
  const {conditionIds = [], lookAlikeIds = [], calculatorIds = [], icd10Families = []} = details;
  const itemIds = [...conditionIds, ...lookAlikeIds, details.normalPlateId, details.nextGradeId].filter(Boolean);
  return [
    ...findMarkdownReferences(bodyMd).links.filter((href) => !EXTERNAL_LINK_PATTERN.test(href)),
    ...itemIds.map((id) => `canthus://item/${id}`),
    ...calculatorIds.map((id) => `canthus://calculator/${id}`),
    ...icd10Families.map((code) => `canthus://code/icd10/${code}`),
  ];
}

function listCalculatorLinks({details: {itemIdsByPlanOption = {}, itemIdsByFlag = {}}}) {
  return [...Object.values(itemIdsByPlanOption).flat(), ...Object.values(itemIdsByFlag)].map(
    (id) => `canthus://item/${id}`,
  );
}

/** Returns one message for each duplicate identifier, broken link and missing image. */
export function findSnapshotErrors(snapshot, imageKeys) {
  const linkTargets = listLinkTargets(snapshot);
  const describeBrokenLinks = (id, links) =>
    links.filter((link) => !linkTargets.has(link)).map((link) => `${id}: broken link "${link}"`);

  return [
    ...Object.entries(snapshot).flatMap(([collection, rows]) =>
      findDuplicates(rows.map(({id}) => id)).map((id) => `${collection}: duplicate identifier "${id}"`),
    ),
    ...findDuplicates(imageKeys).map((key) => `images: duplicate file name "${key}"`),
    ...snapshot.contentItems.flatMap((item) => describeBrokenLinks(item.id, listItemLinks(item))),
    ...snapshot.calculatorDefs.flatMap((definition) =>
      describeBrokenLinks(definition.id, listCalculatorLinks(definition)),
    ),
    ...snapshot.ddxRules.flatMap((rule) => describeBrokenLinks(rule.id, [`canthus://item/${rule.conditionId}`])),
    ...snapshot.contentItems.flatMap(({id, mediaKeys}) =>
      mediaKeys.filter((key) => !imageKeys.includes(key)).map((key) => `${id}: missing image "${key}"`),
    ),
  ];
}
