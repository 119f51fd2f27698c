import {addCystoidSpaces} from '../lesions/cystoidSpaces.js';
import {addDeposits} from '../lesions/deposits.js';
import {addGeographicAtrophy, addPhotoreceptorLoss} from '../lesions/outerAtrophy.js';
import {addSubretinalFluid, addSubretinalMaterial} from '../lesions/subretinal.js';
import {addRpeElevation} from '../lesions/subRpe.js';

export const DEGENERATION_PLATES = [
  {
    id: 'plate-oct-drusen',
    base: {tilt: 0.006, choroidScale: 0.8},
    lesions: [
      {
        apply: addRpeElevation,
        content: 'drusen',
        mounds: [
          {centerX: -2.2, radius: 0.12, height: 0.026},
          {centerX: -1.6, radius: 0.22, height: 0.06},
          {centerX: -0.85, radius: 0.37, height: 0.105},
          {centerX: -0.42, radius: 0.26, height: 0.052},
          {centerX: 0.05, radius: 0.24, height: 0.04},
          {centerX: 0.88, radius: 0.33, height: 0.088},
          {centerX: 1.48, radius: 0.15, height: 0.036},
          {centerX: 2.25, radius: 0.1, height: 0.02},
        ],
        labels: {
          content: {text: 'Confluent soft drusen', description: 'Mounds of evenly gray material beneath the RPE.'},
        },
      },
      {
        apply: addDeposits,
        layerName: 'outerNuclear',
        span: [0.78, 1],
        fractions: [0.1, 0.8],
        count: 3,
        radii: [0.022, 0.028],
        labels: {
          deposit: {
            text: 'Hyperreflective foci',
            description: 'Migrated pigment over a druse, a risk for progression.',
          },
        },
      },
    ],
    layerLabels: [
      {
        text: 'Elevated RPE',
        description: 'The bright band undulates over each deposit.',
        layerName: 'pigmentEpithelium',
        x: -1.6,
      },
      {
        text: 'Bruch membrane',
        description: 'A thin, flat line, visible where the RPE is lifted.',
        layerName: 'bruchMembrane',
        x: 0.9,
      },
    ],
  },
  {
    id: 'plate-oct-pigment-epithelial-detachment',
    base: {tilt: -0.005, bruchDepth: 0.8},
    lesions: [
      {
        apply: addRpeElevation,
        content: 'serous',
        mounds: [{centerX: -0.2, radius: 1.05, height: 0.31}],
        labels: {
          elevatedRpe: {text: 'Detached RPE', description: 'The bright band forms a smooth, steep-sided dome.'},
          content: {text: 'Sub-RPE fluid', description: 'Uniformly dark contents indicate a serous detachment.'},
        },
      },
    ],
    layerLabels: [
      {
        text: 'Bruch membrane',
        description: 'A thin line that stays flat beneath the dome.',
        layerName: 'bruchMembrane',
        x: 0.3,
      },
    ],
  },
  {
    id: 'plate-oct-neovascular-amd',
    base: {tilt: 0.004, bruchDepth: 0.82, choroidScale: 0.68},
    lesions: [
      {
        apply: addRpeElevation,
        content: 'fibrovascular',
        mounds: [
          {centerX: -2.3, radius: 0.14, height: 0.035},
          {centerX: -1.05, radius: 0.68, height: 0.17},
          {centerX: -0.1, radius: 0.6, height: 0.075},
          {centerX: 0.55, radius: 0.3, height: 0.035},
          {centerX: 2.35, radius: 0.13, height: 0.035},
        ],
        labels: {
          content: {text: 'Fibrovascular PED', description: 'Irregular RPE elevation with mixed gray contents.'},
        },
      },
      {
        apply: addSubretinalMaterial,
        centerX: 0.02,
        radius: 0.72,
        height: 0.125,
        labels: {
          material: {
            text: 'Subretinal hyperreflective material',
            description: 'New vessels, fibrin or blood above the RPE.',
          },
        },
      },
      {
        apply: addSubretinalFluid,
        centerX: 1.08,
        radius: 0.9,
        height: 0.125,
        elongation: 0.012,
        labels: {
          fluid: {text: 'Subretinal fluid', description: 'A dark space above the RPE, a sign of active leakage.'},
        },
      },
      {
        apply: addCystoidSpaces,
        layerName: 'innerNuclear',
        span: [-1.25, -0.3],
        peakX: -0.55,
        height: 0.07,
        maxWidth: 0.2,
        labels: {cyst: {text: 'Intraretinal fluid', description: 'Cysts over the lesion predict poorer vision.'}},
      },
      {
        apply: addDeposits,
        layerName: 'outerNuclear',
        span: [-1.5, 1.4],
        fractions: [0, 0.8],
        count: 9,
        radii: [0.01, 0.022],
      },
    ],
  },
  {
    id: 'plate-oct-geographic-atrophy',
    base: {tilt: -0.004, bruchDepth: 0.68, choroidScale: 0.55},
    lesions: [
      {
        apply: addRpeElevation,
        content: 'drusen',
        mounds: [
          {centerX: -2.2, radius: 0.22, height: 0.055},
          {centerX: 1.6, radius: 0.19, height: 0.042},
          {centerX: 2.25, radius: 0.11, height: 0.03},
        ],
        labels: {content: {text: 'Soft drusen', description: 'Deposits beside the atrophy point to AMD as the cause.'}},
      },
      {
        apply: addGeographicAtrophy,
        spans: [[-1.5, 1.05]],
        labels: {
          rpeEdge: {text: 'Edge of the RPE', description: 'The thick band ends; only Bruch membrane continues.'},
        },
      },
    ],
    layerLabels: [
      {
        text: 'Outer retinal loss',
        description: 'Without photoreceptors, the inner layers subside.',
        layerName: 'outerNuclear',
        x: 0.6,
      },
      {
        text: 'Hypertransmission',
        description: 'More light reaches the choroid where the RPE is missing.',
        layerName: 'choroid',
        x: -0.4,
        fraction: 1,
      },
    ],
  },
  {
    id: 'plate-oct-hydroxychloroquine',
    base: {tilt: 0.003, bruchDepth: 0.68, choroidScale: 0.9},
    lesions: [
      {
        apply: addPhotoreceptorLoss,
        spans: [
          [-1.65, -0.52],
          [0.54, 1.5],
        ],
        nuclearLoss: 0.66,
      },
    ],
    layerLabels: [
      {
        text: 'Parafoveal ellipsoid zone loss',
        description: 'The bright line is missing on both sides of the fovea.',
        layerName: 'ellipsoidZone',
        x: -1.1,
      },
      {
        text: 'Spared foveal island',
        description: 'Intact central outer layers form the “flying saucer”.',
        layerName: 'ellipsoidZone',
        x: 0,
      },
      {
        text: 'Thin outer nuclear layer',
        description: 'The inner layers sink toward the RPE.',
        layerName: 'outerNuclear',
        x: 1,
      },
      {
        text: 'Intact perifovea',
        description: 'The outer bands return beyond the ring of damage.',
        layerName: 'ellipsoidZone',
        x: 2.25,
      },
    ],
  },
];
