import {screen, userEvent} from '@testing-library/react-native';
import {createTestDatabase} from '../../../../dev/testing/createTestDatabase';
import {renderWithServices} from '../../../../dev/testing/renderWithServices';
import {saveSetting} from '../../../state/settingsStore';
import {FORM_CALCULATOR_IDS, readDefinition} from '../../calculators/formulas/__tests__/definitions';
import {calculatorsRoutes} from '../../calculators/routes';
import {createDraft} from '../../dryEye/state/draft';
import {ToolsScreen} from '../ToolsScreen';

test('lists every calculator that has a form', async () => {
  const calculatorDefs = FORM_CALCULATOR_IDS.map(readDefinition);

  await renderWithServices(ToolsScreen, {snapshot: {calculatorDefs}});
  await screen.findByText('Retina');

  expect(calculatorDefs.map(({name}) => name).filter((name) => !screen.queryByText(name))).toEqual([]);
});

test('Resume opens the unfinished dry eye work-up', async () => {
  const database = await createTestDatabase({calculatorDefs: [readDefinition('dryEye')]});
  await saveSetting(database, 'dryEyeDraft', {...createDraft({osdi6: {total: '7'}}), editedAt: Date.now()});
  await renderWithServices(ToolsScreen, {database, routes: calculatorsRoutes});

  await userEvent.press(await screen.findByRole('button', {name: 'Resume'}));

  expect(await screen.findByLabelText(/^OSDI-6 total/)).toHaveDisplayValue('7');
});
