import {buildContentItem} from '../../../../dev/testing/builders';

export function buildPlate(title, details = {}) {
  return buildContentItem({
    title,
    kind: 'atlas',
    details: {
      modality: 'fundus',
      region: 'retina',
      eye: 'OD',
      credit: 'Illustration',
      labels: [],
      ...details,
    },
  });
}
