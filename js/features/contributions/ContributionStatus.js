import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Notice} from '../../components/Notice';
import {spacing} from '../../theme';
import {BadgeRow} from '../editor/BadgeRow';

const STATE_BADGES = {
  queued: {tone: 'warning', icon: 'clock-outline'},
  failed: {tone: 'error', icon: 'alert-circle-outline'},
  submitted: {tone: 'info', icon: 'progress-clock'},
  accepted: {tone: 'success', icon: 'check'},
  rejected: {tone: 'neutral', icon: 'close'},
};

/** The state of a contribution, with the editor's note or the reason that it was not sent. */
export function ContributionStatus({contribution: {state, editorNote, errorMessage}}) {
  const {t} = useTranslation();
  return (
    <View style={styles.status}>
      <BadgeRow>
        <Badge {...STATE_BADGES[state]} label={t(`editor.contributions.states.${state}`)} />
      </BadgeRow>
      {Boolean(editorNote) && (
        <Notice icon="message-reply-text-outline" message={t('editor.contributions.editorNote', {note: editorNote})} />
      )}
      {state === 'failed' && <Notice tone="error" message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({status: {gap: spacing.sm}});
