import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {FlashList} from '@shopify/flash-list';
import differenceBy from 'lodash/differenceBy';
import {ContentColumn} from '../../../components/Screen';
import {ConnectionBanner} from '../../../components/ServerDataView';
import {Text} from '../../../components/Text';
import {useRefreshControl} from '../../../components/useRefreshControl';
import {spacing} from '../../../theme';
import {useAccount} from '../../account/accountStore';
import {useOutboxEntries} from '../../outbox/useOutbox';
import {PostActionSheet} from './PostActionSheet';
import {PostCard} from './PostCard';
import {UnsentPostCard} from './UnsentPostCard';
import {useUnreadPostIds} from './useUnreadPostIds';

const getItemType = (item) => ('payload' in item ? 'entry' : 'post');

/** The posts of a thread, then the user's unsent replies. It scrolls to lastReplyId, or the first unread or unsent one. */
export function PostList({thread, posts, serverQuery, unreadCount, lastReplyId}) {
  const {t} = useTranslation();
  const canReply = useAccount().isSignedIn && !thread.locked;
  const listRef = useRef(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [action, setAction] = useState(null);
  const entries = useOutboxEntries(['post']).data?.filter(({payload}) => payload.threadId === thread.id);
  const items = [...posts, ...differenceBy(entries, posts, 'id')];
  const unreadIds = useUnreadPostIds({thread, posts, unreadCount, isCurrent: serverQuery.isCurrent});
  const actionPost = posts.find(({id}) => id === action?.postId);

  const targetId = lastReplyId ?? unreadIds?.[0] ?? entries?.[0]?.id;
  const targetIndex = items.findIndex(({id}) => id === targetId);
  useEffect(() => {
    if (isLaidOut && targetIndex > 0) {
      listRef.current.scrollToIndex({index: targetIndex, animated: true});
    }
  }, [isLaidOut, targetIndex]);

  const renderItem = ({item}) => (
    <ContentColumn style={styles.item}>
      {getItemType(item) === 'entry' ? (
        // The key keeps an open discard dialog from moving to another entry when the cell is recycled.
        <UnsentPostCard key={item.id} entry={item} />
      ) : (
        <PostCard
          post={item}
          isUnread={unreadIds?.includes(item.id)}
          onOpenActions={(step) => setAction({postId: item.id, step})}
        />
      )}
    </ContentColumn>
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={({id}) => id}
        getItemType={getItemType}
        onLoad={() => setIsLaidOut(true)}
        refreshControl={useRefreshControl(serverQuery.refetch)}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <ContentColumn style={styles.item}>
            <Text role="heading" variant="title" color={thread.state === 'visible' ? 'text' : 'muted'}>
              {thread.state === 'visible' ? thread.title : t(`community.thread.titles.${thread.state}`)}
            </Text>
            <ConnectionBanner
              serverQuery={serverQuery}
              offlineMessage={canReply ? t('community.thread.offline') : undefined}
            />
          </ContentColumn>
        }
      />
      {actionPost && (
        <PostActionSheet thread={thread} post={actionPost} initialStep={action.step} onClose={() => setAction(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({item: {paddingBottom: spacing.md}});
