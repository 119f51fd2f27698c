import {Alerts} from './Alerts';
import {CriteriaSection} from './CriteriaSection';
import {DriverSection} from './DriverSection';
import {FindingList} from './FindingList';
import {MissingTestSection} from './MissingTestSection';
import {OutcomeCard} from './OutcomeCard';
import {PlanSection} from './PlanSection';
import {ScoreChangeSection} from './ScoreChangeSection';
import {SeveritySection} from './SeveritySection';

/** The full result of a run. Without `actions` it is read-only, as for a saved run. */
export function ResultView({run, actions = {}}) {
  return (
    <>
      <Alerts run={run} onOpenTriage={actions.openTriage} />
      <OutcomeCard run={run} />
      <MissingTestSection run={run} onOpen={actions.openMissingTest} />
      <FindingList run={run} />
      <CriteriaSection run={run} onSelect={actions.selectCriteria} />
      <PlanSection run={run} onToggle={actions.toggleOption} />
      <DriverSection run={run} onOpenTests={actions.openDriverTests} />
      <SeveritySection run={run} onOpenRatings={actions.openRatings} />
      <ScoreChangeSection run={run} onOpen={actions.openPreviousScore} />
    </>
  );
}
