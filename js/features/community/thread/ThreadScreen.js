import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {EmptyState} from '../../../components/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {ServerDataView} from '../../../components/ServerDataView';
import {useOpenTab} from '../../../components/useOpenTab';
import {useAccount} from '../../account/accountStore';
import {ThreadLockButton} from '../../editor/moderation/ThreadLockButton';
import {ReplyBar} from '../compose/ReplyBar';
import {useToggleFollow} from '../useForumMutations';
import {useForum, useThread} from '../useForumQueries';
import {PostList} from './PostList';
import {ThreadSkeleton} from './ThreadSkeleton';

function FollowButton({thread}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isSignedIn} = useAccount();
  const toggleFollow = useToggleFollow();
  const openSignIn = () => navigation.navigate('SignIn', {reason: t('community.following.signInReason')});
  return (
    <IconButton
      icon={thread.isFollowed ? 'bell-check' : 'bell-plus-outline'}
      color={thread.isFollowed ? 'primary' : 'text'}
      label={t(thread.isFollowed ? 'community.following.unfollow' : 'community.following.follow')}
      disabled={toggleFollow.isPending}
      onPress={isSignedIn ? () => toggleFollow.mutate(thread) : openSignIn}
    />
  );
}

function MissingThread() {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  return (
    <EmptyState
      icon="comment-question-outline"
      tone="neutral"
      title={t('community.thread.missingTitle')}
      message={t('community.thread.missingMessage')}
      actionLabel={t('community.following.browse')}
      onAction={() => openTab('Community')}
    />
  );
}

function Conversation({thread, ...props}) {
  const [lastReplyId, setLastReplyId] = useState(null);
  return (
    <>
      <PostList thread={thread} lastReplyId={lastReplyId} {...props} />
      <ReplyBar thread={thread} onQueued={(entry) => setLastReplyId(entry.id)} />
    </>
  );
}

export function ThreadScreen({route}) {
  const {threadId, unreadCount = 0} = route.params;
  const {data, serverQuery} = useThread(threadId);
  const forum = useForum(data?.thread.forumId);
  return (
    <Screen>
      <ScreenHeader title={forum?.title}>
        {data && <ThreadLockButton thread={data.thread} onChange={serverQuery.refetch} />}
        {data && <FollowButton thread={data.thread} />}
      </ScreenHeader>
      {!data && serverQuery.error?.code === 'not_found' ? (
        <MissingThread />
      ) : (
        <ServerDataView data={data} serverQuery={serverQuery} skeleton={<ThreadSkeleton />}>
          {() => <Conversation key={threadId} {...data} serverQuery={serverQuery} unreadCount={unreadCount} />}
        </ServerDataView>
      )}
    </Screen>
  );
}
