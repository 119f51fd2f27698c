import {useTranslation} from 'react-i18next';
import {useForum} from '../useForumQueries';
import {PostForm} from './PostForm';
import {PostFormScreen} from './PostFormScreen';
import {usePostDraft} from './usePostDraft';
import {useQueuePost} from './useQueuePost';

function NewThreadForm({forumId}) {
  const {t} = useTranslation();
  const forum = useForum(forumId);
  const draft = usePostDraft(`thread:${forumId}`, {title: '', body: '', image: null});
  const {queuePost, isPending, rulesSheet} = useQueuePost(draft.closeForm);
  return (
    <>
      <PostForm
        draft={draft}
        submitLabel={forum ? t('community.compose.postIn', {forum: forum.title}) : t('community.compose.post')}
        isPending={isPending}
        onSubmit={(values) => queuePost({kind: 'thread', payload: {forumId, ...values}})}
      />
      {rulesSheet}
    </>
  );
}

export function NewThreadScreen({route}) {
  const {t} = useTranslation();
  return (
    <PostFormScreen title={t('community.compose.newThread')}>
      <NewThreadForm forumId={route.params.forumId} />
    </PostFormScreen>
  );
}
