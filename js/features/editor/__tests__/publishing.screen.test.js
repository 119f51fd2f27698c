import {screen} from '@testing-library/react-native';
import altitudeGat from '../../../../content/calculators/altitudeGat.json';
import {buildContentItem, buildUser} from '../../../../dev/testing/builders';
import {
  advanceTimers,
  fillField,
  getField,
  openScreen,
  pressButton,
  rejectWithNetworkError,
  selectOption,
} from './screenTesting';

const TERM = buildContentItem({kind: 'term', title: 'Gel', summary: 'A thick drop', bodyMd: 'Use at night.'});
const IMAGE = {key: 'new.jpg', thumbnailKey: 'new-small.jpg', width: 800, height: 600};

const imagePicker = {pickImage: async () => 'file:///picked', encodeJpeg: async (uri) => ({uri}), appendFile() {}};

function createDelayedResponse() {
  const delayed = {};
  delayed.respond = () => new Promise((resolve) => Object.assign(delayed, {resolve}));
  return delayed;
}

describe('the content editor', () => {
  function openItem(item, responses) {
    return openScreen('ItemEditor', {
      params: {itemId: 'gel'},
      responses: {'GET /editor/items/gel': {item, isWithdrawn: false}, 'POST /editor/images': IMAGE, ...responses},
      imagePicker,
    });
  }

  async function openPlateDetails() {
    const details = {imageKey: 'old.jpg', thumbnailKey: 'old-small.jpg', width: 4, height: 3, credit: 'Illustration'};
    await openItem({...TERM, kind: 'diagram', details});
    await selectOption('Details');
  }

  test('keeps text that was typed after a change of view while a picture was uploading', async () => {
    const upload = createDelayedResponse();
    await openItem(TERM, {'POST /editor/images': upload.respond});
    await pressButton('Insert a picture');
    await selectOption('Changes');
    await selectOption('Write');
    await fillField('Text', 'Use at night. Keep cool.');

    upload.resolve(IMAGE);
    await advanceTimers();

    expect(getField('Text')).toHaveProp('value', 'Use at night. Keep cool.\n\n![Caption](new.jpg)\n');
  });

  test('clears the published credit when the picture is replaced', async () => {
    await openPlateDetails();

    await pressButton('Replace');

    expect(getField('Credit')).toHaveDisplayValue('');
  });

  test('keeps a typed credit when the picture is replaced', async () => {
    await openPlateDetails();
    await fillField('Credit', 'Clinic photograph');

    await pressButton('Replace');

    expect(getField('Credit')).toHaveDisplayValue('Clinic photograph');
  });

  test.each([
    ['Cancel', 1],
    ['Remove', 0],
  ])('asks before removing a typed source, and %s leaves %i', async (answer, expectedCount) => {
    await openItem({...TERM, details: {sources: [{title: 'A trial', url: 'https://example.org'}]}});
    await selectOption('Details');

    await pressButton('Remove Source 1');
    await pressButton(answer);

    expect(screen.queryAllByDisplayValue('A trial')).toHaveLength(expectedCount);
  });

  test('publishes topics trimmed, in lowercase and without repeats', async () => {
    const {writes} = await openItem(TERM);
    await selectOption('Details');
    await fillField('Topics', 'Practice \n\npractice\nDemo');

    await pressButton('Publish');
    await pressButton('Publish');

    expect(writes).toMatchObject([{route: 'PUT /editor/items/gel', body: {tags: ['practice', 'demo']}}]);
  });

  test('opens the view of an invalid field', async () => {
    await openItem({...TERM, kind: 'journal'});
    await fillField('Title', 'Eye');

    await pressButton('Publish');

    expect(screen.getByText('Enter an address such as example.org/page.')).toBeOnTheScreen();
  });

  test('shows a newer version when it has no changes of its own', async () => {
    const readItem = jest.fn().mockResolvedValueOnce({item: TERM});
    readItem.mockResolvedValue({item: {...TERM, version: 2, bodyMd: 'Use at bedtime.'}});
    await openItem(TERM, {'GET /editor/items/gel': readItem, 'GET /editor/items/gel/versions': {items: []}});

    await pressButton(/^Version 1/);
    await pressButton('Back');

    expect(getField('Text')).toHaveDisplayValue('Use at bedtime.');
  });

  test('records a clinical review of the version that is shown', async () => {
    const {writes} = await openItem(TERM, {'GET /editor/items/gel/versions': {items: []}});
    await pressButton(/^Version 1/);
    await pressButton(/^Mark as clinically reviewed/);
    await fillField('Month', '2');
    await fillField('Day', '29');
    await fillField('Year', '2024');

    await pressButton('Record');

    expect(writes).toEqual([
      {
        route: 'POST /editor/items/gel/review',
        body: {baseVersion: 1, reviewedBy: 'Test Clinician', reviewedAt: '2024-02-29'},
      },
    ]);
  });
});

