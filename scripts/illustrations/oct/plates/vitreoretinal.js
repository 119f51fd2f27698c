import {addCystoidSpaces} from '../lesions/cystoidSpaces.js';
import {addLamellarHole, addMacularHole} from '../lesions/holes.js';
import {addRetinalDetachment} from '../lesions/subretinal.js';
import {addEpiretinalMembrane, addVitreomacularTraction} from '../lesions/traction.js';

export const VITREORETINAL_PLATES = [
  {
    id: 'plate-oct-epiretinal-membrane',
    base: {tilt: 0.005, bruchDepth: 0.78, choroidScale: 0.85},
    lesions: [
      {
        apply: addEpiretinalMembrane,
        span: [-2.6, 2.3],
        foldDepth: 0.045,
        labels: {
          membrane: {text: 'Epiretinal membrane', description: 'A taut, bright line on the retinal surface.'},
          fold: {text: 'Inner retinal folds', description: 'The surface wrinkles, leaving gaps under the membrane.'},
        },
      },
    ],
    layerLabels: [
      {
        text: 'Lost foveal pit',
        description: 'The inner layers are dragged across the center.',
        layerName: 'nerveFiber',
        x: 0,
      },
      {
        text: 'Stretched outer nuclear layer',
        description: 'Traction pulls the dark band into a peak.',
        layerName: 'outerNuclear',
        x: 0,
        fraction: 0.6,
      },
    ],
  },
  {
    id: 'plate-oct-vitreomacular-traction',
    base: {tilt: -0.004, bruchDepth: 0.84, choroidScale: 0.8},
    lesions: [
      {
        apply: addCystoidSpaces,
        layerName: 'outerPlexiform',
        span: [-0.75, 0.7],
        peakX: -0.12,
        height: 0.11,
        maxWidth: 0.56,
        labels: {cyst: {text: 'Foveal pseudocyst', description: 'Traction splits the inner fovea.'}},
      },
      {
        apply: addVitreomacularTraction,
        adhesionRadius: 0.3,
        fovealThickness: 0.46,
        labels: {
          hyaloid: {text: 'Posterior hyaloid', description: 'Detached on both sides, it converges on the fovea.'},
          adhesion: {text: 'Focal attachment', description: 'The vitreous pulls the foveal surface into a peak.'},
        },
      },
    ],
    layerLabels: [
      {
        text: 'Intact outer retina',
        description: 'Continuous outer bands rule out a full-thickness hole.',
        layerName: 'ellipsoidZone',
        x: 0,
      },
    ],
  },
  {
    id: 'plate-oct-macular-hole',
    base: {tilt: -0.004, bruchDepth: 0.82, choroidScale: 0.8},
    lesions: [
      {
        apply: addCystoidSpaces,
        layerName: 'outerNuclear',
        span: [-1.3, -0.38],
        peakX: -0.56,
        height: 0.125,
        maxWidth: 0.24,
        labels: {cyst: {text: 'Cysts in the edge', description: 'Hydration thickens and lifts the rim of the hole.'}},
      },
      {
        apply: addCystoidSpaces,
        layerName: 'outerNuclear',
        span: [0.36, 1.2],
        peakX: 0.48,
        height: 0.115,
        maxWidth: 0.22,
      },
      {
        apply: addCystoidSpaces,
        layerName: 'innerNuclear',
        span: [-1.15, -0.48],
        peakX: -0.6,
        height: 0.045,
        maxWidth: 0.12,
      },
      {
        apply: addCystoidSpaces,
        layerName: 'innerNuclear',
        span: [0.45, 0.95],
        peakX: 0.58,
        height: 0.035,
        maxWidth: 0.11,
      },
      // Listed last because it tapers the layers that the cysts have thickened.
      {
        apply: addMacularHole,
        minDiameter: 0.42,
        baseDiameter: 1.4,
        labels: {
          hole: {text: 'Full-thickness defect', description: 'Every layer is interrupted, down to bare RPE.'},
          operculum: {text: 'Operculum', description: 'Foveal tissue on the detached posterior hyaloid.'},
        },
      },
    ],
    layerLabels: [
      {
        text: 'Hypertransmission',
        description: 'A bright column in the choroid beneath the hole.',
        layerName: 'choroid',
        x: 0,
      },
    ],
  },
  {
    id: 'plate-oct-lamellar-hole',
    base: {tilt: 0.004, bruchDepth: 0.74, choroidScale: 0.8},
    lesions: [
      {
        apply: addLamellarHole,
        cavityOutline: [
          [-0.9, 0.46],
          [-0.5, 0.36],
          [-0.22, 0.315],
          [-0.16, 0.235],
          [-0.32, 0.19],
          [-0.55, 0.2],
          [-0.82, 0.185],
          [-0.72, 0.145],
          [-0.44, 0.13],
          [-0.24, 0.1],
          [-0.11, 0.11],
          [-0.05, 0.155],
          [0.07, 0.15],
          [0.13, 0.1],
          [0.34, 0.115],
          [0.58, 0.14],
          [0.56, 0.175],
          [0.36, 0.18],
          [0.27, 0.225],
          [0.33, 0.31],
          [0.6, 0.37],
          [0.9, 0.46],
        ],
        labels: {
          opening: {text: 'Irregular foveal contour', description: 'Inner tissue is missing from a steep-walled pit.'},
          cavitation: {text: 'Undermined edge', description: 'A rounded cavity extends beneath the inner retina.'},
          proliferation: {
            text: 'Epiretinal proliferation',
            description: 'Thick, gray tissue that does not wrinkle the surface.',
          },
        },
      },
    ],
    layerLabels: [
      {
        text: 'Remaining outer retina',
        description: 'Tissue still covers the RPE, though its bands are disrupted.',
        layerName: 'myoidZone',
        x: 0.05,
      },
    ],
  },
  {
    id: 'plate-oct-macula-off-detachment',
    base: {tilt: -0.014, bruchDepth: 0.94, curvature: 0.004, choroidScale: 0.75},
    lesions: [
      {
        apply: addCystoidSpaces,
        layerName: 'innerNuclear',
        span: [-2.8, -0.5],
        peakX: -1.2,
        height: 0.03,
        maxWidth: 0.14,
        labels: {cyst: {text: 'Intraretinal cysts', description: 'The detached retina swells with fluid.'}},
      },
      {
        apply: addRetinalDetachment,
        edgeX: 2.25,
        width: 4.1,
        height: 0.47,
        corrugationHeight: 0.075,
        labels: {
          fluid: {text: 'Subretinal fluid', description: 'A deep space between the retina and the flat RPE.'},
          corrugation: {
            text: 'Outer retinal corrugations',
            description: 'Folds typical of an acute rhegmatogenous detachment.',
          },
          attachedRetina: {text: 'Attached retina', description: 'The detachment ends nasal to the fovea.'},
        },
      },
    ],
    layerLabels: [
      {
        text: 'Detached fovea',
        description: 'Fluid beneath the pit makes this macula-off.',
        layerName: 'outerNuclear',
        x: 0,
      },
    ],
  },
];
