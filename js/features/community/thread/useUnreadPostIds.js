import {useEffect, useState} from 'react';
import {useIsFocused} from '@react-navigation/native';
import noop from 'lodash/noop';
import takeRight from 'lodash/takeRight';
import {markThreadRead} from '../../../api/forums';
import {useAccount} from '../../account/accountStore';
import {useApi} from '../../account/useApi';

/**
 * Marks a followed thread as read while it is on the screen. Returns the identifiers of the last unreadCount posts by
 * other members, fixed when isCurrent first becomes true and null until then.
 */
export function useUnreadPostIds({thread, posts, unreadCount, isCurrent}) {
  const api = useApi();
  const {user, isSignedIn} = useAccount();
  const [unreadIds, setUnreadIds] = useState(null);
  if (unreadIds === null && isCurrent) {
    const otherMembersPosts = posts.filter(({state, author}) => state === 'visible' && author.id !== user?.id);
    setUnreadIds(takeRight(otherMembersPosts, unreadCount).map(({id}) => id));
  }

  const isReading = useIsFocused() && isSignedIn && isCurrent && thread.isFollowed;
  const lastPosition = posts.at(-1).position;
  useEffect(() => {
    if (isReading) {
      // After a failure the thread stays unread until it is opened again.
      markThreadRead(api, thread.id, lastPosition).catch(noop);
    }
  }, [api, isReading, lastPosition, thread.id]);
  return unreadIds;
}
