// Horizontal section of the right eye from above: temporal is up, nasal is down.
import {toRadians} from '../../common/math.js';
import {createBand, createTube} from '../../drawing/bands.js';
import {createCurve, transformCurve, transformPoint} from '../../drawing/curves.js';
import {drawGlow} from '../../drawing/lighting.js';
import {createLinearGradient, drawTransformed, fadeToBlack, strokeCurve} from '../../drawing/paint.js';
import {AQUEOUS, ARTERY, FUNDUS, MUCOSA, NERVE, RETINA, SCLERA, VEIN} from '../../drawing/palette.js';
import {drawFibrousTissue, drawMuscle, drawTube, drawTubes} from '../../drawing/tissue.js';
import {createGlobeSection, drawGlobeSection} from '../anatomy/globeSection.js';
import {drawVesselTree} from '../anatomy/vessels.js';
import {createLabel, transformLabels} from '../labels.js';

const VIEW = {x: 432, y: 440, scale: 0.98};
const NERVE_TRANSFORM = {angle: toRadians(21)};
const RETINAL_VESSELS = [
  '296,110 240,84 196,20 196,-70 150,-170 70,-250',
  '296,112 220,104 130,60 40,-20 -70,-80',
  '296,114 220,138 130,168 40,180 -80,170',
];

function drawFundusDetails(scene) {
  drawGlow(scene, {x: 300, y: 0}, 80, FUNDUS.dark, 0.8);
  for (const trunk of RETINAL_VESSELS.map(createCurve)) {
    const vein = trunk.map(({x, y}, index) => ({x: x - index * 0.1, y: y + index * 0.16}));
    drawVesselTree(scene, vein, VEIN.dark, 5, {alpha: 0.6, lengthRatio: 0.19, startFraction: 0.25});
    drawVesselTree(scene, trunk, ARTERY.dark, 4, {alpha: 0.8, lengthRatio: 0.19, startFraction: 0.25});
  }
}

function drawOpticNerve(scene) {
  const edge = createCurve('309,-40 322,-27 345,-27 385,-44 450,-48 540,-50 680,-56');
  const nerve = createBand(edge, transformCurve(edge, {scaleY: -1}));
  for (const scaleY of [1, -1]) {
    const dura = createBand(
      createCurve('338,-104 362,-78 400,-70 500,-69 680,-74'),
      createCurve('340,-50 365,-42 400,-52 500,-54 680,-60'),
    );
    drawTransformed(scene, {scaleY}, () => {
      strokeCurve(scene, nerve.getCurve(0, 0.16, 1), AQUEOUS.light, 18);
      drawFibrousTissue(scene, dura, SCLERA, {count: 40, depth: 3});
      strokeCurve(scene, createCurve('326,-120 340,-80 346,-42'), SCLERA.base, 19, {blur: 2.5});
    });
  }
  const cup = createCurve('309,40 305,28 312,14 321,0 312,-14 305,-28 309,-40');
  const fillStyle = createLinearGradient(scene, '310,0 380,0', [RETINA.base, NERVE.light, NERVE.base]);
  drawFibrousTissue(scene, {...nerve, outline: [...nerve.outline, ...cup]}, NERVE, {fillStyle, length: 0.5});
  for (const x of [340, 346, 352]) {
    strokeCurve(scene, createCurve(`${x},-27 ${x + 4},0 ${x},27`), SCLERA.dark, 2.2, {dash: [2, 4.5]});
  }
  for (const [material, y] of [
    [VEIN, 5],
    [ARTERY, -4],
  ]) {
    const branches = [`680,${y} 460,${y * 1.4} 326,${y} 310,-15 303,-30`, `334,${y} 312,12 303,30`];
    drawTubes(
      scene,
      branches.map((points, index) => [createCurve(points), [index ? 4 : 8, 3.5]]),
      material,
    );
  }
  return nerve;
}

