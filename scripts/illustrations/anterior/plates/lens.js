import {addCorticalCataract} from '../lesions/corticalCataract.js';
import {addPseudoexfoliation} from '../lesions/pseudoexfoliation.js';
import {addSubcapsularCataract} from '../lesions/subcapsularCataract.js';
import {setAmbientLight} from '../optics/illumination.js';
import {addRedReflex} from '../optics/redReflex.js';
import {addSlitBeam} from '../optics/slitBeam.js';
import {CORNEA, IRIS, SLIT_LAMP} from './presets.js';

export const LENS_PLATES = [
  {
    id: 'plate-nuclear-cataract',
    base: {
      ...SLIT_LAMP,
      seed: 29,
      view: IRIS,
      skinTone: 'light',
      irisColor: 'gray',
      pupilDiameter: 7.8,
      reflex: {x: -3.1, y: -0.4, scale: 0.45},
    },
    lesions: [
      [addSlitBeam, {entryX: -5.2, width: 0.24, ambient: 0.09, stromalScatter: 0.7, hasNuclearSclerosis: true}],
    ],
    labels: {
      nucleus: ['Sclerotic nucleus', 'The core of the lens is hazy and yellow-brown'],
      anteriorCortex: ['Anterior cortex', 'A clearer gray layer behind the bright line of the capsule'],
      cornealSection: ['Corneal section', 'The beam crosses the cornea, then the dark anterior chamber'],
    },
  },
  {
    id: 'plate-cortical-cataract',
    isLeftEye: true,
    base: {...SLIT_LAMP, seed: 10, view: CORNEA, skinTone: 'dark', irisColor: 'darkBrown', pupilDiameter: 7.8},
    lesions: [[addCorticalCataract, {spokeCount: 27}]],
    labels: {
      spoke: ['Cortical spoke', 'A white wedge with its base at the lens equator'],
      visualAxis: ['Spared visual axis', 'Acuity stays good until the spokes reach the center'],
    },
  },
  {
    id: 'plate-posterior-subcapsular-cataract',
    base: {
      ...SLIT_LAMP,
      seed: 30,
      view: IRIS,
      skinTone: 'olive',
      irisColor: 'green',
      pupilDiameter: 8,
      reflex: {x: -3.1, y: -0.5, scale: 0.5},
    },
    lesions: [
      [setAmbientLight, {ambient: 0.07}],
      [addRedReflex, {brightness: 0.85}],
      [addSubcapsularCataract, {center: {x: 0.2, y: 0.15}, radius: 1.75}],
    ],
    labels: {
      plaque: ['Subcapsular plaque', 'A dark, granular shadow on the visual axis'],
      vacuole: ['Vacuoles', 'Tiny bubbles at the edge of the plaque'],
      redReflex: ['Red reflex', 'Even and bright through the clear peripheral lens'],
    },
  },
  {
    id: 'plate-pseudoexfoliation',
    isLeftEye: true,
    base: {
      ...SLIT_LAMP,
      seed: 31,
      view: IRIS,
      skinTone: 'light',
      irisColor: 'blue',
      pupilDiameter: 7,
      reflex: {x: -2.6, y: -3.1, scale: 0.8},
    },
    lesions: [[addPseudoexfoliation]],
    labels: {
      centralDisc: ['Central disc', 'A faint gray sheet about the size of the smallest pupil'],
      clearZone: ['Clear zone', 'Rubbed clean by the moving iris'],
      granularZone: ['Peripheral zone', 'A frosted band with radial clefts, seen only after dilation'],
      flake: ['Flakes', 'White, dandruff-like material on the pupil margin'],
    },
  },
];
