import {createContext, useContext, useEffect, useState} from 'react';
import {evaluateInputs} from '../../calculators/formulas';
import {collectMeasurements} from '../../calculators/formulas/dryEye/measurements';
import {selectCutoffs} from '../../calculators/formulas/dryEye/status';
import {revealTests, selectVisibleInputs, setInput} from './draft';
import {useStoredDraft} from './useStoredDraft';

const WorkupContext = createContext(null);

/** Holds the Draft of one patient, stores it while it has unsaved changes, and derives the live result. */
export function WorkupProvider({definition, initialDraft, children}) {
  const [draft, setDraft] = useState(initialDraft);
  const [fieldTarget, setFieldTarget] = useState(null);
  const [, setStoredDraft] = useStoredDraft();
  useEffect(() => setStoredDraft(draft.editedAt === null ? null : draft), [draft, setStoredDraft]);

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
    markSaved: () => updateDraft({editedAt: null}),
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
