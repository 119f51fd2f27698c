import {displayable, filterDeficiencyDeuter, filterDeficiencyProt, lab65, lrgb, wcagLuminance} from 'culori';
import meanBy from 'lodash/meanBy';
import memoize from 'lodash/memoize';
import sum from 'lodash/sum';
import {createPlateRegions, drawPlate} from '../color/drawPlate';
import {PLATES} from '../color/plates';

const MIN_VISIBLE_SEPARATION = 10;
const MAX_HIDDEN_SEPARATION = 2;
const MIN_GRAYSCALE_DEMONSTRATION_SEPARATION = 5;
const AXES = ['l', 'a', 'b'];

// Brettel 1997 on linear sRGB, with the constants of libDaltonLens (public domain).
const TRITAN_PLANE_NORMAL = [0.03901, -0.02788, -0.01113];
const TRITAN_MATRICES = [
  [
    [1.01277, 0.13548, -0.14826],
    [-0.01243, 0.86812, 0.14431],
    [0.07589, 0.805, 0.11911],
  ],
  [
    [0.93678, 0.18979, -0.12657],
    [0.06154, 0.81526, 0.1232],
    [-0.37562, 1.12767, 0.24796],
  ],
];

const multiplyVectors = (left, right) => sum(left.map((value, index) => value * right[index]));

// culori multiplies the channels of an 'rgb' color without decoding them, and Machado's matrices are for linear light.
const applyInLinearLight = (filter) => (color) => ({...filter({...lrgb(color), mode: 'rgb'}), mode: 'lrgb'});

function simulateTritan(color) {
  const channels = ['r', 'g', 'b'].map((name) => lrgb(color)[name]);
  const matrix = TRITAN_MATRICES[multiplyVectors(TRITAN_PLANE_NORMAL, channels) >= 0 ? 0 : 1];
  const [r, g, b] = matrix.map((row) => multiplyVectors(row, channels));
  return {mode: 'lrgb', r, g, b};
}

function simulateGrayscale(color) {
  const luminance = wcagLuminance(color);
  return {mode: 'lrgb', r: luminance, g: luminance, b: luminance};
}

const SIMULATIONS = {
  normal: (color) => color,
  protan: applyInLinearLight(filterDeficiencyProt(1)),
  deutan: applyInLinearLight(filterDeficiencyDeuter(1)),
  tritan: simulateTritan,
  grayscale: simulateGrayscale,
};

function measureDistribution(dots, observer) {
  const simulateColor = memoize((color) => lab65(SIMULATIONS[observer](color)));
  const colors = dots.map(({color}) => simulateColor(color));
  const means = Object.fromEntries(AXES.map((axis) => [axis, meanBy(colors, axis)]));
  const getCovariance = (row, column) =>
    meanBy(colors, (color) => (color[row] - means[row]) * (color[column] - means[column]));
  return {means, getCovariance};
}

const calculateDeterminant = ([[a, b, c], [d, e, f], [g, h, i]]) =>
  a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);

/** Returns the Mahalanobis distance in CIELAB between two regions, under their mean covariance plus the identity. */
function measureSeparation(figureDots, groundDots, observer) {
  const [figure, ground] = [figureDots, groundDots].map((dots) => measureDistribution(dots, observer));
  const difference = AXES.map((axis) => figure.means[axis] - ground.means[axis]);
  const covariance = AXES.map((row) =>
    AXES.map(
      (column) => (figure.getCovariance(row, column) + ground.getCovariance(row, column)) / 2 + Number(row === column),
    ),
  );
  // Cramer's rule. The matrix is symmetric, so replacing a row equals replacing a column.
  const solution = AXES.map(
    (_, index) => calculateDeterminant(covariance.with(index, difference)) / calculateDeterminant(covariance),
  );
  return Math.sqrt(multiplyVectors(difference, solution));
}

function isHiddenFrom(observer, {group, pairNames}, digitIndex) {
  if (observer === 'grayscale') {
    return group !== 'demonstration';
  }
  return group === 'redGreen' ? ['protan', 'deutan'].includes(observer) : pairNames[digitIndex] === observer;
}

describe.each(PLATES.filter(({answer}) => answer))('plate $number ($group)', (plate) => {
  const [ground, ...digits] = createPlateRegions(plate);

  test.each(Object.keys(SIMULATIONS))('shows a %s observer only the intended digits', (observer) => {
    digits.forEach((dots, digitIndex) => {
      const separation = measureSeparation(dots, ground, observer);
      if (isHiddenFrom(observer, plate, digitIndex)) {
        expect(separation).toBeLessThanOrEqual(MAX_HIDDEN_SEPARATION);
      } else {
        expect(separation).toBeGreaterThanOrEqual(
          observer === 'grayscale' ? MIN_GRAYSCALE_DEMONSTRATION_SEPARATION : MIN_VISIBLE_SEPARATION,
        );
      }
    });
    expect.assertions(plate.answer.length);
  });
});

test('the control plate has a ground and no digit', () => {
  expect(createPlateRegions(PLATES[6])).toHaveLength(1);
});

test('every color is inside the sRGB gamut', () => {
  expect(PLATES.flatMap(drawPlate).filter(({color}) => !displayable(color))).toEqual([]);
});

test('a plate has about 1,000 dots, and none overlaps another or the rim', () => {
  const dots = createPlateRegions(PLATES[1]).flat();
  const isOverlapping = (dot) =>
    Math.hypot(dot.x, dot.y) + dot.radius > 0.5 ||
    dots.some(
      (other) => other !== dot && (dot.x - other.x) ** 2 + (dot.y - other.y) ** 2 < (dot.radius + other.radius) ** 2,
    );

  expect(dots.length).toBeCloseTo(1000, -2);
  expect(dots.filter(isOverlapping)).toEqual([]);
});

test('no plate needs more than 36 paths', () => {
  expect(Math.max(...PLATES.map((plate) => drawPlate(plate).length))).toBe(36);
});
