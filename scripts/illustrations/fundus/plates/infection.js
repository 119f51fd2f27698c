export const INFECTION_PLATES = [
  {
    id: 'plate-toxoplasmosis',
    eye: 'OS',
    seed: 1311,
    base: {field: {center: {x: 1, y: -0.6}, radius: 6.4}, pigmentation: 'dark', trunkLayout: 'narrow'},
    lesions: [
      {
        type: 'focalRetinitis',
        lobes: [
          {x: 0.1, y: -2.2, radius: 0.72},
          {x: 0.5, y: -1.95, radius: 0.5},
        ],
        labels: {
          focus: {text: 'Active retinitis', description: 'A fluffy white focus, like a headlight in fog'},
          haze: {text: 'Vitritis', description: 'Vitreous cells blur the vessels near the focus'},
        },
      },
      {
        type: 'chorioretinalScar',
        lobes: [
          {x: -1.6, y: -2.1, radius: 0.95},
          {x: -1.2, y: -2.7, radius: 0.55},
        ],
        labels: {scar: {text: 'Old pigmented scar', description: 'The infection reactivates at its edge'}},
      },
      {type: 'chorioretinalScar', lobes: [{x: -2.9, y: -0.9, radius: 0.25}]},
      {type: 'sheathing', center: {x: 1.2, y: -3.1}, radius: 2.2},
    ],
  },
  {
    id: 'plate-cmv-retinitis',
    eye: 'OD',
    seed: 1322,
    base: {mirrorTrunks: true, field: {center: {x: 0.9, y: 0.7}, radius: 7}, nerveFiberSheen: 0.5},
    lesions: [
      {
        type: 'necrotizingRetinitis',
        lobes: [
          {x: 3.2, y: 2.4, radius: 0.8},
          {x: 1.9, y: 3.5, radius: 1.2},
          {x: 0.2, y: 4.1, radius: 1.55},
          {x: -1.4, y: 5.4, radius: 1.6},
          {x: -3.8, y: 4.6, radius: 1.6},
          {x: -2, y: 3.5, radius: 1.4},
        ],
        labels: {
          necrosis: {text: 'Retinal necrosis', description: 'Dense white retina that spreads along an arcade'},
          hemorrhage: {text: 'Hemorrhage', description: 'Blood mixed through the white, necrotic retina'},
          satellites: {text: 'Granular border', description: 'Small white satellites mark the advancing edge'},
        },
      },
      {
        type: 'sheathing',
        center: {x: 4.4, y: 3},
        radius: 2.8,
        labelTarget: {x: 5.6, y: 2.4},
        labels: {cuff: {text: 'Vascular sheathing', description: 'White cuffs along the nearby vessels'}},
      },
    ],
  },
];
