import {QueryObserver} from '@tanstack/react-query';
import noop from 'lodash/noop';
import {createQueryClient} from '../createQueryClient';
import {refreshQueries} from '../refreshQueries';

const QUERY_KEY = ['replies'];

let queryClient;
let observer;

beforeEach(() => {
  const queryFn = jest.fn().mockResolvedValueOnce('before').mockResolvedValue('after');
  queryClient = createQueryClient();
  observer = new QueryObserver(queryClient, {queryKey: QUERY_KEY, queryFn});
});

test('restarts a first load that began before the change', async () => {
  observer.subscribe(noop);

  await refreshQueries(queryClient, QUERY_KEY);

  expect(observer.getCurrentResult()).toMatchObject({status: 'success', data: 'after'});
});

test('repeats a query that has completed', async () => {
  await new Promise((resolve) => observer.subscribe(({isSuccess}) => isSuccess && resolve()));

  await refreshQueries(queryClient, QUERY_KEY);

  expect(observer.getCurrentResult().data).toBe('after');
});
