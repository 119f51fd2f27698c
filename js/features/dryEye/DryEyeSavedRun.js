import {SavedRunLayout} from '../calculators/SavedRunLayout';
import {ResultView} from './result/ResultView';
import {getCriteriaLabel} from './text/describeResult';
import {formatNote} from './text/formatNote';

export function DryEyeSavedRun({definition, entry}) {
  const run = {...entry, definition};
  const details = {...definition.details, sourceLabel: getCriteriaLabel(run)};
  return (
    <SavedRunLayout definition={{...definition, details}} entry={entry} note={formatNote(run)}>
      <ResultView run={run} />
    </SavedRunLayout>
  );
}
