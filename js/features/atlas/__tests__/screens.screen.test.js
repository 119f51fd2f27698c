import {fireEventAsync, screen} from '@testing-library/react-native';
import {renderWithServices} from '../../../../dev/testing/renderWithServices';
import {useSettingsStore} from '../../../state/settingsStore';
import {AtlasScreen} from '../AtlasScreen';
import {PlateScreen} from '../PlateScreen';
import {QuizScreen} from '../quiz/QuizScreen';
import {buildPlate} from './buildPlate';

const snapshot = {contentItems: ['Hyphema', 'Papilledema', 'Pterygium'].map((title) => buildPlate(title))};

const pressControl = async (role, name) => fireEventAsync.press(await screen.findByRole(role, {name}));

function renderViewer(params = {}) {
  return renderWithServices((props) => <PlateScreen item={snapshot.contentItems[0]} {...props} />, {snapshot, params});
}

const renderQuiz = () => renderWithServices(QuizScreen, {snapshot, params: {plateIds: ['hyphema']}});

test('clearing a search without a match shows the plates again', async () => {
  await renderWithServices(AtlasScreen, {snapshot});
  await pressControl('button', 'Search');
  await fireEventAsync.changeText(screen.getByRole('searchbox'), 'qqxz');

  await pressControl('button', 'Clear filters');

  expect(await screen.findByText('Hyphema')).toBeOnTheScreen();
});

test('the next picture is the next of the filtered plates', async () => {
  await renderViewer({sequenceIds: ['hyphema', 'pterygium']});

  await pressControl('button', 'Next picture');

  expect(await screen.findByRole('heading', {name: 'Pterygium'})).toBeOnTheScreen();
});

test('a plate says that no clinician has reviewed it', async () => {
  await renderViewer();

  expect(await screen.findByText(/not yet reviewed by a clinician/)).toBeOnTheScreen();
});

test.each([
  ['Hyphema', '1 of 1'],
  ['Pterygium', '0 of 1'],
])('answering %s for a hyphema scores %s', async (answer, expectedScore) => {
  await renderQuiz();

  await pressControl('radio', answer);
  await pressControl('button', 'See score');

  expect(await screen.findByRole('heading', {name: expectedScore})).toBeOnTheScreen();
});

test('a missed plate is remembered for the next quiz', async () => {
  await renderQuiz();

  await pressControl('radio', 'Pterygium');

  expect(useSettingsStore.getState().missedPlateIds).toEqual(['hyphema']);
});
