import {DISC} from '../anatomy.js';
import {DISC_CLOSE_UP_FIELD} from './fields.js';
import {FLAME_HEMORRHAGE_LABEL} from './labels.js';

export const OPTIC_NERVE_PLATES = [
  {
    id: 'plate-glaucomatous-cupping',
    eye: 'OD',
    seed: 706,
    base: {
      field: DISC_CLOSE_UP_FIELD,
      pigmentation: 'dark',
      nerveFiberSheen: 0.85,
      nerveFiberDefectDegrees: [42, 66],
      disc: {
        pigmentCrescent: 0,
        cup: {horizontalRatio: 0.7, verticalRatio: 0.8, depth: 0.9, offset: {x: -0.08, y: 0.1}},
      },
      labels: {
        cup: {
          text: 'Enlarged cup',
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
      {type: 'backlitVessels'},
    ],
  },
  {
    id: 'plate-papilledema',
    eye: 'OS',
    seed: 803,
    base: {
      field: {center: {x: 3.6, y: -0.3}, radius: 4.4},
      pigmentation: 'light',
      tessellation: 0.25,
      veins: {caliber: 1.3, tortuosity: 3},
      labels: {vein: {text: 'Engorged vein', description: 'Dilated and tortuous from venous stasis'}},
    },
    lesions: [
      {
        type: 'discEdema',
        radius: 1.85,
        foldOpacity: 0.2,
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
        labelTarget: {x: 5.8, y: 0.4},
        sizeRange: [0.4, 1.1],
        labels: {spot: FLAME_HEMORRHAGE_LABEL},
      },
      {type: 'cottonWoolSpots', region: {center: DISC, radius: 1.5}, count: 3, sizeRange: [0.28, 0.45]},
    ],
  },
  {
    id: 'plate-disc-hemorrhage',
    eye: 'OS',
    seed: 721,
    base: {
      field: DISC_CLOSE_UP_FIELD,
      trunkLayout: 'narrow',
      mirrorTrunks: true,
      nerveFiberSheen: 0.9,
      nerveFiberDefectDegrees: [46, 64],
      disc: {cup: {horizontalRatio: 0.52, verticalRatio: 0.64, depth: 0.72, offset: {x: -0.1, y: 0.12}}},
      labels: {
        cup: {text: 'Early glaucomatous cupping', description: 'The cup extends toward the thinner inferior rim'},
        nerveFiberDefect: {
          text: 'Nerve fiber layer defect',
          description: 'The hemorrhage sits at the edge of this darker wedge',
        },
      },
    },
    lesions: [
      {
        type: 'flameHemorrhages',
        region: {center: {x: 3.72, y: 0.2}, radius: 0.02, minDiscDistance: 0},
        count: 2,
        sizeRange: [0.6, 0.7],
        maxSpread: 0.05,
        labels: {
          spot: {text: 'Splinter hemorrhage', description: 'A thin radial streak across the inferotemporal margin'},
        },
      },
      {type: 'backlitVessels'},
    ],
  },
  {
    id: 'plate-optic-atrophy',
    eye: 'OD',
    seed: 732,
    base: {
      field: {center: {x: 3.4, y: -0.2}, radius: 4.4},
      trunkLayout: 'narrow',
      pigmentation: 'veryDark',
      tessellation: 0.5,
      nerveFiberSheen: 0.05,
      arteries: {caliber: 0.8},
      veins: {caliber: 0.9},
      disc: {
        pallor: 0.94,
        pallorColor: [243, 220, 180],
        pigmentCrescent: 1,
        cup: {horizontalRatio: 0.38, verticalRatio: 0.35, depth: 0.55, offset: {x: -0.1, y: 0}},
      },
      labels: {
        disc: {text: 'Pale rim', description: 'Bloodless tissue with a crisp margin and no enlarged cup'},
        arcuateBundle: {text: 'Lost nerve fiber sheen', description: 'The retina looks dull, with no striations'},
        artery: {text: 'Mildly narrowed artery', description: 'Vessels thin as the inner retina is lost'},
      },
    },
    lesions: [{type: 'atrophicRim'}, {type: 'backlitVessels'}],
  },
  {
    id: 'plate-disc-drusen',
    eye: 'OD',
    seed: 743,
    base: {
      field: DISC_CLOSE_UP_FIELD,
      mirrorTrunks: true,
      pigmentation: 'light',
      nerveFiberSheen: 0.45,
      disc: {pigmentCrescent: 0, cup: {horizontalRatio: 0.05, verticalRatio: 0.05, depth: 0, offset: {x: 0.1, y: 0}}},
      labels: {
        marginalVein: {text: 'Sharp vessels', description: 'Nothing veils them at the margin, unlike in true edema'},
      },
    },
    lesions: [
      {
        type: 'discDrusen',
        labels: {
          nodule: {text: 'Disc drusen', description: 'Glistening yellow nodules in a disc with no cup'},
          margin: {text: 'Lumpy margin', description: 'A scalloped outline without hyperemia or a gray halo'},
        },
      },
      {type: 'backlitVessels'},
    ],
  },
  {
    id: 'plate-macular-star',
    eye: 'OD',
    seed: 754,
    base: {
      field: {center: {x: 1.9, y: -0.1}, radius: 5.6},
      trunkLayout: 'narrow',
      pigmentation: 'dark',
      tessellation: 0.2,
      veins: {caliber: 1.15, tortuosity: 1.8},
    },
    lesions: [
      {
        type: 'retinalThickening',
        lobes: [
          {x: 2.6, y: -0.2, radius: 1.3},
          {x: 1.2, y: 0, radius: 1},
        ],
      },
      {
        type: 'macularStar',
        radius: 2.3,
        labels: {ray: {text: 'Macular star', description: 'Spokes of hard exudate radiate from the fovea'}},
      },
      {
        type: 'discEdema',
        radius: 1.5,
        labels: {hyperemia: {text: 'Disc edema', description: 'The leaking disc is the source of the lipid'}},
      },
      {
        type: 'flameHemorrhages',
        region: {center: DISC, innerRadius: 1.2, radius: 1.5, sectorDegrees: [-80, 80]},
        count: 5,
        sizeRange: [0.6, 0.9],
        labels: {spot: {text: 'Splinter hemorrhage', description: 'A small streak at the edge of the swollen disc'}},
      },
    ],
  },
];
