import {useTranslation} from 'react-i18next';
import {setFieldErrors} from '../../../api/validation';
import {useUpdatePost} from '../useForumMutations';
import {PostForm} from './PostForm';
import {PostFormScreen} from './PostFormScreen';
import {usePostDraft} from './usePostDraft';

function EditPostForm({postId, values}) {
  const {t} = useTranslation();
  const draft = usePostDraft(`edit:${postId}`, values);
  const update = useUpdatePost(postId, draft.clearDraft);
  const savePost = (newValues) =>
    update.mutate(newValues, {onSuccess: draft.closeForm, onError: (error) => setFieldErrors(draft.form, error)});
  return (
    <PostForm
      draft={draft}
      offlineMessage={t('community.compose.offlineEdit')}
      error={update.error}
      submitLabel={t('common.save')}
      isPending={update.isPending}
      onSubmit={savePost}
    />
  );
}

/** Edits the published post params.postId, starting from params.values. */
export function EditPostScreen({route}) {
  const {t} = useTranslation();
  return (
    <PostFormScreen title={t('community.post.edit')}>
      <EditPostForm {...route.params} />
    </PostFormScreen>
  );
}
