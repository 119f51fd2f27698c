import mapValues from 'lodash/mapValues';
import max from 'lodash/max';
import pickBy from 'lodash/pickBy';
import {listEyeValues} from './measurements';
import {meetsCutoff, POSITIVE} from './status';

const LOWEST_LEVEL = 1;

/** Returns the highest level whose cut-off `value` meets, or undefined. */
function findHighestLevel(levelCutoffs, value) {
  return max(levelCutoffs.filter((cutoff) => meetsCutoff(value, cutoff)).map(({level}) => level));
}

function gradeRows({inputs, measurements}, {stainingLevels, fbutLevels, schirmerLevels}) {
  function gradeWorseEye(levelCutoffs, ...keys) {
    const enteredValues = listEyeValues(measurements, ...keys).filter(Number.isFinite);
    return max(enteredValues.map((value) => findHighestLevel(levelCutoffs, value) ?? LOWEST_LEVEL));
  }

  return pickBy({
    discomfort: inputs.discomfortLevel,
    visual: inputs.visualLevel,
    cornealStaining: gradeWorseEye(stainingLevels, 'oxfordCornea'),
    conjunctivalStaining: gradeWorseEye(stainingLevels, 'oxfordNasal', 'oxfordTemporal'),
    fbut: gradeWorseEye(fbutLevels, 'fbutSeconds'),
    schirmer: gradeWorseEye(schirmerLevels, 'schirmerMm'),
  });
}

// The second-highest row sets the level, so that one outlying test cannot.
function combineRows(rows, {minRowCount}) {
  const descendingLevels = Object.values(rows).sort((first, second) => second - first);
  return 'discomfort' in rows && descendingLevels.length >= minRowCount ? descendingLevels[1] : undefined;
}

/** Estimates the DEWS 2007 severity level. */
export function gradeSeverity({outcome, inputs, measurements}, {severity: rules}) {
  if (outcome !== 'dryEye') {
    return {severityRows: {}, severityLevel: null};
  }
  const severityRows = gradeRows({inputs, measurements}, rules);
  const isPresent = (key) => listEyeValues(measurements, key).includes(true);
  const levels = [
    combineRows(severityRows, rules),
    isPresent('hasFilaments') ? rules.filamentsLevel : undefined,
    isPresent('hasCornealDefect') ? rules.cornealDefectLevel : undefined,
  ];
  return {severityRows, severityLevel: max(levels) ?? null};
}

/** Estimates the stage of meibomian gland dysfunction in each eye that has one. */
export function stageMgd({measurements, symptoms}, {mgdStage: rules}) {
  function stageEye({meibumScore, expressibilityGrade}) {
    const stage = max([
      findHighestLevel(rules.meibumScoreLevels, meibumScore),
      findHighestLevel(rules.expressibilityLevels, expressibilityGrade),
    ]);
    return stage && symptoms === POSITIVE ? Math.max(stage, rules.minSymptomaticStage) : stage;
  }

  return pickBy(mapValues(measurements, stageEye));
}
