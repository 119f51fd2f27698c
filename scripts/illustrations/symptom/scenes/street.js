import range from 'lodash/range.js';
import times from 'lodash/times.js';
import {fillTextLine} from '../../common/text.js';
import {drawTransformed} from '../../drawing/paint.js';
import {drawWithShadow, fillBox, fillEllipse, fillPath, strokePath} from '../../drawing/shapes.js';
import {AUTUMN_FOLIAGE, drawCloud, drawFoliage, drawTree} from '../parts/nature.js';
import {drawPedestrian, INK_COLOR} from '../parts/objects.js';

const SIDEWALK_Y = 660;
const TRIM_COLOR = '#fff6e6';
const BUILDINGS = [
  {x: -110, top: 200, name: 'FLOWERS', wallColors: ['#b9cfc0', '#8fae9f'], shopColor: '#6b3f5c'},
  {x: 174, top: 130, name: 'BAKERY', wallColors: ['#e08a68', '#b95d48'], shopColor: '#27445f'},
  {x: 458, top: 176, name: 'PHARMACY', wallColors: ['#fae3b8', '#ebc48c'], shopColor: '#0d6b6b'},
  {x: 742, top: 110, name: 'BOOKS', wallColors: ['#86abc6', '#5c84a6'], shopColor: '#b5432f'},
  {x: 1026, top: 190, name: 'COFFEE', wallColors: ['#f0bd62', '#d99a42'], shopColor: '#35523f'},
];

function drawWindow(scene, x, y) {
  drawTransformed(scene, {x, y}, () => {
    fillBox(scene, [-4, -4, 58, 88, 2], TRIM_COLOR);
    fillBox(scene, [0, 0, 50, 80], ['#2b465c', '#7eaac0']);
    fillPath(scene, 'M0 60L50 14V36L0 80Z', '#ffffff26');
    fillBox(scene, [0, 0, 50, scene.random.sampleUniform(4, 34)], '#e9dcc4');
    strokePath(scene, 'M25 0V80M0 38H50', TRIM_COLOR, 3);
    drawWithShadow(scene, 4, () => fillBox(scene, [-9, 82, 68, 6], TRIM_COLOR));
    if (scene.random.sampleUniform() < 0.35) {
      drawFoliage(scene, [25, 76, 27, 9]);
      times(7, (index) => fillEllipse(scene, [2 + index * 8, 72 + scene.random.sampleNormal(4), 3.4], '#f0586a'));
    }
  });
}

function drawShop(scene, {name, shopColor}) {
  fillBox(scene, [12, 436, 260, 224], shopColor);
  fillTextLine(scene.context, name, {x: 142, y: 463, size: 31, color: TRIM_COLOR});
  fillBox(scene, [28, 510, 154, 120], ['#8a6644', '#ffe2a4', '#f7cf8a']);
  for (const shelfY of [578, 622]) {
    times(10, (index) => {
      const height = scene.random.sampleUniform(15, 31);
      fillBox(
        scene,
        [35 + index * 14.4, shelfY - height, 11, height, 2],
        [shopColor, '#d9764a', TRIM_COLOR][index % 3],
      );
    });
    fillBox(scene, [28, shelfY, 154, 4], '#6b4a38');
  }
  fillBox(scene, [200, 510, 56, 116], ['#22384a', '#8db4c4']);
  strokePath(scene, 'M207 580v24', '#f2c96b', 4);
  fillBox(scene, [12, 520, 260, 36], ['#00000070', '#00000000']);
  times(12, (index) =>
    fillPath(
      scene,
      `M${16 + index * 21} 488h21L${27 + index * 23} 522v6a11.5 9 0 0 1-23 0v-6Z`,
      index % 2 ? ['#d8ccb8', TRIM_COLOR] : shopColor,
    ),
  );
}

