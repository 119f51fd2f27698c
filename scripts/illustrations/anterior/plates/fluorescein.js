import {addAqueousLeak} from '../lesions/aqueousLeak.js';
import {addPunctateErosions} from '../lesions/cornealStaining.js';
import {addDendrite} from '../lesions/dendrite.js';
import {addAbrasion, addForeignBodyTracks, addPseudodendrites} from '../lesions/epithelialDefects.js';
import {addConjunctivalInjection} from '../lesions/hyperemia.js';
import {addTearBreakUp, addWateryDischarge} from '../lesions/tearFilm.js';
import {CORNEA, FLUORESCEIN, HELD_OPEN} from './presets.js';

export const FLUORESCEIN_PLATES = [
  {
    id: 'plate-corneal-abrasion',
    isLeftEye: true,
    base: {...FLUORESCEIN, seed: 32, skinTone: 'light', irisColor: 'blue', reflex: {x: -2.4, y: -2.4}},
    lesions: [
      [addConjunctivalInjection, {severity: 0.5}],
      [addWateryDischarge],
      [addAbrasion, {center: {x: 0.5, y: 1.2}, heading: -0.5, halfLength: 2.6, halfWidth: 1.5}],
    ],
    labels: {
      defect: ['Epithelial defect', 'A solid patch of green where the epithelium is missing'],
      defectEdge: ['Sharp border', 'Intact epithelium next to it takes up no dye'],
      flap: ['Loose edge', 'Dye seeps under a rolled flap of epithelium'],
    },
  },
  {
    id: 'plate-dendrite',
    base: {...FLUORESCEIN, seed: 12, skinTone: 'light', irisColor: 'green', reflex: {x: -2.4, y: -2.4}},
    lesions: [
      [addConjunctivalInjection, {severity: 0.5}],
      [addDendrite, {start: {x: -2.6, y: 2.4}, heading: -0.55, length: 7}],
    ],
    labels: {
      dendrite: ['Dendritic ulcer', 'A branching groove whose floor stains brightly'],
      terminalBulb: ['Terminal bulb', 'Each branch ends in a rounded swelling'],
    },
  },
  {
    id: 'plate-pseudodendrite',
    isLeftEye: true,
    base: {
      ...FLUORESCEIN,
      seed: 33,
      view: {...CORNEA, width: 16.5},
      skinTone: 'light',
      irisColor: 'hazel',
      lids: {...HELD_OPEN, skew: -0.5},
    },
    lesions: [
      [addConjunctivalInjection, {severity: 0.6}],
      [
        addPseudodendrites,
        {
          plaques: [
            {start: {x: 0.6, y: 3.9}, heading: -0.8, length: 5},
            {start: {x: -4, y: 0.8}, heading: 0.9, length: 2.6},
            {start: {x: 1.8, y: -3.2}, heading: 0.6, length: 1.5},
          ],
        },
      ],
    ],
    labels: {
      pseudodendrite: ['Pseudodendrite', 'A raised, stuck-on plaque with dull, patchy staining'],
      taperedEnd: ['Tapered end', 'The tips fade out with no terminal bulb'],
      secondPlaque: ['Further plaques', 'Often small, multiple and peripheral'],
    },
  },
  {
    id: 'plate-punctate-erosions',
    isLeftEye: true,
    base: {...FLUORESCEIN, seed: 34, skinTone: 'olive', irisColor: 'green', lids: {...HELD_OPEN, skew: 0.5}},
    lesions: [
      [addConjunctivalInjection, {severity: 0.25}],
      [addPunctateErosions, {count: 1100, centerY: 3.2, halfHeight: 1.05}],
    ],
    labels: {
      erosion: ['Punctate erosions', 'Pinpoint dots of damaged surface cells'],
      nasalCluster: ['Inferior band', 'Marks the strip that the lids leave exposed'],
      superiorCornea: ['Spared upper cornea', 'Stays covered by the upper lid'],
    },
  },
  {
    id: 'plate-tear-breakup',
    base: {...FLUORESCEIN, seed: 13, skinTone: 'light', irisColor: 'green'},
    lesions: [
      [
        addTearBreakUp,
        {
          drySpots: [
            {x: 1.2, y: 3, radiusX: 0.75, radiusY: 0.65},
            {x: -2.2, y: 2.6, radiusX: 0.28, radiusY: 1.2},
            {x: 0.6, y: 2.1, radiusX: 0.2, radiusY: 1.4},
            {x: 1.8, y: 2.3, radiusX: 0.2, radiusY: 0.9},
            {x: 2.6, y: 2.9, radiusX: 0.25, radiusY: 0.35},
            {x: -0.5, y: 3.6, radiusX: 0.15, radiusY: 0.55},
            {x: -3.3, y: 1.7, radiusX: 0.12, radiusY: 0.3},
            {x: 2.9, y: 0.9, radiusX: 0.11, radiusY: 0.3},
          ],
        },
      ],
    ],
    labels: {
      drySpot: ['Dry spot', 'A dark gap that widens while the eye stays open'],
      dryStreak: ['Line break', 'A vertical streak on the lower cornea'],
      superiorCornea: ['Intact tear film', 'An even green layer'],
    },
  },
  {
    id: 'plate-foreign-body-tracks',
    base: {
      ...FLUORESCEIN,
      seed: 35,
      view: {centerX: 0, centerY: -0.3, width: 19},
      skinTone: 'light',
      irisColor: 'gray',
      reflex: {x: -2.9, y: -1.2},
    },
    lesions: [
      [addConjunctivalInjection, {severity: 0.5}],
      [addWateryDischarge],
      [addForeignBodyTracks, {centerX: 1, count: 38}],
    ],
    labels: {
      tracks: ['Vertical scratches', 'Each blink draws another fine line'],
      overlyingLid: ['Upper lid', 'The foreign body lies under it, above the tracks'],
      inferiorCornea: ['Spared lower cornea', 'Beyond the reach of the foreign body'],
    },
  },
  {
    id: 'plate-seidel-sign',
    base: {...FLUORESCEIN, seed: 36, skinTone: 'olive', irisColor: 'gray', reflex: {x: -2.8, y: -2.2}},
    lesions: [
      [addConjunctivalInjection, {severity: 0.6}],
      [addAqueousLeak, {wound: {x: 1.4, y: -1.3}}],
    ],
    labels: {
      wound: ['Leak', 'Clear aqueous escapes from a full-thickness wound'],
      stream: ['Stream of diluted dye', 'Turns bright green as it runs down the cornea'],
      dyePatch: ['Concentrated dye', 'Stays dark orange until it is diluted'],
    },
  },
];
