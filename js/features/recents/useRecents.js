import {useEffect} from 'react';
import {keepPreviousData} from '@tanstack/react-query';
import union from 'lodash/union';
import {useSetting} from '../../state/settingsStore';
import {useListEntries} from '../../state/useListEntries';

const MAX_RECENT_COUNT = 30;
const NO_TARGETS = [];

export const useRecentTargetIds = () => useSetting('recentTargetIds', NO_TARGETS);

/** A query for the ListEntry of each recently opened target, latest first. */
export function useRecentEntries() {
  const [targetIds] = useRecentTargetIds();
  return useListEntries(targetIds, {placeholderData: keepPreviousData});
}

/** Lists targetId as recent when the calling screen opens. */
export function useRecordRecent(targetId) {
  const [, setTargetIds] = useRecentTargetIds();
  useEffect(() => {
    setTargetIds((targetIds) => union([targetId], targetIds).slice(0, MAX_RECENT_COUNT));
  }, [setTargetIds, targetId]);
}
