import {addHyphema} from '../lesions/anteriorChamber.js';
import {addCornealEdema} from '../lesions/cornealEdema.js';
import {addSubconjunctivalHemorrhage} from '../lesions/hemorrhage.js';
import {addCiliaryFlush, addConjunctivalInjection} from '../lesions/hyperemia.js';
import {addIrisProlapse} from '../lesions/irisProlapse.js';
import {addLidErythema} from '../lesions/lidErythema.js';
import {addMidDilatedPupil, addPosteriorSynechiae} from '../lesions/pupil.js';
import {addRubeosis} from '../lesions/rubeosis.js';
import {addSlitBeam} from '../optics/slitBeam.js';
import {ANTERIOR_SEGMENT, CORNEA, HELD_OPEN, IRIS, SLIT_LAMP} from './presets.js';

export const CHAMBER_PLATES = [
  {
    id: 'plate-ciliary-flush',
    isLeftEye: true,
    base: {
      ...SLIT_LAMP,
      seed: 26,
      view: {...ANTERIOR_SEGMENT, width: 26},
      skinTone: 'light',
      irisColor: 'hazel',
      pupilDiameter: 2.3,
      lids: {...HELD_OPEN, upperRetraction: 1.1, lowerRetraction: 1.3, skew: 0.3},
    },
    lesions: [
      [addConjunctivalInjection, {severity: 0.12}],
      [addCiliaryFlush, {severity: 1.3}],
    ],
    labels: {
      ciliaryFlush: ['Ciliary flush', 'A violet-red ring of fine radial vessels at the limbus'],
      peripheralConjunctiva: ['Paler periphery', 'Redness fades with distance from the cornea'],
      pupil: ['Small pupil', 'The inflamed sphincter is in spasm'],
    },
  },
  {
    id: 'plate-hyphema',
    base: {...SLIT_LAMP, seed: 7, skinTone: 'light', irisColor: 'blue'},
    lesions: [
      [addConjunctivalInjection, {severity: 0.4}],
      [addCiliaryFlush, {severity: 0.35}],
      [addHyphema, {height: 2.9}],
    ],
    labels: {
      hyphema: ['Layered blood', 'Dark red blood hides the lower iris'],
      fluidLevel: ['Fluid level', 'A flat top, with a haze of unsettled red cells above it'],
      injection: ['Mild injection', 'The surface is inflamed after the blow'],
    },
  },
  {
    id: 'plate-posterior-synechiae',
    base: {
      ...SLIT_LAMP,
      seed: 8,
      view: CORNEA,
      skinTone: 'light',
      irisColor: 'green',
      pupilDiameter: 7,
      reflex: {x: -2.6, y: -2.6},
    },
    lesions: [
      [addConjunctivalInjection, {severity: 0.25}],
      [addCiliaryFlush, {severity: 0.8}],
      [addPosteriorSynechiae, {clockHours: [1.4, 4.4, 8.1]}],
    ],
    labels: {
      synechia: ['Posterior synechia', 'The pupil margin is stuck to the lens here'],
      freeMargin: ['Free pupil margin', 'Dilates between the adhesions, giving a scalloped pupil'],
      lensPigment: ['Pigment on the lens', 'Left behind where adhesions have broken'],
      ciliaryFlush: ['Ciliary flush', 'Suggests that the uveitis is active'],
    },
  },
  {
    id: 'plate-acute-angle-closure',
    isLeftEye: true,
    base: {
      ...SLIT_LAMP,
      seed: 9,
      skinTone: 'olive',
      irisColor: 'brown',
      reflex: {x: -0.8, y: -2.2},
      lids: {...HELD_OPEN, skew: 0.6, creaseDepth: 0.25},
    },
    lesions: [
      [addConjunctivalInjection, {severity: 0.9}],
      [addCiliaryFlush, {severity: 1}],
      [addLidErythema, {severity: 0.3}],
      [addMidDilatedPupil, {diameter: 5.4}],
      [addCornealEdema, {severity: 0.55}],
      [
        addSlitBeam,
        {entryX: -5.1, width: 0.22, ambient: 1, stromalScatter: 0.45, chamber: {depth: 1.3, closureRadius: 5.2}},
      ],
    ],
    labels: {
      pupil: ['Mid-dilated pupil', 'Vertically oval and unreactive to light'],
      iris: ['Corneal edema', 'A steamy haze blurs the iris and the light reflex'],
      peripheralChamber: ['Shallow chamber', 'The beams on the cornea and the iris meet in the periphery'],
      ciliaryFlush: ['Ciliary flush', 'Congested vessels all around the limbus'],
    },
  },
  {
    id: 'plate-iris-neovascularization',
    isLeftEye: true,
    base: {
      ...SLIT_LAMP,
      seed: 27,
      view: IRIS,
      skinTone: 'light',
      irisColor: 'gray',
      pupilDiameter: 3.8,
      reflex: {x: -2.6, y: -2.5, scale: 0.8},
    },
    lesions: [[addConjunctivalInjection, {severity: 0.35}], [addCiliaryFlush, {severity: 0.5}], [addRubeosis]],
    labels: {
      tufts: ['Pupillary tufts', 'Fine red loops at the margin, usually the first sign'],
      newVessel: ['New vessels', 'Wander over the surface instead of running radially in the stroma'],
      ectropionUveae: ['Ectropion uveae', 'Pigment epithelium pulled onto the front of the iris'],
    },
  },
  {
    id: 'plate-peaked-pupil',
    base: {
      ...SLIT_LAMP,
      seed: 28,
      skinTone: 'olive',
      irisColor: 'hazel',
      pupilDiameter: 3.5,
      reflex: {x: -1.2, y: -2.1},
      lids: {lowerRetraction: 0.5, skew: -0.5},
    },
    lesions: [
      [addConjunctivalInjection, {severity: 0.5}],
      [addCiliaryFlush, {severity: 0.5}],
      [addSubconjunctivalHemorrhage, {center: {x: -7, y: 4.9}, radiusX: 5.2, radiusY: 3.5}],
      [addIrisProlapse, {clockHour: 8}],
    ],
    labels: {
      pupilPeak: ['Peaked pupil', 'The teardrop points to the wound'],
      prolapse: ['Iris prolapse', 'A dark knuckle of iris plugs a laceration at the limbus'],
      hemorrhage: ['Subconjunctival hemorrhage', 'Can hide an extension of the wound into the sclera'],
    },
  },
];