function drawBuilding(scene, building) {
  const {top, wallColors} = building;
  fillBox(scene, [196, top - 58, 30, 58], wallColors[1]);
  fillPath(scene, `M0 ${top}l20-36H264l20 36Z`, ['#64748a', '#3f4c62']);
  fillBox(scene, [0, top, 284, SIDEWALK_Y - top], wallColors);
  times(150, (index) =>
    fillBox(
      scene,
      [scene.random.sampleUniform(0, 264), top + (index % 38) * 9, 19, 6],
      index % 3 ? '#40201010' : '#ffffff1c',
    ),
  );
  fillBox(scene, [0, top, 5, SIDEWALK_Y - top], '#23181c28');
  drawWithShadow(scene, 8, () => fillBox(scene, [-3, top - 4, 290, 14], TRIM_COLOR));
  const floorHeight = (430 - top) / 2;
  times(6, (index) => drawWindow(scene, 33 + (index % 3) * 84, top + floorHeight * (Math.floor(index / 3) + 0.5) - 36));
  drawShop(scene, building);
}

function drawCar(scene) {
  fillEllipse(scene, [8, 0, 200, 12], '#10182060');
  fillPath(scene, 'M-182-30Q-188-72-150-80L-92-90Q-56-138-10-140H84Q134-138 164-86Q186-74 182-30Z', [
    '#f47a5c',
    '#d8452f',
    '#a32f26',
  ]);
  fillPath(scene, 'M-74-90Q-46-127-8-128H80Q116-126 138-90Z', ['#cfe8f0', '#48687e']);
  strokePath(scene, 'M32-128V-90', '#e25a42', 9);
  strokePath(scene, 'M32-88V-36M-76-86V-40M6-76H22M92-76H108', '#8a271f', 2.5);
  fillEllipse(scene, [-166, -66, 13, 7, -0.4], '#fff3c9');
  for (const x of [-114, 116]) {
    [
      [34, '#1a222b'],
      [19, '#cfd6dc'],
      [6, '#6b7783'],
    ].forEach(([radius, color]) => fillEllipse(scene, [x, -32, radius], color));
  }
}

export function drawStreet(scene) {
  fillBox(scene, [0, 0, 1200, 300], ['#7dbde6', '#e3f1f2']);
  drawCloud(scene, {x: 590, y: 104, scale: 0.7});
  drawCloud(scene, {x: 40, y: 110, scale: 0.6});
  BUILDINGS.forEach((building) => drawTransformed(scene, {x: building.x}, () => drawBuilding(scene, building)));
  fillBox(scene, [0, SIDEWALK_Y, 1200, 62], ['#bdb2a4', '#eadfce', '#eadfce']);
  range(0, 1201, 60).forEach((x) => strokePath(scene, `M${x} 662L${x + (x - 600) * 0.14} 720`, '#a89c8c', 1.2));
  fillBox(scene, [0, 720, 1200, 12], '#a39a90');
  fillBox(scene, [0, 732, 1200, 168], ['#66707e', '#474f5e']);
  times(4, (index) =>
    fillPath(
      scene,
      `M${490 - index * 30} ${744 + index * (34 + index * 3)}h${220 + index * 60}l16 ${16 + index * 4}H${474 - index * 30}Z`,
      '#f5f0e4',
    ),
  );
  drawTree(scene, {x: 84, y: 708, scale: 0.92});
  drawTree(scene, {x: 1115, y: 708, scale: 0.86}, AUTUMN_FOLIAGE);
  strokePath(scene, 'M742 712V410', INK_COLOR, 7);
  fillPath(scene, 'M724 372h36l-8 38h-20Z', '#fff3c9');
  fillPath(scene, 'M718 374l24-20 24 20Z', INK_COLOR);
  drawPedestrian(
    scene,
    {x: 330, y: 702, scale: 0.88},
    {coatColors: ['#f6efe2', '#cfc2ae'], skinColor: '#e3b08c', hairColor: '#7a4428'},
  );
  drawPedestrian(
    scene,
    {x: 610, y: 706, scale: 0.92},
    {coatColors: ['#f0644a', '#c2402f'], skinColor: '#8a5738', hairColor: '#1d1414'},
  );
  drawTransformed(scene, {x: 985, y: 850}, () => drawCar(scene));
}
