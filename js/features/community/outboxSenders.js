import {acceptRules, createPost, createThread} from '../../api/forums';
import {refreshQueries} from '../../state/refreshQueries';
import {saveUser} from '../account/session';
import {requestAndCache} from './cache/forumCache';
import {writePosts, writeThreads} from './cache/forumRepository';
import {getThreadListQueryKey} from './cache/queryKeys';
import {deleteAttachment, uploadAttachment} from './compose/attachments';

/** The kinds of the outbox entries that hold a post. */
export const POST_KINDS = ['thread', 'post'];

/** Resolves to the result of sendPost(imageKey). The key is saved with the entry, so that a retry skips the upload. */
async function sendWithImage(payload, context, sendPost) {
  if (!payload.image) {
    return sendPost(null);
  }
  if (payload.imageKey) {
    try {
      return await sendPost(payload.imageKey);
    } catch (error) {
      // The server deletes an upload that no post has used within 7 days.
      if (error.code !== 'image_not_found') {
        throw error;
      }
    }
  }
  const imageKey = await uploadAttachment(context, payload.image);
  await context.savePayload({...payload, imageKey});
  return sendPost(imageKey);
}

export const communitySenders = {
  async rulesAcceptance(entry, {api, services}) {
    await saveUser(services, await acceptRules(api));
  },

  async thread({id, payload}, context) {
    const {forumId, title, body, image} = payload;
    const sendThread = (imageKey) => createThread(context.api, forumId, {id, title, body, imageKey});
    await requestAndCache(
      context,
      () => sendWithImage(payload, context, sendThread),
      (database, thread) => writeThreads(database, [thread]),
    );
    await refreshQueries(context.queryClient, getThreadListQueryKey(forumId));
    await deleteAttachment(context.services, image);
  },

  async post({id, payload}, context) {
    const {threadId, body, image} = payload;
    const sendReply = (imageKey) => createPost(context.api, threadId, {id, body, imageKey});
    await requestAndCache(
      context,
      () => sendWithImage(payload, context, sendReply),
      (database, post) => writePosts(database, [post]),
    );
    await deleteAttachment(context.services, image);
  },
};
