import {useTranslation} from 'react-i18next';
import {useMutation} from '@tanstack/react-query';
import {
  blockMember,
  deletePost,
  followThread,
  reportPost,
  unblockMember,
  unfollowThread,
  updatePost,
} from '../../api/forums';
import {showSnackbar} from '../../state/snackbarStore';
import {requestAndCache} from './cache/forumCache';
import {redactMember, writePosts, writeThreads} from './cache/forumRepository';
import {SERVER_QUERY_KEY} from './cache/queryKeys';
import {deleteAttachment, uploadAttachment} from './compose/attachments';
import {useForumContext} from './useForumQueries';

const SHOWS_OWN_ERROR = {meta: {showsOwnError: true}};

/** A mutation that runs change(context, variables), shows the message that it resolves to, and refetches the forums. */
function useForumMutation(change, options) {
  const context = useForumContext();
  return useMutation({
    mutationFn: (variables) => change(context, variables),
    onSuccess(message) {
      showSnackbar(message);
      context.queryClient.invalidateQueries({queryKey: SERVER_QUERY_KEY});
    },
    ...options,
  });
}

export function useToggleFollow() {
  const {t} = useTranslation();
  return useForumMutation(async (context, thread) => {
    const isFollowed = !thread.isFollowed;
    await requestAndCache(
      context,
      () => (isFollowed ? followThread : unfollowThread)(context.api, thread.id),
      (database) => writeThreads(database, [{...thread, isFollowed, unreadCount: 0}]),
    );
    return t(isFollowed ? 'community.following.followed' : 'community.following.unfollowed');
  });
}

/** Its variables are the values of a post form. */
export function useUpdatePost(postId) {
  const {t} = useTranslation();
  return useForumMutation(async (context, {title, body, image}) => {
    const imageKey = image?.path ? await uploadAttachment(context, image) : (image?.key ?? null);
    await requestAndCache(
      context,
      () => updatePost(context.api, postId, {title, body, imageKey}),
      (database, post) => writePosts(database, [post]),
    );
    await deleteAttachment(context.services, image);
    return t('community.post.saved');
  }, SHOWS_OWN_ERROR);
}

export function useDeletePost() {
  const {t} = useTranslation();
  return useForumMutation(async (context, post) => {
    await requestAndCache(
      context,
      () => deletePost(context.api, post.id),
      (database) => writePosts(database, [{...post, state: 'deleted', body: '', image: null}]),
    );
    return t('community.deletion.done');
  }, SHOWS_OWN_ERROR);
}

export function useReportPost(postId) {
  const {t} = useTranslation();
  return useForumMutation(async ({api}, reason) => {
    await reportPost(api, postId, reason);
    return t('community.report.done');
  }, SHOWS_OWN_ERROR);
}

export function useBlockMember() {
  const {t} = useTranslation();
  return useForumMutation(async (context, member) => {
    await requestAndCache(
      context,
      () => blockMember(context.api, member.id),
      (database) => redactMember(database, member.id),
    );
    return t('community.blocks.done', {name: member.displayName});
  }, SHOWS_OWN_ERROR);
}

export function useUnblockMember() {
  const {t} = useTranslation();
  return useForumMutation(async ({api}, member) => {
    await unblockMember(api, member.id);
    return t('community.blocks.unblocked', {name: member.displayName});
  });
}
