import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {GroupLabel} from '../../components/SectionTitle';
import {DryEyeSavedRun} from '../dryEye/DryEyeSavedRun';
import {useHistoryEntry} from '../history/useHistory';
import {CalculatorStatusScreen} from './CalculatorStatusScreen';
import {hasPresenter, presentResult} from './presenters';
import {describeInputs} from './result/describeInputs';
import {formatNote} from './result/formatNote';
import {ResultDetails} from './result/ResultDetails';
import {ResultFigure} from './result/ResultFigure';
import {ResultHeadline} from './result/ResultHeadline';
import {ValueRows} from './result/ValueRows';
import {SavedRunLayout} from './SavedRunLayout';
import {useCalculatorDefinition} from './useCalculatorDefinition';

function SavedRun({entry}) {
  const {t} = useTranslation();
  const {toolId, inputs, version} = entry;
  const query = useCalculatorDefinition(toolId);
  const definition = query.data;
  if (definition && toolId === 'dryEye') {
    return <DryEyeSavedRun definition={definition} entry={entry} />;
  }
  if (!definition || !hasPresenter(toolId)) {
    return <CalculatorStatusScreen query={query} subject="calculator" />;
  }
  const presentation = presentResult(toolId, entry);
  return (
    <SavedRunLayout
      definition={definition}
      entry={entry}
      note={formatNote({definition, version, inputs, presentation})}
    >
      <Card>
        <ResultHeadline presentation={presentation} />
        {presentation.figure && <ResultFigure presentation={presentation} />}
      </Card>
      <ResultDetails presentation={presentation} />
      <GroupLabel title={t('calculators.savedRun.inputs')} />
      <ValueRows rows={describeInputs(definition.inputsSchema, inputs)} />
    </SavedRunLayout>
  );
}

export function SavedRunScreen({route}) {
  const query = useHistoryEntry(route.params.entryId);
  return query.data ? <SavedRun entry={query.data} /> : <CalculatorStatusScreen query={query} subject="run" />;
}
