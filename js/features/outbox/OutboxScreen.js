import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {EmptyState} from '../../components/EmptyState';
import {GroupedList} from '../../components/GroupedList';
import {Notice, OfflineBanner} from '../../components/Notice';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ConfirmDialog} from '../../components/Sheet';
import {useIsOnline} from '../../state/connectivityStore';
import {spacing} from '../../theme';
import {useAccount} from '../account/accountStore';
import {OutboxRow} from './OutboxRow';
import {useDiscardEntry, useOutboxEntries} from './useOutbox';

/** Says why the queued entries are not being sent. */
function WaitingNotice() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {isExpired} = useAccount();
  if (isExpired) {
    return (
      <Notice
        tone="warning"
        message={t('account.outbox.expired')}
        actionLabel={t('account.signIn')}
        onAction={() => navigation.navigate('SignIn')}
        style={styles.notice}
      />
    );
  }
  return !isOnline && <OfflineBanner message={t('account.outbox.offline')} style={styles.notice} />;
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
              ListHeaderComponent={entries.some(({state}) => state === 'queued') ? WaitingNotice : null}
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

const styles = StyleSheet.create({notice: {marginBottom: spacing.md}});
