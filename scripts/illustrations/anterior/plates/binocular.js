import {addMidface} from '../anatomy/midface.js';
import {addLeukocoria} from '../lesions/leukocoria.js';
import {setAmbientLight} from '../optics/illumination.js';
import {addRedReflex} from '../optics/redReflex.js';

const DIM_LIGHT = [setAmbientLight, {ambient: 0.55}];

/** Returns createScene(base, lesions, labels) for each eye of one face. */
function createFace({seed, midface, ...sharedBase}) {
  const createSceneFactory =
    (eyeSeed) =>
    (base, {lesions = [], labels} = {}) => ({
      base: {...sharedBase, ...base, seed: eyeSeed},
      lesions: [[addMidface, midface], ...lesions],
      labels,
    });
  return {createRightEye: createSceneFactory(seed), createLeftEye: createSceneFactory(seed + 1)};
}

function createHornerRows() {
  const {createRightEye, createLeftEye} = createFace({
    seed: 40,
    skinTone: 'light',
    irisColor: 'gray',
    midface: {browColor: '#4a3524'},
  });
  const lids = {upperRetraction: -1.9, lowerRetraction: -0.9};
  return [
    {
      rightEye: createRightEye({pupilDiameter: 3.6}),
      leftEye: createLeftEye(
        {pupilDiameter: 2.6, lids},
        {
          labels: {
            upperLidMargin: ['Mild ptosis', 'The left upper lid is about 2 mm lower'],
            lowerLidMargin: ['Reverse ptosis', 'The left lower lid sits slightly higher'],
          },
        },
      ),
    },
    {
      rightEye: createRightEye(
        {pupilDiameter: 6.6},
        {lesions: [DIM_LIGHT], labels: {pupil: ['Normal dilation', 'The right pupil widens promptly in dim light']}},
      ),
      leftEye: createLeftEye(
        {pupilDiameter: 3.6, lids},
        {
          lesions: [DIM_LIGHT],
          labels: {pupil: ['Miosis', 'The left pupil lags, so the anisocoria grows in dim light']},
        },
      ),
    },
  ];
}

function createThirdNerveRows() {
  const {createRightEye, createLeftEye} = createFace({
    seed: 42,
    skinTone: 'olive',
    irisColor: 'green',
    midface: {browColor: '#241a14'},
  });
  const palsy = {pupilDiameter: 7, lids: {upperRetraction: -4.3, creaseDepth: 0.5}};
  return [
    {
      rightEye: createRightEye(
        {...palsy, gaze: {x: -4.2, y: 1.5}},
        {
          labels: {
            nasalUpperLid: ['Ptosis', 'The right upper lid covers half of the cornea'],
            pupil: ['Down and out', 'The lateral rectus and superior oblique act unopposed'],
          },
        },
      ),
      leftEye: createLeftEye({pupilDiameter: 3.2}),
    },
    {
      rightEye: createRightEye(
        {...palsy, gaze: {x: -0.8, y: 1.3}},
        {
          labels: {
            pupil: ['Dilated pupil', 'Larger than the left, which suggests compression'],
            nasalConjunctiva: ['Failed adduction', 'On left gaze the right eye stops at the midline'],
          },
        },
      ),
      leftEye: createLeftEye(
        {pupilDiameter: 3.2, gaze: {x: -5.6, y: 0.2}, lids: {upperRetraction: -0.3, skew: 0.3}},
        {labels: {pupil: ['Normal abduction', 'The left eye turns fully to the left']}},
      ),
    },
  ];
}

function createLeukocoriaRows() {
  const {createRightEye, createLeftEye} = createFace({
    seed: 44,
    skinTone: 'brown',
    irisColor: 'darkBrown',
    lids: {upperRetraction: 0.2, lowerRetraction: -0.3, creaseDepth: 0.7},
    midface: {browColor: '#2b1d15', browDensity: 0.35, smoothness: 0.65},
  });
  return [
    {
      rightEye: createRightEye({pupilDiameter: 4.6}),
      leftEye: createLeftEye(
        {pupilDiameter: 4.6},
        {
          lesions: [[addLeukocoria, {brightness: 0.45}]],
          labels: {pupil: ['White pupil', 'A pale glow behind a clear cornea in room light']},
        },
      ),
    },
    {
      rightEye: createRightEye(
        {pupilDiameter: 6.6},
        {
          lesions: [DIM_LIGHT, [addRedReflex, {brightness: 0.5}]],
          labels: {pupil: ['Normal red reflex', 'Even orange-red light from a healthy fundus']},
        },
      ),
      leftEye: createLeftEye(
        {pupilDiameter: 6.6},
        {
          lesions: [DIM_LIGHT, [addLeukocoria, {brightness: 0.7}]],
          labels: {pupil: ['White reflex', 'A creamy mass behind the lens replaces the red reflex']},
        },
      ),
    },
  ];
}

export const BINOCULAR_PLATES = [
  {id: 'plate-horner-syndrome', rows: createHornerRows()},
  {id: 'plate-third-nerve-palsy', rows: createThirdNerveRows()},
  {id: 'plate-leukocoria', rows: createLeukocoriaRows()},
];
