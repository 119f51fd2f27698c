import mapValues from 'lodash/mapValues';
import {applyCriteria, listMissingTests} from './diagnosis';
import {assessDrivers, classifySubtype} from './drivers';
import {countSjogrenPoints, listFlags} from './flags';
import {assessSharedMarkers} from './markers';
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
  const {osmolarity, stainingByEye} = assessSharedMarkers(measurements, ruleTable);
  const diagnoses = mapValues(ruleTable.breakupCutoffs, (_, criteria) =>
    applyCriteria(criteria, {questionnaires, measurements, osmolarity, stainingByEye}, ruleTable),
  );
  const diagnosis = diagnoses[inputs.criteria];
  const {outcome, symptoms, signs, markersByEye} = diagnosis;

  const drivers = assessDrivers({measurements, markersByEye}, ruleTable);
  const {subtype, isSubtypeProvisional} = classifySubtype(outcome, drivers);
  const {severityRows, severityLevel} = gradeSeverity({outcome, inputs, measurements}, ruleTable);
  const sjogrenOcularPoints = countSjogrenPoints(measurements, ruleTable);
  const flags = listFlags(
    {
      inputs,
      measurements,
      scores,
      questionnaires,
      diagnoses,
      diagnosis,
      drivers,
      isSubtypeProvisional,
      sjogrenOcularPoints,
    },
    ruleTable,
  );

  return {
    outcome,
    outcomeByCriteria: mapValues(diagnoses, 'outcome'),
    symptoms,
    signs,
    missingTests: listMissingTests(diagnosis),
    scores,
    markers: {osmolarity, ...markersByEye},
    drivers,
    subtype,
    severityRows,
    severityLevel,
    mgdStage: stageMgd({measurements, symptoms}, ruleTable),
    sjogrenOcularPoints,
    flags,
    plan: createPlan({outcome, inputs, measurements, drivers, severityLevel, flags}, ruleTable),
    scoreChange: calculateScoreChange(inputs.previous, scores, ruleTable),
  };
}
