import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {buildUser} from '../../../../dev/testing/builders';
import {renderWithServices} from '../../../../dev/testing/renderWithServices';
import {ApiError} from '../../../api/ApiError';
import {listPostChanges, updatePost} from '../../../api/forums';
import {Button} from '../../../components/Button';
import {listDrafts} from '../../../state/useDraftForm';
import {EditPostScreen} from '../compose/EditPostScreen';
import {buildReply} from './forumFixtures';

jest.mock('../../../api/forums');

function FirstScreen({navigation}) {
  const params = {postId: 'reply-1', values: {body: 'Reply text', image: null}};
  return <Button label="Edit" onPress={() => navigation.navigate('EditPost', params)} />;
}

const pressButton = (name) => fireEventAsync.press(screen.getByRole('button', {name}));

describe('an edit whose form closes before the response', () => {
  let request;

  beforeEach(async () => {
    listPostChanges.mockResolvedValue({cursor: '1'});
    updatePost.mockImplementation(() => new Promise((resolve, reject) => (request = {resolve, reject})));
    await renderWithServices(FirstScreen, {user: buildUser(), routes: [{name: 'EditPost', component: EditPostScreen}]});
    await pressButton('Edit');
    await fireEventAsync.changeText(screen.getByLabelText('Message'), 'Edited text');
    await pressButton('Save');
    await pressButton('Back');
    await act(() => jest.advanceTimersByTimeAsync(1000));
  });

  test('shows a failure and keeps the draft', async () => {
    request.reject(new ApiError({code: 'timeout'}));

    expect(await screen.findByText('Canthus took too long to answer. Try again.')).toBeOnTheScreen();
    expect(listDrafts()).toEqual([{body: 'Edited text', image: null}]);
  });

  test('clears the draft after a success', async () => {
    request.resolve(buildReply({body: 'Edited text'}));

    expect(await screen.findByText('Post updated')).toBeOnTheScreen();
    expect(listDrafts()).toEqual([]);
  });
});
