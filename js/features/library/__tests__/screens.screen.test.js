import {fireEventAsync, screen} from '@testing-library/react-native';
import {buildContentItem} from '../../../../dev/testing/builders';
import {renderWithServices} from '../../../../dev/testing/renderWithServices';
import {KindListScreen} from '../KindListScreen';
import {OnCallScreen} from '../OnCallScreen';

const snapshot = {
  contentItems: [
    {title: 'Chemical injury', details: {subspecialty: 'trauma', urgency: 'emergency'}},
    {title: 'Ocular hypertension', details: {subspecialty: 'glaucoma', urgency: 'routine'}},
    {kind: 'treatment', title: 'Lateral canthotomy', details: {subspecialty: 'trauma', urgency: 'emergency'}},
    {kind: 'drug', title: 'Brimonidine', details: {drugGroup: 'glaucoma', capColor: 'purple', brands: ['Alphagan']}},
    {kind: 'drug', title: 'Timolol', details: {drugGroup: 'glaucoma', capColor: 'yellow'}},
    {kind: 'acronym', title: 'IOP', summary: 'Intraocular pressure'},
    {kind: 'gene', title: 'ABCA4', details: {inheritance: ['autosomalRecessive'], locus: '1p22.1'}},
    {kind: 'mnemonic', title: '4-2-1 rule', details: {letters: [{letter: '2', text: 'Venous beading'}]}},
    {kind: 'journal', title: 'Example Journal', details: {url: 'https://example.com/'}},
  ].map(buildContentItem),
};

const renderList = (kind) => renderWithServices(KindListScreen, {snapshot, params: {kind}});
const pressControl = async (role, name) => fireEventAsync.press(await screen.findByRole(role, {name}));
const typeQuery = async (text) => fireEventAsync.changeText(await screen.findByRole('searchbox'), text);

test.each([
  ['wiki', 'Emergency'],
  ['drug', 'Alphagan'],
  ['drug', 'Purple cap'],
  ['acronym', 'Intraocular pressure'],
  ['gene', '1p22.1'],
  ['mnemonic', 'Venous beading'],
])('a row of the %s list shows "%s"', async (kind, expectedText) => {
  await renderList(kind);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['wiki', 'Glaucoma', 'Ocular hypertension', 'Chemical injury'],
  ['drug', 'Purple', 'Brimonidine', 'Timolol'],
])('the %s list narrows to the chip %s', async (kind, chipLabel, matchingTitle, otherTitle) => {
  await renderList(kind);

  await pressControl('radio', chipLabel);

  expect(screen.getByText(matchingTitle)).toBeOnTheScreen();
  expect(screen.queryByText(otherTitle)).toBeNull();
});

test('Clear filters resets both the chips and the query', async () => {
  await renderList('drug');
  await pressControl('radio', 'Purple');
  await typeQuery('timolol');

  await pressControl('button', 'Clear filters');

  expect(await screen.findAllByText(/Brimonidine|Timolol/)).toHaveLength(2);
});

test('a journal opens in the browser', async () => {
  const {browser} = await renderList('journal');

  await pressControl('link', 'Example Journal');

  expect(browser.openUrl).toHaveBeenCalledWith('https://example.com/');
});

test('a search of On call also finds protocols', async () => {
  await renderWithServices(OnCallScreen, {snapshot});

  await typeQuery('canthotomy');

  expect(await screen.findByText('Lateral canthotomy')).toBeOnTheScreen();
});

test('On call leaves out routine conditions', async () => {
  await renderWithServices(OnCallScreen, {snapshot});

  await typeQuery('hypertension');

  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});
