import {useTranslation} from 'react-i18next';
import pick from 'lodash/pick';
import {getEntryDraftId, useResendEntry} from '../../outbox/useOutbox';
import {DiscardEntryButton} from './DiscardEntryButton';
import {PostForm} from './PostForm';
import {PostFormScreen} from './PostFormScreen';
import {usePostDraft} from './usePostDraft';

function UnsentPostForm({entry: {id, payload, errorMessage}}) {
  const {t} = useTranslation();
  const draft = usePostDraft(getEntryDraftId(id), pick(payload, ['title', 'body', 'image']));
  const resend = useResendEntry();
  // The payload's imageKey is dropped, because the image may have been replaced.
  const destination = pick(payload, ['forumId', 'threadId']);
  return (
    <PostForm
      draft={draft}
      refusalMessage={errorMessage}
      submitLabel={t('community.compose.post')}
      isPending={resend.isPending}
      onSubmit={(values) => resend.mutate({id, payload: {...destination, ...values}}, {onSuccess: draft.closeForm})}
    />
  );
}

/** Edits the failed outbox entry params.entry and queues it again. */
export function EditUnsentPostScreen({route, navigation}) {
  const {t} = useTranslation();
  const {entry} = route.params;
  return (
    <PostFormScreen
      title={t('community.post.edit')}
      action={<DiscardEntryButton entryId={entry.id} onDiscarded={() => navigation.goBack()} />}
    >
      <UnsentPostForm entry={entry} />
    </PostFormScreen>
  );
}
