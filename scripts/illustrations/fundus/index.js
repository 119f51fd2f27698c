import {PLATES} from './plates/index.js';
import {renderPlate} from './renderPlate.js';

const IMAGE_SIZE = 1400;

export const ILLUSTRATIONS = PLATES.map((plate) => ({
  id: plate.id,
  directoryName: 'atlas',
  render: () => renderPlate(plate, IMAGE_SIZE),
}));
