import {createContext, useContext, useState} from 'react';
import {evaluateInputs} from '../../calculators/formulas';
import {collectMeasurements} from '../../calculators/formulas/dryEye/measurements';
import {selectCutoffs} from '../../calculators/formulas/dryEye/status';
import {useSaveAction} from '../../calculators/result/useSaveAction';
import {revealTests, selectVisibleInputs, setInput} from './draft';

const WorkupContext = createContext(null);

/** Holds the Draft of one patient and derives the live result. */
export function WorkupProvider({definition, initialDraft, children}) {
  const [draft, setDraft] = useState(initialDraft);
  const [fieldTarget, setFieldTarget] = useState(null);
  const createSaveAction = useSaveAction();

  const inputs = selectVisibleInputs(draft);
  const {values, result} = evaluateInputs(definition, inputs);
  const measurements = collectMeasurements(values);
  const updateDraft = (changes) => setDraft((current) => ({...current, ...changes}));

  const workup = {
    definition,
    draft,
    fieldTarget,
    inputs,
    values,
    measurements,
    eyes: Object.keys(measurements),
    cutoffs: selectCutoffs(definition.ruleTable, values.criteria),
    result,
    editDraft: (changes) => updateDraft({...changes, editedAt: Date.now()}),
    createSaveAction,
    // An edit made while the run was being saved is still unsaved.
    markSaved: () =>
      setDraft((current) => (current.editedAt === draft.editedAt ? {...current, editedAt: null} : current)),
    changeInput(path, value) {
      const editedAt = Date.now();
      setDraft((current) => ({...current, inputs: setInput(current.inputs, path, value), editedAt}));
    },
    openStep(step) {
      setFieldTarget(null);
      updateDraft({step});
    },
    openField(target) {
      setFieldTarget(target);
      setDraft((current) => revealTests(current, target.testKeys));
    },
  };
  return <WorkupContext value={workup}>{children}</WorkupContext>;
}

/** `inputs` holds the typed text of the visible fields, and `values` the parsed values of the valid ones. */
export function useWorkup() {
  return useContext(WorkupContext);
}
