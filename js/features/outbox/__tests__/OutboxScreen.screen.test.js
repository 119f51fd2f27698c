import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {buildUser} from '../../../../dev/testing/builders';
import {createTestDatabase} from '../../../../dev/testing/createTestDatabase';
import {renderWithServices} from '../../../../dev/testing/renderWithServices';
import {saveSetting} from '../../../state/settingsStore';
import {listDrafts} from '../../../state/useDraftForm';
import {EditUnsentPostScreen} from '../../community/compose/EditUnsentPostScreen';
import {createEnqueueStatements, markEntryFailed} from '../outboxRepository';
import {OutboxScreen} from '../OutboxScreen';
import {getEntryDraftId} from '../useOutbox';

const FEEDBACK = {id: 'entry-1', kind: 'feedback', payload: {text: 'Feedback text'}};
const REPLY = {id: 'entry-2', kind: 'post', payload: {threadId: 'thread-1', body: 'Reply text', image: null}};

const pressLastButton = async (name) => fireEventAsync.press((await screen.findAllByRole('button', {name})).at(-1));

async function renderFailedEntry(change) {
  const user = buildUser();
  const database = await createTestDatabase();
  await database.executeBatch(createEnqueueStatements(user.id, [change]));
  await markEntryFailed(database, change.id, {errorCode: 'refused', errorMessage: 'Refused.'});
  const routes = [{name: 'EditUnsentPost', component: EditUnsentPostScreen}];
  return renderWithServices(OutboxScreen, {database, user, routes});
}

test('queues a failed entry again on Retry', async () => {
  await renderFailedEntry(FEEDBACK);

  await pressLastButton('Retry');

  expect(await screen.findByText('Queued')).toBeOnTheScreen();
});

test('opens a refused post in its form', async () => {
  await renderFailedEntry(REPLY);

  await pressLastButton('Edit and resend');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Reply text');
});

test('discards an entry with the draft of its correction', async () => {
  const {database} = await renderFailedEntry(REPLY);
  await act(() => saveSetting(database, 'account.drafts', {[getEntryDraftId(REPLY.id)]: {body: 'Corrected'}}));

  await pressLastButton('Discard');
  await pressLastButton('Discard');

  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  expect(listDrafts()).toEqual([]);
});
