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
import {refreshQueries} from '../../state/refreshQueries';
import {showSnackbar} from '../../state/snackbarStore';
import {useFormMutation} from '../account/useFormMutation';
import {requestAndCache} from './cache/forumCache';
import {redactMember, writePosts, writeThreads} from './cache/forumRepository';
import {SERVER_QUERY_KEY} from './cache/queryKeys';
import {deleteAttachment, uploadAttachment} from './compose/attachments';
import {useForumContext} from './useForumQueries';

/** Returns mutation options that run change(context, variables), show its message and refetch the forums. */
function useMutationOptions(change) {
  const context = useForumContext();
  return {
    mutationFn: (variables) => change(context, variables),
    onSuccess(message) {
      showSnackbar(message);
      refreshQueries(context.queryClient, SERVER_QUERY_KEY);
    },
  };
}

export function useToggleFollow() {
  const {t} = useTranslation();
  const options = useMutationOptions(async (context, thread) => {
    const isFollowed = !thread.isFollowed;
    await requestAndCache(
      context,
      () => (isFollowed ? followThread : unfollowThread)(context.api, thread.id),
      (database) => writeThreads(database, [{...thread, isFollowed, unreadCount: 0}]),
    );
    return t(isFollowed ? 'community.following.followed' : 'community.following.unfollowed');
  });
  return useMutation(options);
}

/** Its variables are the values of a post form. onSaved is called even if that form has closed. */
export function useUpdatePost(postId, onSaved) {
  const {t} = useTranslation();
  const options = useMutationOptions(async (context, {title, body, image}) => {
    const imageKey = image?.path ? await uploadAttachment(context, image) : (image?.key ?? null);
    await requestAndCache(
      context,
      () => updatePost(context.api, postId, {title, body, imageKey}),
      (database, post) => writePosts(database, [post]),
    );
    onSaved();
    await deleteAttachment(context.services, image);
    return t('community.post.saved');
  });
  return useFormMutation(options);
}

export function useDeletePost() {
  const {t} = useTranslation();
  const options = useMutationOptions(async (context, post) => {
    await requestAndCache(
      context,
      () => deletePost(context.api, post.id),
      (database) => writePosts(database, [{...post, state: 'deleted', body: '', image: null}]),
    );
    return t('community.deletion.done');
  });
  return useFormMutation(options);
}

export function useReportPost(postId) {
  const {t} = useTranslation();
  const options = useMutationOptions(async ({api}, reason) => {
    await reportPost(api, postId, reason);
    return t('community.report.done');
  });
  return useFormMutation(options);
}

export function useBlockMember() {
  const {t} = useTranslation();
  const options = useMutationOptions(async (context, member) => {
    await requestAndCache(
      context,
      () => blockMember(context.api, member.id),
      (database) => redactMember(database, member.id),
    );
    return t('community.blocks.done', {name: member.displayName});
  });
  return useFormMutation(options);
}

export function useUnblockMember() {
  const {t} = useTranslation();
  const options = useMutationOptions(async ({api}, member) => {
    await unblockMember(api, member.id);
    return t('community.blocks.unblocked', {name: member.displayName});
  });
  return useMutation(options);
}
