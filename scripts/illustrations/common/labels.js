import {requireEntry} from './validation.js';

/**
 * Pairs a plate's labels (`{landmarkName: {text, description}}`) with the landmarks that a draw function returned.
 * Returns `{text, description, landmark}[]`.
 */
export function resolveLabels(labelsByLandmark, landmarks) {
  return Object.entries(labelsByLandmark ?? {}).map(([name, {text, description}]) => ({
    text,
    description,
    landmark: requireEntry(landmarks, 'landmark', name),
  }));
}
