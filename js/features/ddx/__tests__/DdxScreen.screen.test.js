import {fireEventAsync, screen} from '@testing-library/react-native';
import times from 'lodash/times';
import {buildContentItem} from '../../../../dev/testing/builders';
import {renderWithServices} from '../../../../dev/testing/renderWithServices';
import {DdxScreen} from '../DdxScreen';
import {clearPresentation} from '../presentationStore';

const contentItems = times(10, (index) => buildContentItem({title: `Condition ${index}`}));
const ddxRules = contentItems.map(({id}) => ({id, conditionId: id, findings: ['floaters'], weight: 1}));

const pressButton = async (name) => fireEventAsync.press(await screen.findByRole('button', {name}));

beforeEach(async () => {
  clearPresentation();
  await renderWithServices(DdxScreen, {snapshot: {contentItems, ddxRules}});
  await pressButton('Add Floaters');
});

test('matches carry the disclaimer', () => {
  expect(screen.getByText(/^Clinical decision support; verify clinically/)).toBeOnTheScreen();
});

test('Show all lists every match', async () => {
  await pressButton('Show all 10');

  expect(screen.getAllByText(/^Condition \d/)).toHaveLength(10);
});

test('starting over can be undone', async () => {
  await pressButton('Start over');
  await screen.findByText('What brings the patient in?');

  await pressButton('Undo');

  expect(screen.getByRole('button', {name: 'Remove Floaters'})).toBeOnTheScreen();
});
