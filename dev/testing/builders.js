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
