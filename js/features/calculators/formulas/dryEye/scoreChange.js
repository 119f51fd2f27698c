import findLast from 'lodash/findLast';
import {roundTo} from '../numbers';

const DIRECTIONS_BY_SIGN = {'-1': 'better', 0: 'unchanged', 1: 'worse'};

function classifyImportance(previous, delta, {osdi12ChangeBands}) {
  const band = findLast(osdi12ChangeBands, ({from}) => previous.total >= from);
  if (previous.instrument !== 'osdi12' || !band) {
    return 'notEstablished';
  }
  return (
    ['important', 'possiblyImportant'].find((importance) => Math.abs(delta) >= band[importance]) ?? 'belowThreshold'
  );
}

/** Returns null unless `previous` has a total and its instrument has one in `scores`. */
export function calculateScoreChange(previous, scores, ruleTable) {
  const score = scores[previous?.instrument];
  if (!score || previous.total === undefined) {
    return null;
  }
  const delta = roundTo(score.total - previous.total, 1);
  return {
    delta,
    direction: DIRECTIONS_BY_SIGN[Math.sign(delta)],
    importance: classifyImportance(previous, delta, ruleTable),
  };
}