export function drawEyeCrossSection(scene) {
  const globe = createGlobeSection();
  const lateralRectus = createTube(
    createCurve('-176,-308 -90,-353 0,-370 120,-361 260,-318 420,-246 600,-150'),
    [10, 15, 38, 58, 64, 58],
  );
  const medialRectus = createTube(
    createCurve('-208,286 -120,343 -10,371 120,384 280,392 440,396 600,396'),
    [10, 15, 40, 60, 64, 58],
  );
  const conjunctiva = createCurve('-318,-174 -290,-219 -254,-262 -226,-292 -228,-316 -258,-312 -292,-284');
  const nerve = drawTransformed(scene, VIEW, () => {
    [lateralRectus, medialRectus].forEach((muscle) => drawMuscle(scene, muscle, {tendonFraction: 0.2}));
    drawGlobeSection(scene, globe, () => drawFundusDetails(scene));
    [1, -1].forEach((scaleY) => drawTube(scene, transformCurve(conjunctiva, {scaleY}), [2, 7, 8, 8, 1], MUCOSA));
    return drawTransformed(scene, NERVE_TRANSFORM, () => drawOpticNerve(scene));
  });
  fadeToBlack(scene, '880,0 990,0');

  return transformLabels(VIEW, [
    createLabel(
      'Cornea',
      globe.cornea.getPoint(0.36),
      'Gives about two thirds of the eye’s focusing power, roughly 43 D.',
    ),
    createLabel(
      'Anterior chamber',
      globe.cornea.getPoint(0.58, 3.4),
      'Aqueous-filled space between cornea and iris, about 3 mm deep.',
    ),
    createLabel(
      'Iris',
      transformPoint(globe.iris.getPoint(0.45), {scaleY: -1}),
      'Sets pupil size and divides the anterior from the posterior chamber.',
    ),
    createLabel('Lens', globe.lensCenter, 'Adds about 20 D and becomes rounder for near focus.'),
    createLabel(
      'Zonules',
      globe.zonule.getPoint(0.55),
      'Suspend the lens; weak in pseudoexfoliation and Marfan syndrome.',
    ),
    createLabel(
      'Ciliary body',
      transformPoint(globe.ciliaryBody.getPoint(0.4), {scaleY: -1}),
      'Secretes aqueous and contracts for accommodation.',
    ),
    createLabel(
      'Conjunctiva',
      conjunctiva.at(-45),
      'Covers the anterior sclera and folds onto the lids at the fornix.',
    ),
    createLabel(
      'Ora serrata',
      globe.retina.getPoint(0.004),
      'Scalloped front edge of the retina, straddled by the vitreous base.',
    ),
    createLabel('Vitreous', {x: 20, y: 60}, 'About 4 mL of collagen and hyaluronan gel that liquefies with age.'),
    createLabel(
      'Retina',
      globe.retina.getPoint(0.26),
      'Neural layer that turns light into signals for the optic nerve.',
    ),
    createLabel('Choroid', globe.choroid.getPoint(0.88), 'Vascular coat that supplies the outer retina.'),
    createLabel('Sclera', globe.sclera.getPoint(0.68), 'Collagen coat, thinnest just behind the rectus insertions.'),
    createLabel('Fovea', globe.retina.getPoint(0.5), 'Cone-rich pit for sharpest vision, temporal to the disc.'),
    createLabel(
      'Optic disc',
      transformPoint(nerve.getPoint(0.05), NERVE_TRANSFORM),
      'Has no photoreceptors, so it makes the blind spot.',
    ),
    createLabel(
      'Optic nerve',
      transformPoint(nerve.getPoint(0.45, 0.25), NERVE_TRANSFORM),
      'About 1.2 million axons, sheathed in meninges and cerebrospinal fluid.',
    ),
    createLabel(
      'Lateral rectus',
      lateralRectus.getPoint(0.66),
      'Abducts the eye. The medial rectus lies opposite, on the nasal side.',
    ),
  ]);
}
