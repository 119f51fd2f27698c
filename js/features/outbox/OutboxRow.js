import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import compact from 'lodash/compact';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldError';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {formatDateTime} from '../../format/dates';
import {spacing} from '../../theme';
import {POST_KINDS} from '../community/outboxSenders';
import {EntryStateBadge} from './EntryStateBadge';
import {useResendEntry} from './useOutbox';

/** A refused post opens in its form, because the same text would be refused again. */
function ResendButton({entry}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const resend = useResendEntry();
  const action = POST_KINDS.includes(entry.kind)
    ? {label: t('community.unsent.edit'), onPress: () => navigation.navigate('EditUnsentPost', {entry})}
    : {label: t('common.retry'), onPress: () => resend.mutate({id: entry.id})};
  return <Button variant="tonal" isCompact {...action} />;
}

export function OutboxRow({entry, onDiscard}) {
  const {t} = useTranslation();
  const {kind, payload, state} = entry;
  const isFailed = state === 'failed';
  const typedText = compact([payload.title, payload.body, payload.text]).join('\n');
  return (
    <View>
      <ListRow
        title={t([`account.outbox.kinds.${kind}`, 'account.outbox.kinds.other'])}
        subtitle={formatDateTime(entry.createdAt)}
        trailing={<EntryStateBadge state={state} />}
      />
      {typedText !== '' && (
        <Text selectable numberOfLines={isFailed ? undefined : 3} style={styles.text}>
          {typedText}
        </Text>
      )}
      {isFailed && (
        <View style={styles.text}>
          <FieldError message={entry.errorMessage} />
          <View style={styles.actions}>
            <Button variant="destructiveText" isCompact label={t('account.outbox.discard')} onPress={onDiscard} />
            <ResendButton entry={entry} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: {marginHorizontal: 14, marginBottom: spacing.md},
  actions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm, marginTop: spacing.sm},
});
