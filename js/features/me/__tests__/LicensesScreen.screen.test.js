import {fireEventAsync, screen} from '@testing-library/react-native';
import {renderWithServices} from '../../../../dev/testing/renderWithServices';
import licenses from '../licenses.json';
import {LicensesScreen} from '../LicensesScreen';

test('shows the license text of a package', async () => {
  const entry = licenses.find(({text}) => text);
  await renderWithServices(LicensesScreen);

  await fireEventAsync.press(screen.getByText(entry.name));

  expect(await screen.findByText(entry.text)).toBeOnTheScreen();
});
