import {MACULAR_FIELD} from './fields.js';

export const ANGIOGRAPHY_PLATES = [
  {
    id: 'plate-normal-angiogram',
    modality: 'angiography',
    eye: 'OD',
    seed: 1511,
    base: {
      field: {center: {x: 1.2, y: -0.1}, radius: 6.2},
      labels: {
        avascularZone: {
          text: 'Foveal avascular zone',
          description: 'Dark, with no capillaries and pigment that blocks the choroid',
        },
        vein: {text: 'Filled vein', description: 'Evenly bright from wall to wall, with sharp edges'},
        artery: {text: 'Artery', description: 'Narrower, and already fading in the venous phase'},
        choroid: {text: 'Background flush', description: 'An even gray glow from the choriocapillaris'},
        disc: {text: 'Optic disc', description: 'Fluorescence stays within its margin'},
      },
    },
    lesions: [],
  },
  {
    id: 'plate-smokestack-leak',
    modality: 'angiography',
    eye: 'OD',
    seed: 1522,
    base: {field: MACULAR_FIELD, phase: 'late', trunkLayout: 'narrow'},
    lesions: [
      {
        type: 'smokestackLeak',
        source: {x: 0.8, y: 0.55},
        height: 2.1,
        detachment: {x: 0.35, y: -0.1, radius: 2.15},
        labels: {
          plume: {text: 'Smokestack', description: 'Dye rises in a column and spreads like an umbrella'},
          source: {text: 'Point of leakage', description: 'A pinpoint defect in the RPE'},
          detachment: {text: 'Serous detachment', description: 'Faint pooling outlines the round blister of fluid'},
        },
      },
    ],
  },
  {
    id: 'plate-petaloid-leak',
    modality: 'angiography',
    eye: 'OS',
    seed: 1533,
    base: {field: MACULAR_FIELD, phase: 'late', mirrorTrunks: true},
    lesions: [
      {
        type: 'petaloidLeak',
        labels: {
          petal: {text: 'Petaloid pooling', description: 'Dye fills cysts arranged like petals around the fovea'},
          cyst: {text: 'Perifoveal cysts', description: 'Smaller spaces form a honeycomb farther out'},
        },
      },
      {
        type: 'discLeak',
        labels: {disc: {text: 'Hot disc', description: 'Late disc leakage points to a postoperative or uveitic cause'}},
      },
    ],
  },
  {
    id: 'plate-capillary-nonperfusion',
    modality: 'angiography',
    eye: 'OD',
    seed: 1544,
    base: {
      field: {center: {x: 0.2, y: -0.1}, radius: 7.6},
      trunkLayout: 'narrow',
      mirrorTrunks: true,
      veins: {caliber: 1.1, tortuosity: 1.4, beading: 0.18},
    },
    lesions: [
      {
        type: 'nonperfusion',
        lobes: [
          {x: -4.2, y: -0.4, radius: 1.7},
          {x: -6.4, y: 1, radius: 1.65},
          {x: -5.6, y: -2.8, radius: 1.6},
          {x: -3.9, y: 2.6, radius: 1.1},
          {x: -7, y: -1, radius: 1.5},
        ],
        labels: {
          area: {text: 'Capillary nonperfusion', description: 'Dark, featureless retina with pruned side branches'},
        },
      },
      {
        type: 'nonperfusion',
        lobes: [
          {x: -1, y: -5.7, radius: 1.3},
          {x: 1, y: -6.2, radius: 1.1},
        ],
      },
      {
        type: 'nonperfusion',
        lobes: [
          {x: 1.2, y: 5.3, radius: 1.1},
          {x: -1.2, y: 6.1, radius: 1.3},
        ],
      },
      {
        type: 'neovascularization',
        center: {x: -2.2, y: -4.1},
        fronds: [
          {degrees: 185, length: 1.25},
          {degrees: 245, length: 0.9},
          {degrees: 120, length: 0.7},
        ],
        labels: {
          frond: {text: 'Leaking new vessels', description: 'A bright, fuzzy frond at the edge of the ischemic retina'},
        },
      },
      {
        type: 'neovascularization',
        center: {x: -1.9, y: 3.1},
        fronds: [
          {degrees: 150, length: 0.7},
          {degrees: 80, length: 0.5},
        ],
      },
      {
        type: 'microaneurysms',
        region: {innerRadius: 0.5, radius: 7.6},
        count: 420,
        sizeRange: [0.03, 0.1],
        labelTarget: {x: 2.4, y: -1.4},
        labels: {spot: {text: 'Microaneurysms', description: 'Bright dots, more numerous than on examination'}},
      },
      {
        type: 'blotHemorrhages',
        region: {center: {x: 2, y: 0}, innerRadius: 1.5, radius: 4.5},
        count: 14,
        sizeRange: [0.18, 0.6],
        labels: {
          spot: {text: 'Blocked fluorescence', description: 'Blood is blacker than nonperfusion and hides the choroid'},
        },
      },
    ],
  },
];
