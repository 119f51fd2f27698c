import {PLATES} from './plates/index.js';
import {renderFundus} from './renderFundus.js';

const IMAGE_SIZE = 1400;

export const ILLUSTRATIONS = PLATES.map((plate) => ({
  id: plate.id,
  directoryName: 'atlas',
  render: () => renderFundus(plate, IMAGE_SIZE),
}));
