import {drawBackground} from './background.js';
import {LESION_TYPES} from './lesions/index.js';
import {drawFovealReflex, drawNerveFibers} from './nerveFibers.js';
import {drawOpticDisc} from './opticDisc.js';
import {drawPeriphery} from './periphery.js';
import {drawVessels} from './vesselPainting.js';

export const COLOR_PHOTOGRAPHY = {
  layers: [
    {name: 'background', draw: drawBackground},
    {name: 'periphery', draw: drawPeriphery, lesionDepth: 'subretinal'},
    {name: 'nerveFibers', draw: drawNerveFibers},
    {name: 'fovealReflex', draw: drawFovealReflex},
    {name: 'disc', draw: drawOpticDisc, lesionDepth: 'intraretinal'},
    {name: 'vessels', draw: drawVessels, lesionDepth: 'superficial'},
  ],
  lesionTypes: LESION_TYPES,
  isMonochrome: false,
};
