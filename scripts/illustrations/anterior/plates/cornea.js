import {addHypopyon} from '../lesions/anteriorChamber.js';
import {addArcus, addBandKeratopathy} from '../lesions/cornealDeposits.js';
import {addCornealEdema} from '../lesions/cornealEdema.js';
import {addCiliaryFlush, addConjunctivalInjection} from '../lesions/hyperemia.js';
import {addKeraticPrecipitates} from '../lesions/keraticPrecipitates.js';
import {addCornealUlcer, addRingInfiltrate} from '../lesions/keratitis.js';
import {addLidErythema} from '../lesions/lidErythema.js';
import {addSlitBeam} from '../optics/slitBeam.js';
import {CORNEA, HELD_OPEN, SLIT_LAMP} from './presets.js';

export const CORNEA_PLATES = [
  {
    id: 'plate-corneal-ulcer',
    base: {...SLIT_LAMP, seed: 6, skinTone: 'olive', irisColor: 'brown', reflex: {x: -2.3, y: -2}},
    lesions: [
      [addConjunctivalInjection, {severity: 1}],
      [addCiliaryFlush, {severity: 0.9}],
      [addLidErythema, {severity: 0.5}],
      [addCornealEdema, {severity: 0.25}],
      [addCornealUlcer, {center: {x: 1.1, y: 0.6}, radius: 1.95}],
      [addHypopyon, {height: 1.5}],
    ],
    labels: {
      infiltrate: ['Stromal infiltrate', 'Dense and yellow-white, hiding the iris behind it'],
      infiltrateHalo: ['Stromal edema', 'A gray halo around the infiltrate'],
      hypopyon: ['Hypopyon', 'White cells settled into a flat-topped layer'],
      injection: ['Intense injection', 'Both conjunctival and ciliary vessels are dilated'],
    },
  },
  {
    id: 'plate-ring-infiltrate',
    isLeftEye: true,
    base: {
      ...SLIT_LAMP,
      seed: 22,
      view: CORNEA,
      skinTone: 'light',
      irisColor: 'brown',
      pupilDiameter: 3,
      reflex: {x: -2.9, y: -2.9, scale: 0.8},
    },
    lesions: [
      [addConjunctivalInjection, {severity: 0.7}],
      [addCiliaryFlush, {severity: 1}],
      [addCornealEdema, {severity: 0.18}],
      [addRingInfiltrate, {center: {x: -0.3, y: 0.45}, radius: 3, nerveClockHours: [1.7, 2.7]}],
    ],
    labels: {
      ring: ['Ring infiltrate', 'A gray-white circle of inflammatory cells in the stroma'],
      ringCenter: ['Hazy center', 'Less dense than the ring around it'],
      perineuritis: ['Radial perineuritis', 'A line of infiltrate along a corneal nerve'],
      ciliaryFlush: ['Ciliary flush', 'Deep redness all around the cornea'],
    },
  },
  {
    id: 'plate-arcus',
    base: {
      ...SLIT_LAMP,
      seed: 23,
      skinTone: 'brown',
      irisColor: 'brown',
      pupilDiameter: 3,
      reflex: {x: -1.2, y: -1.9},
      lids: {...HELD_OPEN, skew: -0.5},
    },
    lesions: [[addArcus]],
    labels: {
      arcus: ['Arcus', 'A gray-white ring with a sharp outer and a soft inner edge'],
      lucidInterval: ['Lucid interval', 'A strip of clear cornea between the ring and the limbus'],
      pupil: ['Clear center', 'The visual axis is never involved'],
    },
  },
  {
    id: 'plate-band-keratopathy',
    isLeftEye: true,
    base: {
      ...SLIT_LAMP,
      seed: 24,
      skinTone: 'olive',
      irisColor: 'brown',
      reflex: {x: -1.5, y: -2.4},
      lids: {skew: 0.6, creaseDepth: 0.3},
    },
    lesions: [[addConjunctivalInjection, {severity: 0.15}], [addBandKeratopathy]],
    labels: {
      calciumBand: ['Calcium band', 'A chalky plaque across the exposed cornea, densest at its ends'],
      bandHole: ['Clear holes', 'Gaps attributed to nerves passing through Bowman layer'],
      lucidInterval: ['Lucid interval', 'The band stops just short of the limbus'],
    },
  },
  {
    id: 'plate-keratic-precipitates',
    base: {
      ...SLIT_LAMP,
      seed: 25,
      view: {centerX: 0, centerY: 0.7, width: 15.5},
      skinTone: 'dark',
      irisColor: 'darkBrown',
      pupilDiameter: 5.4,
      reflex: {x: -3, y: -0.6, scale: 0.6},
    },
    lesions: [
      [addCiliaryFlush, {severity: 0.7}],
      [addKeraticPrecipitates, {count: 210}],
      [addSlitBeam, {entryX: -1.35, width: 1.5, ambient: 0.3, stromalScatter: 0.07, flare: 0.02, cellCount: 240}],
    ],
    labels: {
      precipitate: ['Mutton-fat precipitates', 'Large, greasy clumps on the lower corneal endothelium'],
      chamberBeam: ['Cells and flare', 'Specks in a smoky beam, seen against the pupil'],
      cornealSection: ['Beam on the cornea', 'The upper cornea is free of deposits'],
    },
  },
];
