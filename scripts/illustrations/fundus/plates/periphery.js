import {DISC} from '../anatomy.js';

export const PERIPHERY_PLATES = [
  {
    id: 'plate-retinal-detachment',
    eye: 'OD',
    seed: 1216,
    base: {
      field: {center: {x: -3, y: -3.6}, radius: 12},
      tessellation: 0.45,
      pigmentation: 'dark',
      labels: {fovea: {text: 'Attached fovea', description: 'Still flat and of normal color: the macula is on'}},
    },
    lesions: [
      {
        type: 'retinalDetachment',
        bullae: [
          {x: -13, y: -9.5, radius: 12.4},
          {x: -8.5, y: -15, radius: 13.6},
        ],
        labelTarget: {x: -1.9, y: -11.8},
        labels: {
          fold: {text: 'Corrugations', description: 'Pale ripples in the opaque, elevated retina'},
          border: {
            text: 'Edge of the detachment',
            description: 'A convex border beyond which choroidal detail is lost',
          },
        },
      },
      {
        type: 'horseshoeTear',
        center: {x: -8.8, y: -10.2},
        size: 2.6,
        labels: {tear: {text: 'Horseshoe tear', description: 'A red U-shaped break whose apex points toward the disc'}},
      },
    ],
  },
  {
    id: 'plate-horseshoe-tear',
    eye: 'OD',
    seed: 1231,
    base: {
      field: {center: {x: -11.6, y: -10.6}, radius: 7.6},
      tessellation: 0.6,
      arteries: {caliber: 1.05, density: 1.15},
      veins: {caliber: 0.9, density: 1.15},
      labels: {
        oraSerrata: {text: 'Ora serrata', description: 'The scalloped front edge of the retina'},
        vortexVein: {text: 'Vortex vein ampulla', description: 'A normal choroidal landmark at the equator'},
      },
    },
    lesions: [
      {
        type: 'horseshoeTear',
        center: {x: -13.5, y: -10.45},
        size: 3.3,
        cuffOpacity: 0.5,
        labels: {
          tear: {text: 'Horseshoe tear', description: 'A red U-shaped break whose apex points posteriorly'},
          flap: {text: 'Flap', description: 'Vitreous traction lifts it from an anterior hinge'},
          cuff: {text: 'Cuff of subretinal fluid', description: 'Pale, slightly raised retina around the break'},
        },
      },
      {type: 'blotHemorrhages', region: {center: {x: -11.4, y: -8.6}, radius: 0.7}, count: 5, sizeRange: [0.1, 0.35]},
    ],
  },
  {
    id: 'plate-lattice',
    eye: 'OS',
    seed: 1242,
    base: {
      field: {center: {x: -10.6, y: 11.2}, radius: 7.8},
      trunkLayout: 'narrow',
      pigmentation: 'light',
      tessellation: 0.5,
      arteries: {caliber: 1.05, density: 1.15},
      veins: {caliber: 0.9, density: 1.15},
      labels: {oraSerrata: {text: 'Ora serrata', description: 'The lesions run parallel to this edge of the retina'}},
    },
    lesions: [
      {
        type: 'lattice',
        eccentricity: 16.6,
        spanDegrees: [151, 126],
        width: 1.35,
        holes: [
          {position: 0.12, radius: 0.24},
          {position: 0.24, radius: 0.15},
        ],
        labels: {
          whiteLine: {text: 'Lattice lines', description: 'Sclerosed vessels crisscross a band of thin retina'},
          pigment: {text: 'Pigment clumps', description: 'RPE hyperplasia darkens the band'},
          hole: {text: 'Atrophic hole', description: 'A round red break with no flap'},
        },
      },
      {type: 'lattice', eccentricity: 18.5, spanDegrees: [128, 116], width: 0.85},
    ],
  },
  {
    id: 'plate-rop',
    eye: 'OD',
    seed: 1253,
    base: {
      field: {center: {x: -1.6, y: 0}, radius: 10.5},
      vascularZone: {center: DISC, radius: 11.6},
      pigmentation: 'light',
      tessellation: 0.55,
      macularPigment: 0.4,
      nerveFiberSheen: 0.4,
      arteries: {caliber: 1.45, tortuosity: 5.5, density: 1.2},
      veins: {caliber: 1.5, tortuosity: 2.8, density: 1.15},
      labels: {
        artery: {text: 'Plus disease', description: 'Tortuous arteries and dilated veins at the posterior pole'},
      },
    },
    lesions: [
      {
        type: 'ropRidge',
        labels: {
          proliferation: {
            text: 'Extraretinal new vessels',
            description: 'A ragged red fringe on the ridge defines stage 3',
          },
          ridge: {text: 'Ridge', description: 'Raised tissue where the retinal vessels end'},
          avascularRetina: {text: 'Avascular retina', description: 'Gray, featureless periphery beyond the ridge'},
        },
      },
    ],
  },
];
