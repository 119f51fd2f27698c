import {getContributionReview} from '../../../api/contributions';
import {useEditorQuery} from '../useEditorRequests';

export function useContributionReview(contributionId) {
  return useEditorQuery(['contribution', contributionId], (api) => getContributionReview(api, contributionId));
}
