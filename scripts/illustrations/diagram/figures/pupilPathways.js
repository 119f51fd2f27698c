// The light reflex from above on the left, and the sympathetic pathway from the side on the right.
import {drawCell} from '../../drawing/cells.js';
import {
  createCurve,
  createEllipse,
  getCurvePoint,
  joinCurves,
  ORIGIN,
  parsePoints,
  transformCurve,
  transformPoint,
} from '../../drawing/curves.js';
import {drawText} from '../../drawing/marks.js';
import {createLinearGradient, drawTransformed, fadeToBlack, fillOutline, setAlpha} from '../../drawing/paint.js';
import {BONE, BRAIN, LIGHT_RAY_COLOR, NERVE, TEAL} from '../../drawing/palette.js';
import {drawTube} from '../../drawing/tissue.js';
import {CROSSED_FIBERS, drawAnteriorPathway, OPTIC_NERVE, SIDES, UNCROSSED_FIBERS} from '../anatomy/anteriorPathway.js';
import {drawMidbrain} from '../anatomy/midbrain.js';
import {drawNeuron} from '../anatomy/neuron.js';
import {drawSympatheticPathway, SYMPATHETIC_PATHWAY} from '../anatomy/sympatheticPathway.js';
import {createLabel, transformLabels} from '../labels.js';

const REFLEX_VIEW = {x: 256, y: 366, scale: 1.04};
const SYMPATHETIC_VIEW = {x: 508, y: 20};
const MIRROR = {scaleX: -1};

// The right side's curves, relative to the chiasm.
const GENICULATE_FIBERS = createCurve('90,90 126,134 168,168');
const BRACHIUM = createCurve('114,158 124,186 146,240 152,320 124,390 86,414');
const IPSILATERAL_INTERNEURON = createCurve('72,418 48,394 26,368');
const CROSSING_INTERNEURON = createCurve('72,418 24,432 -18,414 -20,372');
const OCULOMOTOR_NERVE = createCurve('17,356 22,300 16,250 34,180 110,70 156,-10 164,-62');
const SHORT_CILIARY_NERVE = createCurve('164,-76 166,-116 186,-160 186,-208 164,-238 134,-245');

function drawLightReflex(scene) {
  fillOutline(
    scene,
    parsePoints('-160,-346 -80,-346 -112,-246 -128,-246'),
    createLinearGradient(scene, '0,-346 0,-256', [setAlpha(LIGHT_RAY_COLOR, 0), LIGHT_RAY_COLOR]),
  );
  for (const scaleX of SIDES) {
    drawTube(scene, transformCurve(OCULOMOTOR_NERVE, {scaleX}), [20, 18, 16, 10], BONE);
  }
  drawTransformed(scene, {y: 330}, () => drawMidbrain(scene));
  for (const scaleX of SIDES) {
    drawCell(scene, createEllipse(transformPoint(SHORT_CILIARY_NERVE[0], {scaleX}), 17, 22), BONE);
    drawNeuron(scene, transformCurve(OCULOMOTOR_NERVE, {scaleX}), TEAL);
  }
  drawAnteriorPathway(scene, [
    [BRACHIUM, [26, 16, 14, 12]],
    [GENICULATE_FIBERS, [22, 22]],
  ]);
  drawNeuron(scene, joinCurves(CROSSED_FIBERS.slice(0, -10), BRACHIUM.slice(6)), NERVE);
  drawNeuron(scene, transformCurve(joinCurves(UNCROSSED_FIBERS.slice(0, -10), BRACHIUM.slice(6)), MIRROR), NERVE);
  for (const scaleX of SIDES) {
    [IPSILATERAL_INTERNEURON, CROSSING_INTERNEURON].forEach((axon) =>
      drawNeuron(scene, transformCurve(axon, {scaleX}), NERVE),
    );
    drawNeuron(scene, transformCurve(SHORT_CILIARY_NERVE, {scaleX}), TEAL);
    drawCell(scene, transformCurve(createEllipse(GENICULATE_FIBERS.at(-1), 26, 20, 0.7), {scaleX}), BRAIN);
    drawText(scene, scaleX > 0 ? 'R' : 'L', {x: scaleX * 200, y: -280}, {size: 32});
  }
}

export function drawPupilPathways(scene) {
  const {firstOrder, secondOrder, thirdOrder} = SYMPATHETIC_PATHWAY;
  drawTransformed(scene, SYMPATHETIC_VIEW, () => drawSympatheticPathway(scene));
  fadeToBlack(scene, '0,810 0,890');
  drawTransformed(scene, REFLEX_VIEW, () => drawLightReflex(scene));

  return [
    ...transformLabels(REFLEX_VIEW, [
      createLabel(
        'Optic nerve (afferent limb)',
        transformPoint(getCurvePoint(OPTIC_NERVE, 0.25), MIRROR),
        'A lesion gives a relative afferent pupillary defect, with equal pupils.',
      ),
      createLabel('Optic chiasm', ORIGIN, 'Nasal fibers cross, so each eye signals both sides of the midbrain.'),
      createLabel(
        'Lateral geniculate nucleus',
        transformPoint(GENICULATE_FIBERS.at(-1), MIRROR),
        'Pupil fibers bypass it, so lesions behind it spare the light reflex.',
      ),
      createLabel(
        'Pretectal nucleus',
        transformPoint(CROSSING_INTERNEURON[0], MIRROR),
        'Projects to both Edinger-Westphal nuclei; damage causes light-near dissociation.',
      ),
      createLabel(
        'Edinger-Westphal nucleus',
        OCULOMOTOR_NERVE[0],
        'Origin of the parasympathetic fibers to the sphincter and ciliary muscle.',
      ),
      createLabel(
        'Oculomotor nerve (efferent limb)',
        getCurvePoint(OCULOMOTOR_NERVE, 0.76),
        'Pupil fibers run on its surface, where an aneurysm compresses them.',
      ),
      createLabel(
        'Ciliary ganglion',
        SHORT_CILIARY_NERVE[0],
        'Relays to the short ciliary nerves; damage causes a tonic pupil.',
      ),
      createLabel(
        'Iris sphincter',
        SHORT_CILIARY_NERVE.at(-1),
        'Constricts both pupils equally when either eye is lit.',
      ),
    ]),
    ...transformLabels(SYMPATHETIC_VIEW, [
      createLabel('Hypothalamus', firstOrder[0], 'Start of the uncrossed, three-neuron sympathetic pathway.'),
      createLabel(
        'First-order neuron',
        getCurvePoint(firstOrder, 0.38),
        'Descends through the brainstem; injured in lateral medullary stroke.',
      ),
      createLabel('Ciliospinal center of Budge', secondOrder[0], 'First synapse, in the spinal cord from C8 to T2.'),
      createLabel(
        'Second-order neuron',
        getCurvePoint(secondOrder, 0.28),
        'Crosses the lung apex, where a Pancoast tumor can reach it.',
      ),
      createLabel(
        'Superior cervical ganglion',
        thirdOrder[0],
        'Second synapse, near the carotid bifurcation and the angle of the jaw.',
      ),
      createLabel(
        'Third-order neuron',
        getCurvePoint(thirdOrder, 0.3),
        'Follows the internal carotid into the cavernous sinus; injured in dissection.',
      ),
      createLabel(
        'Iris dilator',
        thirdOrder.at(-1),
        'Reached by the long ciliary nerves; other fibers supply the Müller muscle.',
      ),
    ]),
  ];
}
