import {DEGENERATION_PLATES} from './plates/degeneration.js';
import {NORMAL_PLATE} from './plates/normal.js';
import {RNFL_PLATES} from './plates/rnfl.js';
import {VASCULAR_PLATES} from './plates/vascular.js';
import {VITREORETINAL_PLATES} from './plates/vitreoretinal.js';
import {renderMacula} from './renderMacula.js';
import {renderRnfl} from './renderRnfl.js';

export const MACULAR_PLATES = [NORMAL_PLATE, ...DEGENERATION_PLATES, ...VASCULAR_PLATES, ...VITREORETINAL_PLATES];

function createIllustrations(plates, renderPlate) {
  return plates.map((plate) => ({id: plate.id, directoryName: 'atlas', render: () => renderPlate(plate)}));
}

export const ILLUSTRATIONS = [
  ...createIllustrations(MACULAR_PLATES, renderMacula),
  ...createIllustrations(RNFL_PLATES, renderRnfl),
];
