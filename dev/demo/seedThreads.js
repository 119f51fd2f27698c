const path = require('node:path');
const {createCanvas, loadImage} = require('@napi-rs/canvas');
const {SAMPLE_MEMBERS, SAMPLE_THREADS} = require('./sampleThreads');

const ATLAS_DIRECTORY = path.resolve(__dirname, '../../content/images/atlas');

const createPostId = (threadIndex, postIndex) =>
  `${String(threadIndex).padStart(8, '0')}-0000-4000-8000-${String(postIndex).padStart(12, '0')}`;

async function uploadPlate(callApi, account, plateId) {
  const image = await loadImage(path.join(ATLAS_DIRECTORY, `${plateId}.webp`));
  const canvas = createCanvas(image.width, image.height);
  canvas.getContext('2d').drawImage(image, 0, 0);
  const body = new FormData();
  body.append('file', new Blob([await canvas.encode('jpeg')]));
  return (await callApi('POST', '/uploads', {account, body})).key;
}

async function createMembers({callApi, createAccount}) {
  const accounts = {};
  for (const [key, profile] of Object.entries(SAMPLE_MEMBERS)) {
    accounts[key] = await createAccount({email: `sample-${key}@example.com`, ...profile});
    await callApi('PUT', '/me/rules-acceptance', {account: accounts[key]});
  }
  return accounts;
}

/** Creates the sample threads that do not exist yet. clinician follows some of them, with their replies unread. */
async function seedThreads({callApi, createAccount, runSql, clinician, editor}) {
  const existingIds = new Set((await runSql('SELECT id FROM threads')).map(({id}) => id));
  let accounts;
  for (const [threadIndex, {forumId, title, posts, isFollowed, isLocked}] of SAMPLE_THREADS.entries()) {
    const threadId = createPostId(threadIndex, 0);
    if (existingIds.has(threadId)) {
      continue;
    }
    accounts ??= await createMembers({callApi, createAccount});
    const [{author, body, plateId}, ...replies] = posts;
    const account = accounts[author];
    const imageKey = plateId && (await uploadPlate(callApi, account, plateId));
    await callApi('POST', `/forums/${forumId}/threads`, {account, body: {id: threadId, title, body, imageKey}});
    if (isFollowed) {
      await callApi('PUT', `/threads/${threadId}/follow`, {account: clinician});
    }
    for (const [replyIndex, reply] of replies.entries()) {
      await callApi('POST', `/threads/${threadId}/posts`, {
        account: accounts[reply.author],
        body: {id: createPostId(threadIndex, replyIndex + 1), body: reply.body},
      });
    }
    if (isLocked) {
      await callApi('PUT', `/editor/threads/${threadId}/lock`, {account: editor});
    }
  }
}

module.exports = {seedThreads};
