import xor from 'lodash/xor';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {BottomBar, ScrollContent} from '../../../components/Screen';
import {ResultActions} from '../../calculators/result/ResultActions';
import {createRun} from '../state/createRun';
import {getInputTarget, getMissingTestTarget} from '../state/fieldTargets';
import {RATING_KEYS} from '../state/sections';
import {useFieldErrors} from '../state/useFieldErrors';
import {useWorkup} from '../state/WorkupContext';
import {formatFieldLabel} from '../text/describeFields';
import {formatHeadline, listScores} from '../text/describeResult';
import {formatNote} from '../text/formatNote';
import {ResultView} from './ResultView';

function InvalidFields() {
  const {t} = useTranslation();
  const {openField} = useWorkup();
  const {fieldErrors} = useFieldErrors();
  return (
    <ScrollContent>
      <Notice tone="error" title={t('dryEye.live.invalid')} message={t('dryEye.result.blocked')} />
      <CardList>
        {fieldErrors.map(({field, message, inputIds}) => (
          <ListRow
            key={field.key}
            icon="pencil-outline"
            tone="error"
            title={formatFieldLabel(field)}
            subtitle={message}
            onPress={() => openField(getInputTarget(inputIds[0] ?? field.key))}
          />
        ))}
      </CardList>
    </ScrollContent>
  );
}

function LiveResult() {
  const {definition, draft, values, result, changeInput, editDraft, createSaveAction, markSaved, openField, openStep} =
    useWorkup();
  const run = createRun({definition, values, result, selectedOptions: draft.selectedOptions});
  const saveAction = createSaveAction({...run, headline: formatHeadline(run), onSaved: markSaved});
  const actions = {
    selectCriteria: (criteria) => changeInput('criteria', criteria),
    toggleOption: (option) => editDraft({selectedOptions: xor(draft.selectedOptions, [option])}),
    openMissingTest: (missingTest) => openField(getMissingTestTarget(missingTest, values)),
    openTriage: () => openStep('symptoms'),
    openDriverTests: () => openStep('subtype'),
    openRatings: () => openField({testKeys: RATING_KEYS}),
    openPreviousScore() {
      if (!values.previous) {
        changeInput('previous.instrument', listScores(run)[0].instrument);
      }
      openField(getInputTarget('previous.total'));
    },
  };
  return (
    <>
      <ScrollContent>
        <ResultView run={run} actions={actions} />
      </ScrollContent>
      <BottomBar>
        <ResultActions note={formatNote(run)} mainAction={saveAction} />
      </BottomBar>
    </>
  );
}

export function ResultStep() {
  return useWorkup().result.errors ? <InvalidFields /> : <LiveResult />;
}
