import {VISUAL_FIELD_PLATES} from './plates.js';
import {renderVisualField} from './renderVisualField.js';

export const ILLUSTRATIONS = VISUAL_FIELD_PLATES.map((plate) => ({
  id: plate.id,
  directoryName: 'atlas',
  render: () => renderVisualField(plate),
}));
