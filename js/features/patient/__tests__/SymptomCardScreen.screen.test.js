import {Text} from 'react-native';
import {fireEventAsync, screen} from '@testing-library/react-native';
import {buildContentItem} from '../../../../dev/testing/builders';
import {renderWithServices} from '../../../../dev/testing/renderWithServices';
import {SymptomCardScreen} from '../SymptomCardScreen';

const ITEM = buildContentItem({
  kind: 'symptomCard',
  title: 'Floaters',
  patientFacing: true,
  bodyMd: 'Call **today** if you see:\n\n- a shadow\n- [flashes](canthus://item/flashes)',
  details: {urgency: 'urgent', normalImageKey: 'normal.webp', affectedImageKey: 'affected.webp'},
});

const SignInReason = ({route}) => <Text>{route.params.reason}</Text>;

beforeEach(() =>
  renderWithServices(() => <SymptomCardScreen item={ITEM} />, {
    routes: [{name: 'SignIn', component: SignInReason}],
  }),
);

test.each(['Call today if you see:', 'a shadow', 'flashes'])('shows "%s" without its Markdown', async (text) => {
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('the slider moves the divider of the scene', async () => {
  const slider = await screen.findByRole('adjustable');

  await fireEventAsync(slider, 'accessibilityAction', {nativeEvent: {actionName: 'increment'}});

  expect(slider).toHaveAccessibilityValue({text: 'The symptom covers 55% of the picture'});
});

test('Share link asks a signed-out user to sign in', async () => {
  await fireEventAsync.press(await screen.findByRole('button', {name: 'Share link'}));

  expect(await screen.findByText(/^Links belong to your account/)).toBeOnTheScreen();
});
