import {
  createAltitudinalDefect,
  createBundleDefect,
  createConstriction,
  createHomonymousHemianopia,
  createRingScotoma,
  createScotoma,
  createSuperiorQuadrantanopia,
  createTemporalHemianopia,
} from './defects.js';

const SUPERIOR = 1;
const INFERIOR = -1;
const RIGHT = 1;
const LEFT = -1;

export const VISUAL_FIELD_PLATES = [
  {
    id: 'plate-field-normal',
    eye: 'OD',
    patternName: '24-2',
    defects: [],
    labels: [
      {text: 'Fixation', description: 'Sensitivity peaks here, so the stipple is lightest.', x: 0, y: 0},
      {text: 'Blind spot', description: 'The optic disc, 15° temporal and just below the horizontal.', x: 15, y: -1.5},
      {text: 'Horizontal meridian', description: 'Nerve fiber bundle defects stop at its nasal half.', x: -24, y: 0},
      {text: 'Vertical meridian', description: 'Chiasmal and retrochiasmal defects stop at this line.', x: 0, y: 16},
      {text: 'Peripheral field', description: 'Sensitivity falls gently with distance from fixation.', x: -12, y: -17},
      {
        text: 'Pattern deviation',
        description: 'A small dot marks each point within normal limits.',
        plot: 'probability',
        x: -9,
        y: 9,
      },
    ],
  },
  {
    id: 'plate-field-nasal-step',
    eye: 'OD',
    patternName: '24-2',
    defects: [createBundleDefect({side: SUPERIOR, endEccentricities: [15.5, 40], arcDegrees: 42, loss: 26})],
    labels: [
      {
        text: 'Superior nasal step',
        description: 'Nasal loss that ends abruptly at the horizontal meridian.',
        x: -23,
        y: 4,
      },
      {
        text: 'Normal inferior field',
        description: 'The mirror-image points below the meridian are spared.',
        x: -18,
        y: -8,
      },
      {
        text: 'Cluster of abnormal points',
        description: 'Adjacent depressed points in one hemifield.',
        plot: 'probability',
        x: -21,
        y: 9,
      },
    ],
  },
  {
    id: 'plate-field-arcuate',
    eye: 'OD',
    patternName: '24-2',
    defects: [
      createBundleDefect({side: SUPERIOR, endEccentricities: [5, 26], loss: 26}),
      createBundleDefect({side: SUPERIOR, endEccentricities: [26, 40], arcDegrees: 42, loss: 22}),
      createScotoma({center: {temporalX: 14.5, y: 5.5}, radiusX: 4, radiusY: 5, softness: 0.5, loss: 24}),
    ],
    labels: [
      {text: 'Arcuate scotoma', description: 'Arches from the blind spot over fixation, 10° to 20° out.', x: -3, y: 13},
      {text: 'Nasal step', description: 'The arc widens nasally and stops at the horizontal meridian.', x: -22, y: 1},
      {text: 'Spared fixation', description: 'The papillomacular bundle is intact, so acuity is normal.', x: 0, y: 0},
      {text: 'Blind spot', description: 'The damaged bundle enters the disc at its inferior pole.', x: 15, y: -1.5},
    ],
  },
  {
    id: 'plate-field-advanced-constriction',
    eye: 'OD',
    patternName: '24-2',
    defects: [
      createConstriction({
        loss: 36,
        islands: [
          {center: {temporalX: 2, y: -1}, radiusX: 9, radiusY: 8, softness: 0.45, sparing: 0.92},
          {center: {temporalX: 24, y: -6}, radiusX: 7, radiusY: 10, softness: 0.6, sparing: 0.68},
        ],
      }),
      createBundleDefect({side: SUPERIOR, endEccentricities: [3, 40], arcDegrees: 120, loss: 20}),
    ],
    labels: [
      {text: 'Central island', description: 'Less than 10° of field remains around fixation.', x: 2, y: -2},
      {
        text: 'Merged arcuate defects',
        description: 'Dense superior and inferior loss encloses the center.',
        x: -11,
        y: 13,
      },
      {text: 'Temporal island', description: 'Fibers from the nasal retina are among the last to fail.', x: 21, y: -7},
      {
        text: 'Total deviation',
        description: 'Shown because pattern deviation misleads in severe loss.',
        plot: 'probability',
        x: -9,
        y: 15,
      },
    ],
  },
  {
    id: 'plate-field-altitudinal',
    eye: 'OS',
    patternName: '24-2',
    defects: [createAltitudinalDefect({side: INFERIOR, loss: 36})],
    labels: [
      {
        text: 'Inferior altitudinal defect',
        description: 'Dense loss on both sides of the vertical meridian.',
        x: 5,
        y: -14,
      },
      {text: 'Horizontal border', description: 'A sharp edge that runs through fixation.', x: 17, y: 0},
      {text: 'Spared superior field', description: 'The inferior half of the disc still functions.', x: -7, y: 13},
    ],
  },
  {
    id: 'plate-field-cecocentral',
    eye: 'OD',
    patternName: '24-2',
    defects: [createScotoma({center: {temporalX: 4, y: -0.3}, radiusX: 12.5, radiusY: 7.8, softness: 0.4, loss: 29})],
    labels: [
      {text: 'Central loss', description: 'The scotoma covers fixation, so acuity and color vision fall.', x: 0, y: 0},
      {text: 'Blind spot', description: 'Joined to the central loss along the papillomacular bundle.', x: 15, y: -1.5},
      {text: 'Full periphery', description: 'The arcuate and nasal fibers are spared.', x: -14, y: 13},
    ],
  },
  {
    id: 'plate-field-enlarged-blind-spot',
    eye: 'OD',
    patternName: '24-2',
    defects: [createScotoma({center: {temporalX: 15, y: -1.5}, radiusX: 6.3, radiusY: 9.4, softness: 0.4, loss: 38})],
    labels: [
      {text: 'Enlarged blind spot', description: 'More than twice its normal size of about 5° by 7°.', x: 15, y: -2},
      {text: 'Spared fixation', description: 'Normal field separates the scotoma from the center.', x: 0, y: 0},
      {
        text: 'Depressed neighboring points',
        description: 'Abnormal points surround the blind spot.',
        plot: 'probability',
        x: 15,
        y: -9,
      },
    ],
  },
  {
    id: 'plate-field-bitemporal-hemianopia',
    eye: 'OU',
    patternName: '24-2',
    defects: [createTemporalHemianopia({superiorLoss: 37, inferiorLoss: 15})],
    labels: [
      {
        text: 'Left temporal loss',
        description: 'Densest above, as with compression from below.',
        eye: 'OS',
        x: -13,
        y: 11,
      },
      {
        text: 'Right temporal loss',
        description: 'The mirror image of the defect in the left eye.',
        eye: 'OD',
        x: 13,
        y: 11,
      },
      {
        text: 'Vertical border',
        description: 'The loss stops at the vertical meridian in each eye.',
        eye: 'OD',
        x: 0,
        y: -13,
      },
      {
        text: 'Spared nasal field',
        description: 'Temporal retinal fibers do not cross in the chiasm.',
        eye: 'OS',
        x: 15,
        y: -7,
      },
    ],
  },
  {
    id: 'plate-field-homonymous-hemianopia',
    eye: 'OU',
    patternName: '24-2',
    defects: [createHomonymousHemianopia({side: RIGHT, loss: 50})],
    labels: [
      {text: 'Nasal loss, left eye', description: 'The right half of the field is missing.', eye: 'OS', x: 14, y: 9},
      {text: 'Temporal loss, right eye', description: 'The same side of space is missing.', eye: 'OD', x: 14, y: 9},
      {
        text: 'Vertical border',
        description: 'The loss stops at the vertical meridian in each eye.',
        eye: 'OD',
        x: 0,
        y: -14,
      },
      {
        text: 'Blind spot',
        description: 'Visible only in the eye whose temporal field is spared.',
        eye: 'OS',
        x: -15,
        y: -1.5,
      },
    ],
  },
  {
    id: 'plate-field-superior-quadrantanopia',
    eye: 'OU',
    patternName: '24-2',
    defects: [createSuperiorQuadrantanopia({side: LEFT, sectorDegrees: 74, loss: 38})],
    labels: [
      {
        text: 'Left superior loss',
        description: 'The same upper quadrant is missing in both eyes.',
        eye: 'OS',
        x: -10,
        y: 13,
      },
      {text: 'Vertical border', description: 'A sharp edge on the vertical meridian.', eye: 'OD', x: 0, y: 15},
      {
        text: 'Sloping lower border',
        description: 'The loss fades toward the horizontal meridian.',
        eye: 'OD',
        x: -20,
        y: 7,
      },
    ],
  },
  {
    id: 'plate-field-ring-scotoma',
    eye: 'OD',
    patternName: '10-2',
    defects: [createRingScotoma({eccentricities: [2.4, 6.2], superiorLoss: 30, inferiorLoss: 19})],
    labels: [
      {text: 'Ring scotoma', description: 'Loss 2° to 6° from fixation, densest superiorly.', x: -1.6, y: 4},
      {text: 'Central sparing', description: 'The fovea still sees, so acuity can be normal.', x: 0, y: 0},
      {text: 'Spared outer field', description: 'Sensitivity recovers beyond the parafovea.', x: 5, y: -6.5},
      {
        text: 'Ring of abnormal points',
        description: 'The 2° grid resolves what a 24-2 barely samples.',
        plot: 'probability',
        x: 3,
        y: 3,
      },
    ],
  },
];
