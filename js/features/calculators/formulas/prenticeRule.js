import {roundTo} from './numbers';

const OPPOSITE_DIRECTIONS = {in: 'out', out: 'in', up: 'down', down: 'up'};

export function calculatePrenticeRule({powerD, decentrationMm, centerDirection}) {
  const prismDiopters = roundTo((Math.abs(powerD) * decentrationMm) / 10, 2);
  const base = powerD > 0 ? centerDirection : OPPOSITE_DIRECTIONS[centerDirection];
  return {prismDiopters, base: prismDiopters === 0 ? null : base, warnings: []};
}
