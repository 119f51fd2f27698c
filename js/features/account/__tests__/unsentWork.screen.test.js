import {fireEventAsync, screen} from '@testing-library/react-native';
import {buildUser} from '../../../../dev/testing/builders';
import {createTestDatabase} from '../../../../dev/testing/createTestDatabase';
import {renderWithServices} from '../../../../dev/testing/renderWithServices';
import {saveSetting} from '../../../state/settingsStore';
import {createEnqueueStatements} from '../../outbox/outboxRepository';
import {useAccountStore} from '../accountStore';
import {SignInScreen} from '../SignInScreen';
import {SignOutRow} from '../SignOutRow';

const user = buildUser();
let database;

const saveDraft = () => saveSetting(database, 'account.drafts', {feedback: {text: 'Unfinished'}});
const enqueueFeedback = (ownerId) =>
  database.executeBatch(createEnqueueStatements(ownerId, [{kind: 'feedback', payload: {text: 'Queued'}}]));

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('sign-out', () => {
  const pressSignOut = () => fireEventAsync.press(screen.getByRole('button', {name: 'Sign out'}));

  beforeEach(() => renderWithServices(SignOutRow, {database, user}));

  test('asks before it erases a draft', async () => {
    await saveDraft();

    await pressSignOut();

    expect(
      await screen.findByText('1 draft is only on this phone. It will be lost if you sign out now.'),
    ).toBeVisible();
  });

  test('names the unsent changes and the drafts', async () => {
    await Promise.all([saveDraft(), enqueueFeedback(user.id), enqueueFeedback(user.id)]);

    await pressSignOut();

    expect(await screen.findByText(/^2 changes have not .* 1 draft is only .* They will be lost/)).toBeVisible();
  });

  test('does not ask about an entry that has no owner', async () => {
    await enqueueFeedback(null);

    await pressSignOut();

    expect(await screen.findByText(/^Signed out/)).toBeOnTheScreen();
  });

  test('keeps the session when the outbox cannot be read', async () => {
    jest.spyOn(database, 'queryRows').mockRejectedValueOnce(new Error('disk I/O error'));

    await pressSignOut();

    expect(await screen.findByText(/^That was not saved/)).toBeOnTheScreen();
    expect(useAccountStore.getState().user).toEqual(user);
  });
});

describe('sign-in on a phone with a draft', () => {
  const typeEmail = (email) => fireEventAsync.changeText(screen.getByLabelText('Email'), email);

  beforeEach(async () => {
    await saveDraft();
    await renderWithServices(SignInScreen, {database, user});
  });

  test('warns that another email erases it', async () => {
    await typeEmail('other@example.com');

    expect(screen.getByText(/erases the drafts of clinician@example.com/)).toBeVisible();
  });

  test("does not warn about the owner's email", async () => {
    await typeEmail('Clinician@Example.com');

    expect(screen.queryByText(/erases the drafts/)).toBeNull();
  });
});
