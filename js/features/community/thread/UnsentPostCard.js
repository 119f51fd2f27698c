import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {Button} from '../../../components/Button';
import {FieldError} from '../../../components/FieldError';
import {Text} from '../../../components/Text';
import {formatRelativeTime} from '../../../format/dates';
import {useIsOnline} from '../../../state/connectivityStore';
import {useAccount} from '../../account/accountStore';
import {EntryStateBadge} from '../../outbox/EntryStateBadge';
import {DiscardEntryButton} from '../compose/DiscardEntryButton';
import {PostImage} from '../PostImage';
import {PostLayout} from './PostLayout';

/** A thread or reply that is in the outbox. */
export function UnsentPostCard({entry}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user, isExpired} = useAccount();
  const {title, body, image} = entry.payload;
  const isFailed = entry.state === 'failed';
  // Online and signed in, the request for a queued entry may already be in flight.
  const canDiscard = !useIsOnline() || isExpired || isFailed;
  if (!user) {
    return null;
  }
  return (
    <PostLayout
      author={user}
      name={t('community.post.you')}
      details={[formatRelativeTime(entry.createdAt)]}
      badge={<EntryStateBadge state={entry.state} />}
      action={canDiscard && <DiscardEntryButton entryId={entry.id} />}
    >
      {Boolean(title) && <Text weight="semibold">{title}</Text>}
      <Text selectable>{body}</Text>
      {image && <PostImage image={image} />}
      {isFailed && (
        <>
          <FieldError message={entry.errorMessage} />
          <Button
            isCompact
            variant="tonal"
            icon="pencil-outline"
            label={t('community.unsent.edit')}
            onPress={() => navigation.navigate('EditUnsentPost', {entry})}
          />
        </>
      )}
    </PostLayout>
  );
}
