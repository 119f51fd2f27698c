import {useKeepAwake} from 'expo-keep-awake';
import {renderInNode} from '../../dev/testing/renderInNode';
import {KeepAwake} from '../KeepAwake';

jest.mock('expo-keep-awake', () => ({useKeepAwake: jest.fn()}));

test('holds a lock of its own', async () => {
  await renderInNode(<KeepAwake />);

  expect(useKeepAwake).toHaveBeenCalledWith(undefined, {suppressDeactivateWarnings: true});
});