describe('a suggestion under review', () => {
  const params = {contributionId: 'c1'};

  function openSuggestion(routeName, {state = 'submitted', responses} = {}) {
    const contribution = {
      ...TERM,
      id: 'c1',
      itemId: 'gel',
      baseVersion: 1,
      author: buildUser(),
      title: 'Eye gel',
      state,
    };
    const review = {contribution, base: TERM, current: TERM, isOutdated: false, isWithdrawn: false};
    return openScreen(routeName, {params, responses: {'GET /editor/contributions/c1': review, ...responses}});
  }

  async function typeRejection(options) {
    const session = await openSuggestion('ContributionReview', options);
    await pressButton('Reject');
    await fillField('Note to the author', 'No source.');
    return session;
  }

  test('cannot be accepted without the corrections in the editor’s draft', async () => {
    const {navigate} = await openSuggestion('ItemEditor');
    await fillField('Text', 'Use at bedtime.');
    await pressButton('Back');

    await navigate('ContributionReview', params);

    expect(screen.getByText(/You have unpublished changes/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Accept'})).toBeNull();
  });

  test('is published as an edit once another editor has decided it', async () => {
    const {writes} = await openSuggestion('ItemEditor', {state: 'rejected'});

    await pressButton('Publish');
    await pressButton('Publish');

    expect(writes).toMatchObject([{route: 'PUT /editor/items/gel', body: {title: 'Eye gel'}}]);
  });

  test('keeps its note on the screen when the request fails', async () => {
    await typeRejection({responses: {'POST /editor/contributions/c1/reject': rejectWithNetworkError}});

    await pressButton('Reject');

    expect(screen.getByText(/Canthus could not be reached/)).toBeOnTheScreen();
    expect(getField('Note to the author')).toHaveDisplayValue('No source.');
  });

  test.each([
    ['keeps an unsent note', ['Cancel', 'Back'], 'No source.'],
    ['clears a sent note', ['Reject'], ''],
  ])('%s when it is opened again', async (_, buttonNames, expectedNote) => {
    const {navigate} = await typeRejection();
    for (const name of buttonNames) {
      await pressButton(name);
    }

    await navigate('ContributionReview', params);
    await pressButton('Reject');

    expect(getField('Note to the author')).toHaveDisplayValue(expectedNote);
  });
});

describe('a member’s suggestion', () => {
  const params = {itemId: 'gel'};
  const openForm = (options) => openScreen('ContributionForm', {params, user: buildUser(), ...options});

  test('is listed as a draft that opens with its text', async () => {
    const {navigate} = await openForm({
      snapshot: {contentItems: [TERM]},
      responses: {'GET /contributions': {items: []}},
    });
    await fillField('Text', 'Use at bedtime.');
    await pressButton('Back');

    await navigate('Contributions');
    await pressButton(/^Gel/);

    expect(getField('Text')).toHaveDisplayValue('Use at bedtime.');
  });

  test('stays readable when its item has left the reference', async () => {
    await openForm({drafts: {'contribution:gel': {...TERM, bodyMd: 'Use at bedtime.'}}});

    expect(screen.getByText('Use at bedtime.')).toBeOnTheScreen();
  });

  test('links to an item that is chosen from the reference', async () => {
    await openForm({params: {}, snapshot: {contentItems: [buildContentItem({title: 'Hyphema'})]}});

    await pressButton('Link to the reference');
    await pressButton(/^Hyphema/);

    expect(getField('Text')).toHaveDisplayValue('[Hyphema](canthus://item/hyphema)');
  });

  test('returns from the preview to its invalid fields', async () => {
    await openForm({params: {}});
    await selectOption('Preview');

    await pressButton('Send for review');

    expect(screen.getAllByText('Fill in this field.')).toHaveLength(2);
  });
});

describe('a rule table', () => {
  const TABLE_PATH = '/editor/calculators/altitudeGat/rule-table';
  const CHANGES = [{field: 'mmHgPer1000M', before: '1', after: '1.5'}];

  function openRuleTable(checkResponse, options) {
    return openScreen('RuleTable', {
      params: {calculatorId: 'altitudeGat'},
      snapshot: {calculatorDefs: [{...altitudeGat, version: 1}]},
      responses: {[`POST ${TABLE_PATH}/check`]: checkResponse},
      ...options,
    });
  }

  test('is published when only its source changes', async () => {
    const {writes} = await openRuleTable({baseVersion: 1, changes: []});
    await fillField('New source (optional)', 'A later study');

    await pressButton('Check table');
    await pressButton('Publish version 2');

    expect(writes.at(-1)).toMatchObject({route: `PUT ${TABLE_PATH}`, body: {sourceNote: 'A later study'}});
  });

  test('is reported as unchanged when neither a value nor its source changes', async () => {
    await openRuleTable({baseVersion: 1, changes: []});

    await pressButton('Check table');

    expect(screen.getByText(/the same as the published one/)).toBeOnTheScreen();
  });

  test('warns that it may undo a version that this phone has not synced', async () => {
    await openRuleTable({baseVersion: 2, changes: CHANGES});

    await pressButton('Check table');

    expect(screen.getByText(/Version 2 is newer than the table that you started from/)).toBeOnTheScreen();
  });

  test('takes no input while it is being checked', async () => {
    await openRuleTable(createDelayedResponse().respond);

    await pressButton('Check table');

    expect(getField('Rule table')).toBeDisabled();
  });

  test.each([
    ['blank', ' \n', /There is no text to paste/],
    ['oversized', 'x'.repeat(200_001), /too long to be a rule table/],
  ])('is not replaced by %s clipboard text', async (_, text, expectedMessage) => {
    await openRuleTable({}, {clipboard: {readText: async () => text}});

    await pressButton('Paste');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getField('Rule table')).toHaveDisplayValue(/mmHgPer1000M/);
  });
});
