import {Modal} from 'react-native';
import {fireEventAsync, screen} from '@testing-library/react-native';
import {renderWithServices} from '../../../dev/testing/renderWithServices';
import {ConfirmDialog} from '../Sheet';

test.each([
  ['Cancel', () => fireEventAsync.press(screen.getByText('Cancel'))],
  ["Android's back button", () => fireEventAsync(screen.UNSAFE_getByType(Modal), 'requestClose')],
])('ignores %s while the action is in progress', async (name, dismissDialog) => {
  const onCancel = jest.fn();
  await renderWithServices(() => <ConfirmDialog title="Delete?" isVisible isLoading onCancel={onCancel} />);

  await dismissDialog();

  expect(onCancel).not.toHaveBeenCalled();
});
