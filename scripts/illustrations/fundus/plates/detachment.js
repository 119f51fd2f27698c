export const DETACHMENT_PLATES = [
  {
    id: 'plate-retinal-detachment',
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
];
