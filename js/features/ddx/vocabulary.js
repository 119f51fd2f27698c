import vocabulary from '../../../content/ddx/vocabulary.json';

export const LATERALITIES = vocabulary.lateralities;
export const ONSETS = vocabulary.onsets;
export const FINDING_GROUP_IDS = vocabulary.groups.map(({id}) => id);

/** @type {{id: string, label: string, aliases: string[], broaderId?: string, groupId: string}[]} */
export const FINDINGS = vocabulary.groups.flatMap(({id, findings}) =>
  findings.map((finding) => ({...finding, groupId: id})),
);

const findingsById = new Map(FINDINGS.map((finding) => [finding.id, finding]));

/** Returns undefined for a laterality, an onset, or a finding of a synced rule that this app version lacks. */
export const getFinding = (findingId) => findingsById.get(findingId);

export const joinFindingLabels = (findingIds) => findingIds.map((id) => getFinding(id).label).join(' · ');
