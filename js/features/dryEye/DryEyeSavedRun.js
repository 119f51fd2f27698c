import {SavedRunLayout} from '../calculators/SavedRunLayout';
import {ResultView} from './result/ResultView';
import {formatNote} from './text/formatNote';

export function DryEyeSavedRun({definition, entry}) {
  const run = {...entry, definition};
  return (
    <SavedRunLayout definition={definition} entry={entry} note={formatNote(run)}>
      <ResultView run={run} />
    </SavedRunLayout>
  );
}
