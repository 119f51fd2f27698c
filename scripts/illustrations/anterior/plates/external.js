import {addChalazion} from '../lesions/chalazion.js';
import {addCollarettes} from '../lesions/collarettes.js';
import {addFollicles} from '../lesions/follicles.js';
import {addSubconjunctivalHemorrhage} from '../lesions/hemorrhage.js';
import {addConjunctivalInjection} from '../lesions/hyperemia.js';
import {addLidErythema} from '../lesions/lidErythema.js';
import {addLissamineStaining} from '../lesions/lissamineStaining.js';
import {addPterygium} from '../lesions/pterygium.js';
import {addWateryDischarge} from '../lesions/tearFilm.js';
import {HELD_OPEN, LID_MARGINS, NASAL_EYE, WHOLE_EYE} from './presets.js';

export const EXTERNAL_PLATES = [
  {
    id: 'plate-normal-eye',
    base: {seed: 1, view: WHOLE_EYE, skinTone: 'light', irisColor: 'blue'},
    labels: {
      pupil: ['Pupil', 'Round, black and nearly central'],
      iris: ['Iris', 'Fibers and crypts look sharp through a clear cornea'],
      limbus: ['Limbus', 'Where the clear cornea meets the white sclera'],
      caruncle: ['Caruncle', 'Pink mound at the inner canthus, beside the plica'],
      lowerLidMargin: ['Lid margin', 'Rests on the globe, with gland orifices behind the lashes'],
    },
  },
  {
    id: 'plate-normal-eye-dark-iris',
    isLeftEye: true,
    base: {seed: 2, view: WHOLE_EYE, skinTone: 'dark', irisColor: 'darkBrown', lids: {skew: 0.4}},
    labels: {
      iris: ['Brown iris', 'Dense pigment hides the fibers and gives a velvety surface'],
      pupil: ['Pupil', 'Round and black, with less contrast against the iris'],
      perilimbalConjunctiva: ['Limbal pigment', 'Flat, light brown and normal with a dark complexion'],
      nasalConjunctiva: ['Quiet conjunctiva', 'A few fine vessels over an off-white sclera'],
    },
  },
  {
    id: 'plate-conjunctival-injection',
    base: {
      seed: 3,
      view: {...WHOLE_EYE, centerY: 2},
      skinTone: 'olive',
      irisColor: 'hazel',
      lids: {upperRetraction: -0.5, lowerRetraction: 1.2, lowerEversion: 3.2},
    },
    lesions: [
      [addConjunctivalInjection, {severity: 1}],
      [addLidErythema, {severity: 0.5}],
      [addFollicles],
      [addWateryDischarge],
    ],
    labels: {
      injection: ['Conjunctival injection', 'Bright red, branching vessels that fade toward the limbus'],
      follicle: ['Follicles', 'Pale, smooth domes on the everted lower lid'],
      meniscus: ['Watery discharge', 'A high, clear tear meniscus without pus'],
      iris: ['Clear cornea', 'Iris detail is sharp and the pupil is normal'],
    },
  },
  {
    id: 'plate-subconjunctival-hemorrhage',
    isLeftEye: true,
    base: {
      seed: 4,
      view: WHOLE_EYE,
      skinTone: 'light',
      irisColor: 'gray',
      pupilDiameter: 3,
      reflex: {x: -1, y: -2.1},
      lids: {skew: -0.4},
    },
    lesions: [[addSubconjunctivalHemorrhage, {center: {x: -8, y: 2.6}, radiusX: 5.8, radiusY: 4.6}]],
    labels: {
      hemorrhage: ['Sheet of blood', 'Flat, solid red that hides the vessels and sclera'],
      limbus: ['Stops at the limbus', 'The conjunctiva is anchored here, so the cornea stays clear'],
      nasalConjunctiva: ['Quiet conjunctiva', 'White elsewhere, with no discharge'],
    },
  },
  {
    id: 'plate-pterygium',
    base: {seed: 5, view: NASAL_EYE, skinTone: 'brown', irisColor: 'brown', pupilDiameter: 3.2},
    lesions: [[addPterygium, {encroachment: 3}]],
    labels: {
      cap: ['Cap', 'Gray, avascular zone at the leading edge'],
      head: ['Head', 'Raised tissue that has crossed the limbus onto the cornea'],
      body: ['Body', 'Fleshy nasal wing with straightened vessels'],
    },
  },
  {
    id: 'plate-chalazion',
    isLeftEye: true,
    base: {
      seed: 21,
      view: {...WHOLE_EYE, centerY: -2},
      skinTone: 'olive',
      irisColor: 'brown',
      reflex: {x: -1.4, y: -0.9},
      lids: {upperRetraction: -2.3, skew: -0.4, creaseDepth: 0.3},
    },
    lesions: [[addChalazion, {center: {x: -2.6, y: -7.2}, radius: 3}]],
    labels: {
      nodule: ['Tarsal nodule', 'A smooth, round lump set back from the lashes'],
      upperLidMargin: ['Intact lid margin', 'No pustule, ulcer or lash loss'],
      nasalConjunctiva: ['Quiet eye', 'The inflammation stays within the lid'],
    },
  },
  {
    id: 'plate-collarettes',
    base: {
      seed: 11,
      view: LID_MARGINS,
      focus: 'lids',
      skinTone: 'light',
      irisColor: 'blue',
      reflex: {y: -3},
      lids: {upperRetraction: -2.9, upperMarginWidth: 0.45, upperLashPose: 'lowered'},
    },
    lesions: [
      [addLidErythema, {severity: 1}],
      [addCollarettes, {affectedFraction: 0.55}],
    ],
    labels: {
      collarette: ['Collarette', 'A waxy, translucent sleeve around the base of a lash'],
      lidErythema: ['Lid erythema', 'Pink skin with fine, dilated vessels above the lashes'],
    },
  },
  {
    id: 'plate-lissamine-staining',
    isLeftEye: true,
    base: {
      seed: 14,
      view: {...WHOLE_EYE, centerX: 0.2, centerY: 0.5, width: 25},
      skinTone: 'olive',
      irisColor: 'brown',
      lids: {...HELD_OPEN, skew: 0.6, creaseDepth: 0.25},
    },
    lesions: [
      [addConjunctivalInjection, {severity: 0.2}],
      [addLissamineStaining, {grade: 5}],
    ],
    labels: {
      nasalStaining: ['Nasal staining', 'Blue-green dots in a wedge with its base at the limbus'],
      temporalStaining: ['Temporal staining', 'Confined to the strip that the open lids expose'],
      marxLine: ['Line of Marx', 'A thin stained line on the lid margin, which is normal'],
    },
  },
];
