import {act, fireEvent, fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {buildUser} from '../../../../dev/testing/builders';
import {renderWithServices} from '../../../../dev/testing/renderWithServices';
import {expireSession, saveUser, startSession} from '../../account/session';
import {listOutboxEntries} from '../../outbox/outboxRepository';
import {ReplyBar} from '../compose/ReplyBar';
import {buildThread} from './forumFixtures';

const USER = buildUser();

const queryReplyField = () => screen.queryByLabelText('Write a reply');
const getSendButton = () => screen.getByRole('button', {name: 'Send reply'});

function renderReplyBar({thread = buildThread(), user = USER} = {}) {
  return renderWithServices(() => <ReplyBar thread={thread} onQueued={() => {}} />, {user});
}

test('takes no reply to a locked thread', async () => {
  await renderReplyBar({thread: buildThread({locked: true})});

  expect(screen.getByText(/This thread is locked/)).toBeOnTheScreen();
  expect(queryReplyField()).toBeNull();
});

test('takes no reply from a suspended member', async () => {
  await renderReplyBar({user: buildUser({isSuspended: true})});

  expect(screen.getByText(/suspended your account/)).toBeOnTheScreen();
  expect(queryReplyField()).toBeNull();
});

describe('a typed reply', () => {
  let services;

  beforeEach(async () => {
    services = await renderReplyBar();
    await fireEventAsync.changeText(queryReplyField(), 'Reply text');
  });

  test('survives an expiry and the next sign-in', async () => {
    await act(() => expireSession(services, 'token'));

    await act(() => startSession(services, {token: 'second', user: USER}));

    expect(queryReplyField()).toHaveDisplayValue('Reply text');
  });

  test('stays readable after a suspension, and cannot be sent', async () => {
    await act(() => saveUser(services, {...USER, isSuspended: true}));

    expect(queryReplyField()).toHaveDisplayValue('Reply text');
    expect(getSendButton()).toBeDisabled();
  });

  test('is queued once after a double tap', async () => {
    await act(async () => {
      fireEvent.press(getSendButton());
      fireEvent.press(getSendButton());
    });

    await waitFor(() => expect(queryReplyField()).toHaveDisplayValue(''));
    expect(await listOutboxEntries(services.database, {ownerId: USER.id})).toMatchObject([
      {payload: {body: 'Reply text'}},
    ]);
  });
});
