const {randomUUID} = require('node:crypto');
const fs = require('node:fs/promises');
const {callApi, createAccount, expect, getButton, getField} = require('.');

const GPS_PHOTO_PATH = 'server/internal/api/testdata/rotated-with-gps.jpg';
const PLATE_PATH = 'content/images/atlas/plate-pterygium.webp';

const getPost = (page, text) => page.getByRole('article').filter({hasText: text});

/** Creates an account that has accepted the community rules. */
async function createMember(profile) {
  const account = await createAccount(profile);
  return {...account, user: await callApi('PUT', '/me/rules-acceptance', {account})};
}

async function uploadPhoto(account) {
  const body = new FormData();
  body.append('file', new Blob([await fs.readFile(GPS_PHOTO_PATH)]));
  return (await callApi('POST', '/uploads', {account, body})).key;
}

function createThread(account, {forumId = 'oculoplastics', title = 'A question about ptosis', imageKey} = {}) {
  const body = {id: randomUUID(), title, body: 'How do you measure levator function?', imageKey};
  return callApi('POST', `/forums/${forumId}/threads`, {account, body});
}

function createReply(account, threadId, text) {
  return callApi('POST', `/threads/${threadId}/posts`, {account, body: {id: randomUUID(), body: text}});
}

async function sendReply(page, text) {
  await getField(page, 'Write a reply').fill(text);
  await getButton(page, 'Send reply').click();
}

async function attachFile(page, filePath) {
  await getButton(page, 'Attach an image').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from your library').click();
  await (await fileChooser).setFiles(filePath);
}

/** Opens the form of a new thread, and fills it with an image and a text that the server refuses. */
async function composeThreadWithIdentifier(page) {
  await getButton(page, 'New thread').click();
  await getField(page, 'Title').fill('Scleral lens over a pterygium');
  await getField(page, 'Message').fill('MRN 4471823, 20/40 with -2.25 -0.75 x 180.');
  await attachFile(page, PLATE_PATH);
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function choosePostAction(page, postText, action) {
  await getButton(getPost(page, postText), /^Options/).click();
  await getButton(page, action).click();
}

module.exports = {
  attachFile,
  choosePostAction,
  composeThreadWithIdentifier,
  createMember,
  createReply,
  createThread,
  getPost,
  GPS_PHOTO_PATH,
  sendReply,
  uploadPhoto,
};
