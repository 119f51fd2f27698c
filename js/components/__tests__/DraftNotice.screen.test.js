import {AppState} from 'react-native';
import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {z} from 'zod';
import {createTestDatabase} from '../../../dev/testing/createTestDatabase';
import {renderWithServices} from '../../../dev/testing/renderWithServices';
import {saveSetting} from '../../state/settingsStore';
import {useSnackbarStore} from '../../state/snackbarStore';
import {listDrafts, useDraftForm} from '../../state/useDraftForm';
import {DraftNotice} from '../DraftNotice';
import {FormTextField} from '../FormTextField';

function NoteScreen() {
  const draft = useDraftForm('note', {schema: z.object({text: z.string()}), defaultValues: {text: ''}});
  return (
    <>
      <DraftNotice draft={draft} />
      <FormTextField control={draft.form.control} name="text" label="Note" />
    </>
  );
}

function changeAppState(state) {
  AppState.currentState = state;
  return act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

beforeEach(async () => {
  AppState.currentState = 'active';
  const database = await createTestDatabase();
  await saveSetting(database, 'account.drafts', {note: {text: 'Stored'}});
  await renderWithServices(NoteScreen, {database});
});

test('Undo restores a discarded draft after its screen has closed', async () => {
  await fireEventAsync.press(screen.getByText('Discard'));
  await screen.unmountAsync();

  useSnackbarStore.getState().snackbar.action.onPress();

  expect(listDrafts()).toEqual([{text: 'Stored'}]);
});

test('stores the latest text when the app enters the background', async () => {
  await fireEventAsync.changeText(screen.getByLabelText('Note'), 'First');
  await fireEventAsync.changeText(screen.getByLabelText('Note'), 'Second');

  await changeAppState('background');

  expect(listDrafts()).toEqual([{text: 'Second'}]);
});
