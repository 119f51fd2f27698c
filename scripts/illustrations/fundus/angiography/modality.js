import {drawCapillaries, drawChoroidalFlush, drawDiscFluorescence, drawFilledVessels} from './circulation.js';
import {drawDiscLeak, drawLeakingFronds, drawPetaloidLeak, drawSmokestackLeak} from './leakage.js';
import {drawBlockedFluorescence, drawFilledMicroaneurysms, drawNonperfusion} from './microvascular.js';

export const ANGIOGRAPHY = {
  layers: [
    {name: 'choroid', draw: drawChoroidalFlush, lesionDepth: 'subretinal'},
    {name: 'capillaries', draw: drawCapillaries},
    {name: 'disc', draw: drawDiscFluorescence, lesionDepth: 'intraretinal'},
    {name: 'vessels', draw: drawFilledVessels, lesionDepth: 'superficial'},
  ],
  lesionTypes: {
    smokestackLeak: {depth: 'subretinal', draw: drawSmokestackLeak},
    petaloidLeak: {depth: 'intraretinal', draw: drawPetaloidLeak},
    discLeak: {depth: 'intraretinal', draw: drawDiscLeak},
    nonperfusion: {depth: 'intraretinal', draw: drawNonperfusion},
    microaneurysms: {depth: 'intraretinal', draw: drawFilledMicroaneurysms},
    blotHemorrhages: {depth: 'intraretinal', draw: drawBlockedFluorescence},
    neovascularization: {depth: 'superficial', draw: drawLeakingFronds},
  },
  isMonochrome: true,
};
