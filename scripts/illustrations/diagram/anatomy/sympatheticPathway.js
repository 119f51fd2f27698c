// The oculosympathetic pathway from the right side (anterior is right), about 480 by 880 units.
import range from 'lodash/range.js';
import {createTube} from '../../drawing/bands.js';
import {createLobules, drawCell} from '../../drawing/cells.js';
import {createCurve, createEllipse, createOutline, transformCurve} from '../../drawing/curves.js';
import {drawTransformed, fillOutline, strokeCurve} from '../../drawing/paint.js';
import {ARTERY, BLACK, BONE, BRAIN, CORAL, GREEN, MUCOSA, SLATE, VEIN, VIOLET} from '../../drawing/palette.js';
import {drawFibers, drawTissue, drawTube, drawTubes} from '../../drawing/tissue.js';
import {drawBoneSection} from './bone.js';
import {drawBrainSection} from './brain.js';
import {createGlobeSection, drawGlobeSection} from './globeSection.js';
import {drawNeuron} from './neuron.js';
import {drawVesselSection} from './vessels.js';

const HEAD_PROFILE = createCurve(
  '20,900 70,720 90,520 66,380 18,290 -2,170 30,70 130,12 250,4 360,40 420,116 438,196 438,240 458,290 480,334 452,356 456,390 444,404 450,422 440,448 440,490 410,516 396,570 404,680 450,780 480,900',
);
const CAVERNOUS_SINUS = createOutline('272,256 302,240 338,242 342,274 312,294 276,290');
const EYE_VIEW = {x: 400, y: 250, scaleX: -0.11, scaleY: 0.11};
const CEREBRUM = createOutline(
  '20,170 46,90 130,36 240,26 340,60 392,126 380,176 310,196 240,206 170,216 100,226 44,214',
);
const CEREBELLUM = createOutline('50,250 100,238 142,256 146,306 110,336 62,316');
const BRAINSTEM = createCurve(
  '160,170 156,260 156,340 152,420 146,560 140,700 138,880! 186,880! 192,700 200,560 198,430 208,356 214,330! 236,300 234,262 216,240! 226,212 256,196 254,160 206,138 160,170',
);
const VERTEBRA = createOutline('-17,-17 0,-15 17,-17 15,0 17,17 0,15 -17,17 -15,0');
const LUNG_APEX = createOutline('226,900 236,810 272,762 326,754 390,800 440,900');
const ARTERIES = [
  [
    '392,900 372,770 360,680 352,560 346,490 324,440 318,360 320,310 292,290 296,262 326,252 324,226 300,214',
    [32, 28, 24, 20, 17, 15, 12],
  ],
  ['349,510 372,460 384,400 392,360', [18, 14, 3]],
  ['374,790 360,748 330,730 304,732 290,740', [28, 24, 20]],
];

export const SYMPATHETIC_PATHWAY = {
  firstOrder: createCurve('236,182 196,220 182,290 180,380 174,540 168,690'),
  secondOrder: createCurve('168,706 210,736 262,750 284,716 282,620 282,520 284,452'),
  thirdOrder: createCurve('284,434 306,400 314,350 314,314 290,292 298,266 334,258 360,242 380,218 406,216 430,234'),
};

function drawNeuraxis(scene) {
  drawBrainSection(scene, CEREBRUM, {sulcusCount: 30, sulcusDepth: 44, cortexWidth: 16});
  drawBrainSection(scene, CEREBELLUM, {sulcusCount: 26, sulcusDepth: 30, cortexWidth: 7});
  drawTube(
    scene,
    createCurve('150,164 134,154 152,126 210,110 276,122 296,152 274,164'),
    [2, 28, 13, 13, 13, 20, 4],
    BRAIN,
  );
  drawTissue(scene, BRAINSTEM, BRAIN, {
    depth: 12,
    drawTexture: () =>
      drawFibers(scene, createTube(createCurve('196,180 180,400 162,880'), [80, 50, 50]), BRAIN, {count: 50}),
  });
}

export function drawSympatheticPathway(scene) {
  const {firstOrder, secondOrder, thirdOrder} = SYMPATHETIC_PATHWAY;
  drawTissue(scene, HEAD_PROFILE, SLATE, {depth: 14});
  drawNeuraxis(scene);
  for (const y of range(420, 880, 48)) {
    const vertebra = transformCurve(VERTEBRA, {x: 234 - Math.abs(y - 540) * 0.04, y, scale: 1.14});
    drawBoneSection(scene, vertebra, 7);
    fillOutline(scene, vertebra, BLACK, {alpha: 0.45});
  }
  drawTissue(scene, LUNG_APEX, MUCOSA, {
    depth: 22,
    drawTexture: () =>
      createLobules(scene.random, LUNG_APEX, 20).forEach((lobule) =>
        strokeCurve(scene, lobule, MUCOSA.dark, 0.8, {alpha: 0.3}),
      ),
  });
  drawTissue(scene, CAVERNOUS_SINUS, VEIN);
  drawTubes(
    scene,
    ARTERIES.map(([points, widths]) => [createCurve(points), widths]),
    ARTERY,
  );
  drawVesselSection(scene, {x: 292, y: 739}, 11, 11, ARTERY);
  drawTube(scene, createCurve('284,440 282,600 284,720'), [13, 13], BONE);
  [
    [440, 38],
    [610, 16],
    [706, 22],
  ].forEach(([y, radiusY]) => drawCell(scene, createEllipse({x: 283, y}, 15, radiusY), BONE));
  drawTransformed(scene, EYE_VIEW, () => drawGlobeSection(scene, createGlobeSection({isDilated: true})));
  drawNeuron(scene, firstOrder, VIOLET);
  drawNeuron(scene, secondOrder, CORAL);
  drawNeuron(scene, thirdOrder, GREEN);
}
