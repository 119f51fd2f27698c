import {screen} from '@testing-library/react-native';
import {buildUser} from '../../../../dev/testing/builders';
import {openScreen, pressButton, pressControl} from './screenTesting';

const MEMBER = buildUser({id: 'm1', displayName: 'Test Seller'});
const CREATED_AT = '2027-01-09T00:00:00Z';

const openQueue = (routeName, path, item) => openScreen(routeName, {responses: {[`GET ${path}`]: {items: [item]}}});

function openReport(fields) {
  const post = {id: 'p1', threadId: 't1', author: MEMBER, body: 'Cheap lenses', createdAt: CREATED_AT};
  return openQueue('ReportQueue', '/editor/reports', {
    post,
    state: 'hidden',
    threadTitle: 'Lenses',
    reports: [],
    ...fields,
  });
}

test('refuses the console to a member', async () => {
  await openScreen('EditorConsole', {user: MEMBER});

  expect(screen.getByText('For editors only')).toBeOnTheScreen();
});

test('dismisses the reports of a post', async () => {
  const {writes} = await openReport();

  await pressButton('Dismiss');
  await pressButton('Dismiss');

  expect(writes).toEqual([{route: 'POST /editor/posts/p1/ruling', body: {decision: 'dismiss'}}]);
});

test.each([
  ['Lock thread', false, 'PUT'],
  ['Unlock thread', true, 'DELETE'],
])('%s changes the lock of a reported post’s thread', async (name, isThreadLocked, expectedMethod) => {
  const {writes} = await openReport({isThreadLocked});

  await pressButton(name);

  expect(writes).toEqual([{route: `${expectedMethod} /editor/threads/t1/lock`}]);
});

test('suspends the author of a reported post', async () => {
  const {writes} = await openReport();

  await pressButton('Suspend');
  await pressButton('Suspend');

  expect(writes).toEqual([{route: 'PUT /editor/suspensions/m1'}]);
});

test('reinstates a suspended member', async () => {
  const {writes} = await openQueue('Suspensions', '/editor/suspensions', MEMBER);

  await pressButton('Reinstate Test Seller');

  expect(writes).toEqual([{route: 'DELETE /editor/suspensions/m1'}]);
});

test('approves the version of a directory entry that is shown', async () => {
  const entry = {id: 'd1', name: 'Eye Clinic', specialty: 'lowVision', contactUrl: '', state: 'pending', version: 3};
  const {writes} = await openQueue('DirectoryApprovals', '/editor/directory', entry);

  await pressButton('Approve');

  expect(writes).toEqual([{route: 'POST /editor/directory/d1/decision', body: {state: 'listed', version: 3}}]);
});

test('deactivates a feed', async () => {
  const feed = {title: 'News', url: 'https://example.org/rss', category: 'news'};
  const {writes} = await openQueue('EditorFeeds', '/editor/feeds', {...feed, id: 'f1', active: true});

  await pressControl('switch', 'Active');

  expect(writes).toEqual([{route: 'PUT /editor/feeds/f1', body: {...feed, active: false}}]);
});

test('marks feedback as read', async () => {
  const message = {id: 'b1', author: null, text: 'Thank you', appVersion: '0.1.0', createdAt: CREATED_AT};
  const {writes} = await openQueue('FeedbackInbox', '/editor/feedback', message);

  await pressButton('Mark as read');

  expect(writes).toEqual([{route: 'PUT /editor/feedback/b1/read'}]);
});

test('removes a recording', async () => {
  const recording = {id: 'r1', kind: 'audio', title: 'Lecture', durationSec: 60, bytes: 1000};
  const {writes} = await openQueue('EditorMedia', '/media', recording);

  await pressButton('Remove Lecture');
  await pressButton('Remove');

  expect(writes).toEqual([{route: 'DELETE /editor/media/r1'}]);
});

test('lists an action with its target and its editor', async () => {
  const entry = {id: 1, editor: buildUser(), action: 'suspendMember', targetName: 'Test Seller', createdAt: CREATED_AT};

  await openQueue('EditorActivity', '/editor/audit-log', entry);

  expect(screen.root).toHaveTextContent(/Suspended a member.*Test Seller.*Test Clinician/);
});
