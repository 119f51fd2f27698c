import {useState} from 'react';
import {Screen} from '../../components/Screen';
import {createCalculatorTargetId} from '../../database/targetIds';
import {useRecordRecent} from '../recents/useRecents';
import {ResumePrompt} from './ResumePrompt';
import {createDraft} from './state/draft';
import {useStoredDraft} from './state/useStoredDraft';
import {WorkupProvider} from './state/WorkupContext';
import {Workup} from './Workup';

/**
 * `params.initialInputs` starts from a saved run. An unfinished work-up may be another patient's, so it opens only
 * with `params.shouldResume` or from the prompt.
 */
export function DryEyeScreen({definition, params: {initialInputs, shouldResume}}) {
  const [storedDraft] = useStoredDraft();
  const [isPromptVisible, setIsPromptVisible] = useState(storedDraft !== null && !shouldResume);
  const [initialDraft, setInitialDraft] = useState(() => storedDraft ?? createDraft(initialInputs));
  const [startCount, setStartCount] = useState(0);
  useRecordRecent(createCalculatorTargetId(definition.id));

  function startWorkup(draft) {
    setInitialDraft(draft);
    setStartCount(startCount + 1);
    setIsPromptVisible(false);
  }

  return (
    <Screen>
      {isPromptVisible ? (
        <ResumePrompt
          definition={definition}
          draft={initialDraft}
          isOpeningCopy={Boolean(initialInputs)}
          onResume={() => startWorkup(initialDraft)}
          onDiscard={() => startWorkup(createDraft(initialInputs))}
        />
      ) : (
        <WorkupProvider key={startCount} definition={definition} initialDraft={initialDraft}>
          <Workup onNewPatient={() => startWorkup(createDraft())} />
        </WorkupProvider>
      )}
    </Screen>
  );
}
