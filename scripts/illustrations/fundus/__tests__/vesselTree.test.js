import maxBy from 'lodash/maxBy.js';
import {findNearest, getDistance} from '../../common/math.js';
import {createRandom} from '../../common/random.js';
import {DISC, FOVEA} from '../anatomy.js';
import {DEFAULT_BASE} from '../defaultBase.js';
import {mergeSelfCrossings} from '../vesselCrossings.js';
import {buildVessels, listNodes, listSubtree} from '../vesselTree.js';
import {createView} from '../view.js';

describe('buildVessels', () => {
  const vascularZone = {center: DISC, radius: 7};
  const vessels = buildVessels(createView(DEFAULT_BASE.field, 100, 'OD'), createRandom('1'), {
    ...DEFAULT_BASE,
    vascularZone,
  });

  test('leaves the fovea avascular', () => {
    expect(getDistance(FOVEA, findNearest(listNodes(vessels), FOVEA))).toBeGreaterThan(0.3);
  });

  test('makes arteries about two thirds as wide as veins', () => {
    const ratio = maxBy(vessels.arteries, 'diameter').diameter / maxBy(vessels.veins, 'diameter').diameter;

    expect(ratio).toBeCloseTo(2 / 3, 1);
  });

  test('ends the vessels at the border of vascularZone', () => {
    const maxDistance = Math.max(...listNodes(vessels).map((node) => getDistance(vascularZone.center, node)));

    expect(maxDistance).toBeCloseTo(vascularZone.radius, 0);
  });
});

describe('mergeSelfCrossings', () => {
  function createNode(x, y, flow, parent) {
    const node = {x, y, flow, parent, children: []};
    parent?.children.push(node);
    return node;
  }

  test('joins the smaller vessel to the larger one and removes its proximal stub', () => {
    const root = createNode(0, 0, 10, null);
    const trunk = createNode(0.1, 0, 6, root);
    const stub = createNode(0.05, -0.05, 3, root);
    const tip = createNode(0.05, 0.05, 2, stub);

    mergeSelfCrossings([root, trunk, stub, tip]);

    expect(listSubtree(root)).toEqual([root, trunk, tip]);
    expect(tip.parent).toBe(trunk);
  });
});
