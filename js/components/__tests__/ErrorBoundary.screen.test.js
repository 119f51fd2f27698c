import {Button, Text} from 'react-native';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {ErrorBoundary} from '../ErrorBoundary';

test('renders its children again after a retry', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isFailing = true;
  function Content() {
    if (isFailing) {
      throw new Error('render failed');
    }
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary renderFallback={(retry) => <Button title="Retry" onPress={retry} />}>
      <Content />
    </ErrorBoundary>,
  );
  isFailing = false;

  fireEvent.press(screen.getByText('Retry'));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
