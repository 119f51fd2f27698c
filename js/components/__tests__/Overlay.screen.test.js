import {useState} from 'react';
import {AccessibilityInfo, Modal, View} from 'react-native';
import {act, fireEventAsync, screen, within} from '@testing-library/react-native';
import {renderWithServices} from '../../../dev/testing/renderWithServices';
import {showSnackbar} from '../../state/snackbarStore';
import {Button} from '../Button';
import {ConfirmDialog, Sheet} from '../Sheet';

function SheetsScreen({navigation}) {
  const [sheetName, setSheetName] = useState('first');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Sheet title="First sheet" isVisible={sheetName === 'first'} onClose={() => setSheetName(null)}>
        <Button label="Replace" onPress={() => setSheetName('second')} />
        <Button label="Ask" onPress={() => setIsConfirming(true)} />
        <Button label="Fail" onPress={() => showSnackbar('Not saved')} />
        <Button label="Navigate" onPress={() => navigation.navigate('Other')} />
        <ConfirmDialog title="Discard?" isVisible={isConfirming} onCancel={() => setIsConfirming(false)} />
      </Sheet>
      <Sheet title="Second sheet" isVisible={sheetName === 'second'} />
    </>
  );
}

const pressButton = (label) => fireEventAsync.press(screen.getByText(label));
const listVisibleModals = () => screen.UNSAFE_getAllByType(Modal).filter(({props}) => props.visible);

beforeEach(() => renderWithServices(SheetsScreen, {routes: [{name: 'Other', component: View}]}));

test('presents a sheet only after the previous one has been dismissed', async () => {
  await pressButton('Replace');
  expect(listVisibleModals()).toHaveLength(0);

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByText('Second sheet')).toBeOnTheScreen();
});

test("shows a dialog inside a sheet in the sheet's Modal", async () => {
  await pressButton('Ask');

  expect(screen.getByText('Discard?')).toBeOnTheScreen();
  expect(listVisibleModals()).toHaveLength(1);
});

test("closes only the nested dialog on Android's back button", async () => {
  await pressButton('Ask');

  await act(async () => listVisibleModals()[0].props.onRequestClose());

  expect(screen.queryByText('Discard?')).toBeNull();
  expect(screen.getByText('First sheet')).toBeOnTheScreen();
});

test('shows a snackbar inside the open sheet', async () => {
  await pressButton('Fail');

  expect(screen.getAllByText('Not saved')).toHaveLength(1);
  expect(within(listVisibleModals()[0]).getByText('Not saved')).toBeOnTheScreen();
});

test('announces a snackbar to VoiceOver', async () => {
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();

  await pressButton('Fail');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([['Not saved', {queue: true}]]);
});

test('hides a sheet while another screen covers its own', async () => {
  await pressButton('Navigate');

  expect(listVisibleModals()).toHaveLength(0);
});
