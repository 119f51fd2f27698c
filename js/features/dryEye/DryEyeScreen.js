import {useState} from 'react';
import {Screen} from '../../components/Screen';
import {createCalculatorTargetId} from '../../database/targetIds';
import {useRecordRecent} from '../recents/useRecents';
import {DraftGate} from './DraftGate';
import {createDraft} from './state/draft';
import {getStoredDraft} from './state/useStoredDraft';
import {WorkupProvider} from './state/WorkupContext';
import {Workup} from './Workup';

/**
 * `params.initialInputs` starts from a saved run. An unfinished work-up may be another patient's, so it opens only
 * with `params.shouldResume` or from the prompt.
 */
export function DryEyeScreen({definition, params: {initialInputs, shouldResume}}) {
  const [initialDraft, setInitialDraft] = useState(
    () => (shouldResume && getStoredDraft()) || createDraft(initialInputs),
  );
  const [startCount, setStartCount] = useState(0);
  useRecordRecent(createCalculatorTargetId(definition.id));

  function startWorkup(draft) {
    setInitialDraft(draft);
    setStartCount(startCount + 1);
  }

  return (
    <Screen>
      <WorkupProvider key={startCount} definition={definition} initialDraft={initialDraft}>
        <DraftGate
          isOpeningCopy={Boolean(initialInputs)}
          onResume={startWorkup}
          onDiscard={() => startWorkup(createDraft(initialInputs))}
        >
          <Workup onNewPatient={() => startWorkup(createDraft())} />
        </DraftGate>
      </WorkupProvider>
    </Screen>
  );
}
