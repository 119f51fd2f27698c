import mapValues from 'lodash/mapValues';
import {applyCriteria} from './diagnosis';
import {assessDrivers, classifySubtype} from './drivers';
import {countSjogrenPoints, listFlags} from './flags';
import {collectMeasurements} from './measurements';
import {createPlan} from './plan';
import {assessQuestionnaires, scoreQuestionnaires} from './questionnaires';
import {calculateScoreChange} from './scoreChange';
import {gradeSeverity, stageMgd} from './severity';

export {validateDryEyeInputs} from './fields';

/** Takes the values of `validateDryEyeInputs`. docs/dry-eye.md describes the rules and the result. */
export function calculateDryEye(inputs, ruleTable) {
  const measurements = collectMeasurements(inputs);
  const scores = scoreQuestionnaires(inputs, ruleTable);
  const questionnaires = assessQuestionnaires(inputs, scores, ruleTable);
  const diagnoses = mapValues(ruleTable.breakupCutoffs, (_, criteria) =>
    applyCriteria(criteria, {questionnaires, measurements}, ruleTable),
  );
  const assessment = {inputs, measurements, scores, questionnaires, diagnoses, ...diagnoses[inputs.criteria]};
  const {outcome, symptoms, signs, missingTests, osmolarity, markersByEye} = assessment;

  const drivers = assessDrivers(assessment, ruleTable);
  const {subtype, isSubtypeProvisional} = classifySubtype(outcome, drivers);
  const {severityRows, severityLevel} = gradeSeverity(assessment, ruleTable);
  const sjogrenOcularPoints = countSjogrenPoints(measurements, ruleTable);
  const flags = listFlags({...assessment, drivers, isSubtypeProvisional, sjogrenOcularPoints}, ruleTable);

  return {
    outcome,
    outcomeByCriteria: mapValues(diagnoses, 'outcome'),
    symptoms,
    signs,
    missingTests,
    scores,
    markers: {osmolarity, ...markersByEye},
    drivers,
    subtype,
    severityRows,
    severityLevel,
    mgdStage: stageMgd(assessment, ruleTable),
    sjogrenOcularPoints,
    flags,
    plan: createPlan({...assessment, drivers, severityLevel, flags}, ruleTable),
    scoreChange: calculateScoreChange(inputs.previous, scores, ruleTable),
  };
}
