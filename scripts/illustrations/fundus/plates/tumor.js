export const TUMOR_PLATES = [
  {
    id: 'plate-choroidal-nevus',
    eye: 'OD',
    seed: 1411,
    base: {
      trunkLayout: 'narrow',
      mirrorTrunks: true,
      pigmentation: 'light',
      tessellation: 0.35,
      nerveFiberSheen: 0.45,
      field: {center: {x: 1, y: -0.7}, radius: 6.8},
    },
    lesions: [
      {
        type: 'choroidalNevus',
        lobes: [
          {x: -1.4, y: -3.2, radius: 1.3},
          {x: -0.7, y: -3.4, radius: 1.15},
        ],
        labels: {
          nevus: {
            text: 'Flat, slate-gray lesion',
            description: 'No orange pigment or fluid, and vessels cross it undisturbed',
          },
          margin: {text: 'Feathered margin', description: 'The pigment fades into the normal choroid'},
        },
      },
      {
        type: 'drusen',
        region: {center: {x: -0.9, y: -3.5}, radius: 0.8},
        count: 30,
        sizeRange: [0.06, 0.2],
        edgeBlur: 0.015,
        labels: {spot: {text: 'Overlying drusen', description: 'Yellow dots that show the lesion is long-standing'}},
      },
    ],
  },
  {
    id: 'plate-choroidal-melanoma',
    eye: 'OS',
    seed: 1422,
    base: {
      field: {center: {x: -1.4, y: -1}, radius: 9},
      pigmentation: 'light',
      tessellation: 0.5,
      nerveFiberSheen: 0.35,
    },
    lesions: [
      {
        type: 'choroidalMelanoma',
        lobes: [
          {x: -3.9, y: -2.7, radius: 3.2},
          {x: -5.4, y: -3.9, radius: 2.5},
        ],
        fluidLobes: [
          {x: -4.3, y: -2, radius: 3.8},
          {x: -4.2, y: 1.1, radius: 3},
        ],
        labels: {
          mass: {text: 'Dome-shaped mass', description: 'A raised, unevenly pigmented tumor under the retina'},
          orangePigment: {text: 'Orange pigment', description: 'Clumps of lipofuscin on the surface suggest activity'},
          fluid: {text: 'Subretinal fluid', description: 'A shallow detachment collects below the tumor'},
        },
      },
    ],
  },
  {
    id: 'plate-retinoblastoma',
    eye: 'OD',
    seed: 1433,
    base: {
      field: {center: {x: 0.6, y: 0.6}, radius: 8.2},
      pigmentation: 'dark',
      tessellation: 0.25,
      nerveFiberSheen: 0.9,
      macularPigment: 0.6,
      arteries: {tortuosity: 3, fiberDegrees: [10, 130]},
      veins: {tortuosity: 2.6, fiberDegrees: [10, 130]},
    },
    lesions: [
      {
        type: 'retinoblastoma',
        lobes: [
          {x: -1.3, y: 2.4, radius: 2.7},
          {x: -3.1, y: 1.1, radius: 1.6},
          {x: -3.2, y: 3.1, radius: 1.5},
        ],
        labels: {
          mass: {text: 'White retinal mass', description: 'A creamy, lobulated tumor that causes leukocoria'},
          calcification: {text: 'Calcification', description: 'Chalk-white flecks within the tumor'},
          feederVessel: {
            text: 'Dilated feeder vessel',
            description: 'A wide, tortuous retinal vessel dips into the mass',
          },
        },
      },
      {
        type: 'vitreousSeeds',
        region: {center: {x: -2, y: -1.7}, radius: 1.6},
        count: 26,
        sizeRange: [0.07, 0.3],
        labels: {spot: {text: 'Vitreous seeds', description: 'Clumps of tumor cells float in front of the retina'}},
      },
    ],
  },
];
