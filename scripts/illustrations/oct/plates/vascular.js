import {addCystoidSpaces} from '../lesions/cystoidSpaces.js';
import {addDeposits} from '../lesions/deposits.js';
import {addInnerIschemia} from '../lesions/innerIschemia.js';
import {addSubretinalFluid} from '../lesions/subretinal.js';
import {addRpeElevation} from '../lesions/subRpe.js';

export const VASCULAR_PLATES = [
  {
    id: 'plate-oct-diabetic-macular-edema',
    base: {tilt: -0.006, bruchDepth: 0.8, choroidScale: 0.85},
    lesions: [
      {
        apply: addCystoidSpaces,
        layerName: 'outerNuclear',
        span: [-1.7, 0.55],
        peakX: -0.12,
        height: 0.22,
        maxWidth: 0.46,
        labels: {
          cyst: {text: 'Center-involving cysts', description: 'Fluid thickens the fovea and the temporal macula.'},
        },
      },
      {
        apply: addCystoidSpaces,
        layerName: 'innerNuclear',
        span: [-1.9, -0.6],
        peakX: -1.05,
        height: 0.055,
        maxWidth: 0.16,
        labels: {
          cyst: {text: 'Inner nuclear layer cysts', description: 'Smaller spaces beside the leaking deep capillaries.'},
        },
      },
      {
        apply: addDeposits,
        layerName: 'outerNuclear',
        span: [-2.3, -1.85],
        fractions: [-0.1, 0.4],
        count: 26,
        radii: [0.02, 0.06],
        labels: {deposit: {text: 'Hard exudates', description: 'Bright lipid clumps that shadow the layers beneath.'}},
      },
      {
        apply: addDeposits,
        layerName: 'outerNuclear',
        span: [0.8, 1.6],
        fractions: [-0.6, 0.6],
        count: 9,
        radii: [0.014, 0.024],
        labels: {
          deposit: {text: 'Hyperreflective foci', description: 'Small dots without a shadow: lipid or microglia.'},
        },
      },
    ],
  },
  {
    id: 'plate-oct-cystoid-macular-edema',
    base: {tilt: 0.008, bruchDepth: 0.8},
    lesions: [
      {
        apply: addCystoidSpaces,
        layerName: 'outerNuclear',
        span: [-1.2, 1.15],
        peakX: -0.05,
        height: 0.25,
        maxWidth: 0.46,
        labels: {
          cyst: {text: 'Foveal cystoid spaces', description: 'Large, dark cavities between stretched Müller cells.'},
        },
      },
      {
        apply: addCystoidSpaces,
        layerName: 'innerNuclear',
        span: [-1.5, -0.4],
        peakX: -0.75,
        height: 0.065,
        maxWidth: 0.16,
        labels: {
          cyst: {text: 'Inner nuclear layer cysts', description: 'A row of smaller spaces on each side of the fovea.'},
        },
      },
      {
        apply: addCystoidSpaces,
        layerName: 'innerNuclear',
        span: [0.35, 1.4],
        peakX: 0.66,
        height: 0.06,
        maxWidth: 0.16,
      },
      {
        apply: addSubretinalFluid,
        centerX: 0.05,
        radius: 0.55,
        height: 0.06,
        labels: {fluid: {text: 'Subfoveal fluid', description: 'A shallow detachment often accompanies the cysts.'}},
      },
    ],
  },
  {
    id: 'plate-oct-central-serous',
    base: {tilt: 0.005, bruchDepth: 0.68, choroidScale: 1.6},
    lesions: [
      {
        apply: addSubretinalFluid,
        centerX: 0.1,
        radius: 1.85,
        height: 0.25,
        elongation: 0.02,
        labels: {
          fluid: {text: 'Subretinal fluid', description: 'A clear, smooth dome between the retina and the RPE.'},
          outerSegments: {text: 'Elongated outer segments', description: 'A shaggy fringe under the detached retina.'},
        },
      },
      {
        apply: addRpeElevation,
        content: 'serous',
        mounds: [{centerX: -0.7, radius: 0.24, height: 0.06}],
        labels: {
          content: {
            text: 'Small serous pigment epithelial detachment',
            description: 'A blister of RPE that often marks the leak.',
          },
        },
      },
    ],
    layerLabels: [
      {
        text: 'Thick choroid',
        description: 'Dilated outer choroidal vessels (pachychoroid).',
        layerName: 'choroid',
        x: 0.3,
        fraction: 0.6,
      },
    ],
  },
  {
    id: 'plate-oct-crao',
    base: {tilt: -0.003, bruchDepth: 0.78, choroidScale: 0.85},
    lesions: [{apply: addInnerIschemia, swellingRatio: 1.55}],
    layerLabels: [
      {
        text: 'Bright, thick inner retina',
        description: 'Ischemic swelling blurs the layers, without cysts.',
        layerName: 'innerPlexiform',
        x: -1.2,
      },
      {
        text: 'Shadowed outer retina',
        description: 'The opaque inner layers dim the bands beneath them.',
        layerName: 'ellipsoidZone',
        x: 1.35,
      },
      {
        text: 'Spared foveola',
        description: 'The outer bands stay bright here: the cherry-red spot.',
        layerName: 'ellipsoidZone',
        x: 0,
      },
    ],
  },
];
