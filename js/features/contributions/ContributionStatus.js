import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge';
import {Notice} from '../../components/Notice';
import {BadgeRow} from '../editor/BadgeRow';
import {EntryStateBadge} from '../outbox/EntryStateBadge';

const REVIEW_STATE_BADGES = {
  submitted: {tone: 'info', icon: 'progress-clock'},
  accepted: {tone: 'success', icon: 'check'},
  rejected: {tone: 'neutral', icon: 'close'},
};

export function ContributionBadge({state}) {
  const {t} = useTranslation();
  return (
    <BadgeRow>
      {state in REVIEW_STATE_BADGES ? (
        <Badge {...REVIEW_STATE_BADGES[state]} label={t(`editor.contributions.states.${state}`)} />
      ) : (
        <EntryStateBadge state={state} />
      )}
    </BadgeRow>
  );
}

/** The reason that a contribution was not sent, or the editor's note if it has one. */
export function ContributionNotice({contribution: {state, editorNote, errorMessage}, style}) {
  const {t} = useTranslation();
  if (state === 'failed') {
    return <Notice tone="error" message={errorMessage} style={style} />;
  }
  const message = t('editor.contributions.editorNote', {note: editorNote});
  return Boolean(editorNote) && <Notice icon="message-reply-text-outline" message={message} style={style} />;
}
