import {PLATES} from './plates/index.js';
import {renderPlate} from './renderPlate.js';

export const ILLUSTRATIONS = PLATES.map((plate) => ({
  id: plate.id,
  directoryName: 'atlas',
  render: () => renderPlate(plate),
}));
