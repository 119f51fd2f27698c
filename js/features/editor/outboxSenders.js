import {createContribution} from '../../api/contributions';
import {refreshQueries} from '../../state/refreshQueries';

export const CONTRIBUTIONS_QUERY_KEY = ['contributions'];

export const editorSenders = {
  async contribution({id, payload}, {api, queryClient}) {
    await createContribution(api, {id, ...payload});
    await refreshQueries(queryClient, CONTRIBUTIONS_QUERY_KEY);
  },
};
