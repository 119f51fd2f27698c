import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {listFeedback, markFeedbackRead} from '../../../api/moderation';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';
import {createEditorScreen} from '../EditorScreen';
import {MemberCard} from '../MemberCard';
import {QueueCards} from '../QueueList';
import {useEditorMutation, useEditorPages} from '../useEditorRequests';

function FeedbackCard({message: {id, author, text, appVersion, isRead, createdAt}}) {
  const {t} = useTranslation();
  const markRead = useEditorMutation((api) => markFeedbackRead(api, id));
  return (
    <MemberCard
      member={author ?? {id: null, displayName: t('editor.feedback.signedOut')}}
      createdAt={createdAt}
      badge={!isRead && <Badge tone="violet" label={t('editor.feedback.unread')} />}
    >
      <Text selectable>{text}</Text>
      <View style={styles.footer}>
        <Text variant="secondary" color="muted">
          {t('editor.feedback.appVersion', {appVersion})}
        </Text>
        {!isRead && (
          <Button
            variant="tonal"
            isCompact
            label={t('editor.feedback.markRead')}
            isLoading={markRead.isPending}
            onPress={() => markRead.mutate()}
          />
        )}
      </View>
    </MemberCard>
  );
}

function FeedbackInbox() {
  return (
    <QueueCards
      name="feedback"
      icon="message-text-outline"
      query={useEditorPages(['feedback'], listFeedback)}
      renderItem={(message) => <FeedbackCard message={message} />}
    />
  );
}

export const FeedbackInboxScreen = createEditorScreen('editor.feedback.title', FeedbackInbox);

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
