import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {FieldError} from '../../components/FieldError';
import {GroupedList} from '../../components/GroupedList';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ConfirmDialog} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {formatDateTime} from '../../format/dates';
import {spacing} from '../../theme';
import {useDiscardEntry, useOutboxEntries, useResendEntry} from './useOutbox';

const STATE_BADGES = {
  queued: {tone: 'warning', icon: 'clock-outline'},
  failed: {tone: 'error', icon: 'alert-circle-outline'},
};

function OutboxRow({entry, onDiscard}) {
  const {t} = useTranslation();
  const resend = useResendEntry();
  const {id, kind, payload, state} = entry;
  const typedText = payload.text ?? payload.title ?? payload.body;
  return (
    <View>
      <ListRow
        title={t([`account.outbox.kinds.${kind}`, 'account.outbox.kinds.other'])}
        subtitle={formatDateTime(entry.createdAt)}
        trailing={<Badge {...STATE_BADGES[state]} label={t(`account.outbox.states.${state}`)} />}
      />
      {Boolean(typedText) && (
        <Text selectable numberOfLines={state === 'failed' ? undefined : 3} style={styles.text}>
          {typedText}
        </Text>
      )}
      {state === 'failed' && (
        <View style={styles.text}>
          <FieldError message={entry.errorMessage} />
          <View style={styles.actions}>
            <Button variant="destructiveText" isCompact label={t('account.outbox.discard')} onPress={onDiscard} />
            <Button variant="tonal" isCompact label={t('common.retry')} onPress={() => resend.mutate({id})} />
          </View>
        </View>
      )}
    </View>
  );
}

export function OutboxScreen({navigation}) {
  const {t} = useTranslation();
  const discard = useDiscardEntry();
  const [discardedId, setDiscardedId] = useState(null);
  const closeDialog = () => setDiscardedId(null);
  return (
    <Screen>
      <ScreenHeader title={t('account.outbox.title')} />
      <QueryView query={useOutboxEntries()}>
        {(entries) =>
          entries.length > 0 ? (
            <GroupedList
              sections={[{items: entries}]}
              getItemKey={(entry) => entry.id}
              renderItem={(entry) => <OutboxRow entry={entry} onDiscard={() => setDiscardedId(entry.id)} />}
            />
          ) : (
            <EmptyState
              icon="check-all"
              title={t('account.outbox.emptyTitle')}
              message={t('account.outbox.emptyMessage')}
              actionLabel={t('common.done')}
              onAction={navigation.goBack}
            />
          )
        }
      </QueryView>
      <ConfirmDialog
        isDestructive
        isVisible={discardedId !== null}
        title={t('account.outbox.discardTitle')}
        message={t('account.outbox.discardMessage')}
        confirmLabel={t('account.outbox.discard')}
        onConfirm={() => discard.mutate(discardedId, {onSettled: closeDialog})}
        onCancel={closeDialog}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: {marginHorizontal: 14, marginBottom: spacing.md},
  actions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm, marginTop: spacing.sm},
});
