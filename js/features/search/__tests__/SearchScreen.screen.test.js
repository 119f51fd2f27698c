import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildContentItem} from '../../../../dev/testing/builders';
import {createTestDatabase} from '../../../../dev/testing/createTestDatabase';
import {renderWithServices} from '../../../../dev/testing/renderWithServices';
import {SearchScreen} from '../SearchScreen';

// Returns a database whose queries for matchExpression wait until releaseQueries is called.
function delayQueries(database, matchExpression) {
  let releaseQueries;
  const release = new Promise((resolve) => {
    releaseQueries = resolve;
  });
  async function queryRows(sql, parameters) {
    if (parameters?.includes(matchExpression)) {
      await release;
    }
    return database.queryRows(sql, parameters);
  }
  return {database: {...database, queryRows}, releaseQueries};
}

test('a slow earlier query does not replace the results of a later one', async () => {
  const contentItems = [buildContentItem({title: 'Hyphema'}), buildContentItem({title: 'Cataract'})];
  const {database, releaseQueries} = delayQueries(await createTestDatabase({contentItems}), 'hyphema*');
  await renderWithServices(SearchScreen, {database});
  fireEvent.changeText(screen.getByRole('searchbox'), 'hyphema');
  fireEvent.changeText(screen.getByRole('searchbox'), 'cataract');
  await screen.findByText('Cataract');

  releaseQueries();
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByText('Cataract')).toBeOnTheScreen();
  expect(screen.queryByText('Hyphema')).toBeNull();
});
