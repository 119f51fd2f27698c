import {createContribution} from '../../api/contributions';

export const CONTRIBUTIONS_QUERY_KEY = ['contributions'];

export const editorSenders = {
  async contribution({id, payload}, {api, queryClient}) {
    await createContribution(api, {id, ...payload});
    await queryClient.invalidateQueries({queryKey: CONTRIBUTIONS_QUERY_KEY});
  },
};
