import {ScrollView} from 'react-native';
import {fireEventAsync, screen} from '@testing-library/react-native';
import {renderWithServices} from '../../../../dev/testing/renderWithServices';
import {SignInScreen} from '../SignInScreen';

test('scrolls to a missing profession and country', async () => {
  await renderWithServices(SignInScreen, {params: {isNewAccount: true}});
  await fireEventAsync.changeText(screen.getByLabelText('Email'), 'name@example.com');
  await fireEventAsync.changeText(screen.getByLabelText('Display name'), 'Test Student');

  await fireEventAsync.press(screen.getByRole('button', {name: 'Email me a code'}));

  expect(screen.getByText('Choose your country.')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(ScrollView).instance.scrollToEnd).toHaveBeenCalled();
});
