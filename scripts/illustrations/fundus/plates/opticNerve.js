import {DISC} from '../anatomy.js';

/** About 35 degrees, as in disc photography. */
const DISC_FIELD = {center: {x: 3.2, y: -0.2}, radius: 4.8};

export const OPTIC_NERVE_PLATES = [
  {
    id: 'plate-glaucomatous-cupping',
    seed: 706,
    base: {
      field: {center: {x: 3.4, y: 0}, radius: 4.4},
      pigmentation: 'dark',
      nerveFiberSheen: 0.85,
      nerveFiberDefectDegrees: [42, 66],
      disc: {
        pigmentCrescent: 0,
        cup: {horizontalRatio: 0.7, verticalRatio: 0.8, depth: 0.9, offset: {x: -0.08, y: 0.1}},
      },
      labels: {
        cup: {
          text: 'Enlarged cup with visible lamina cribrosa',
          description: 'A deep, vertically oval cup with gray laminar pores',
        },
        inferiorRim: {
          text: 'Thin inferior rim',
          description: 'Normally the thickest part of the rim, here the thinnest',
        },
        nerveFiberDefect: {
          text: 'Wedge nerve fiber layer defect',
          description: 'A dark arc without striations that reaches the disc',
        },
      },
    },
    lesions: [
      {
        type: 'peripapillaryAtrophy',
        degrees: 170,
        width: 0.32,
        labels: {crescent: {text: 'Peripapillary atrophy', description: 'A pale crescent with a pigmented edge'}},
      },
      {
        type: 'flameHemorrhages',
        region: {center: {x: 3.84, y: 0.46}, radius: 0.02, minDiscDistance: 0},
        count: 1,
        sizeRange: [0.5, 0.5],
        maxSpread: 0.07,
        labels: {spot: {text: 'Disc hemorrhage', description: 'A splinter of blood across the disc margin'}},
      },
    ],
  },
  {
    id: 'plate-papilledema',
    seed: 803,
    base: {
      field: DISC_FIELD,
      pigmentation: 'light',
      tessellation: 0.25,
      veins: {caliber: 1.3, tortuosity: 3},
      labels: {vein: {text: 'Engorged vein', description: 'Dilated and tortuous from venous stasis'}},
    },
    lesions: [
      {
        type: 'discEdema',
        radius: 1.85,
        labels: {
          blurredMargin: {
            text: 'Blurred, elevated margin',
            description: 'Swollen nerve fibers form a halo all around the disc',
          },

          retinalFolds: {text: "Paton's lines", description: 'Concentric retinal folds on the temporal side'},
          obscuredVessel: {text: 'Obscured vessel', description: 'A major vessel fades under the opaque nerve fibers'},
        },
      },
      {
        type: 'flameHemorrhages',
        region: {center: DISC, innerRadius: 1.3, radius: 2},
        count: 18,
        sizeRange: [0.4, 1.1],
        labels: {spot: {text: 'Flame hemorrhage', description: 'A feathered streak that follows the nerve fibers'}},
      },
      {type: 'cottonWoolSpots', region: {center: DISC, radius: 1.5}, count: 3, sizeRange: [0.28, 0.45]},
    ],
  },
];
