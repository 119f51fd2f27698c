import kebabCase from 'lodash/kebabCase';

export function buildContentItem({title = 'Hyphema', ...fields} = {}) {
  return {
    id: kebabCase(title),
    kind: 'wiki',
    title,
    summary: '',
    aliases: [],
    tags: [],
    bodyMd: '',
    mediaKeys: [],
    details: {},
    patientFacing: false,
    reviewStatus: 'unreviewed',
    version: 1,
    updatedAt: '2027-01-09T00:00:00Z',
    ...fields,
  };
}

export function buildCode({system = 'icd10', code, ...fields}) {
  return {
    id: `${system}:${code}`,
    system,
    code,
    title: '',
    parentCode: null,
    billable: true,
    aliases: [],
    release: 'FY2027',
    ...fields,
  };
}

export function buildUser(fields) {
  return {
    id: '6f1c1a52-7d0e-4b57-9a55-0c3f5f0f7a01',
    email: 'clinician@example.com',
    displayName: 'Test Clinician',
    profession: 'optometrist',
    country: 'US',
    role: 'user',
    hasAcceptedRules: true,
    isSuspended: false,
    createdAt: '2027-01-09T00:00:00Z',
    ...fields,
  };
}

export function buildSyncPage(fields) {
  return {
    contentItems: [],
    ddxRules: [],
    codes: [],
    codeMaps: [],
    calculatorDefs: [],
    deletions: [],
    cursor: 'last',
    hasMore: false,
    ...fields,
  };
}

export function buildHistoryEntry(fields) {
  return {
    id: '0b9d5c1e-3f0a-4c53-8d3b-6f2f3c6b9a10',
    kind: 'calculator',
    toolId: 'iopCct',
    version: 1,
    inputs: {iopMmHg: 20, cctUm: 545},
    result: {headline: '20 mmHg'},
    createdAt: '2027-01-09T00:00:00.000Z',
    ...fields,
  };
}
