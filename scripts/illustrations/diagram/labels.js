import {transformPoint} from '../drawing/curves.js';

/** point is in scene units; index.js converts it to fractions of the image. */
export const createLabel = (text, {x, y}, description) => ({text, description, x, y});

export const transformLabels = (transform, labels) =>
  labels.map((label) => ({...label, ...transformPoint(label, transform)}));
