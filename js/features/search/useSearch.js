import {useEffect, useState} from 'react';
import {keepPreviousData} from '@tanstack/react-query';
import {useSetting} from '../../state/settingsStore';
import {useReferenceQuery} from '../../state/useReferenceQuery';
import {listAllResultIds, searchReference} from './searchReference';

const FULL_RESULT_DELAY_MS = 200;
const MAX_RECENT_QUERY_COUNT = 8;
const NO_QUERIES = [];

/** Each text has its own cache key, so a slow earlier query never replaces a later one. */
export function useSearchResult(text) {
  return useReferenceQuery(['search', text], (database) => searchReference(database, text), {
    placeholderData: keepPreviousData,
  });
}

/** The complete result lists cost more than the previews, so they are read once typing pauses. */
export function useAllResultIds(searchedText) {
  const [settledText, setSettledText] = useState(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => setSettledText(searchedText), FULL_RESULT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [searchedText]);
  return useReferenceQuery(['allResultIds', searchedText], (database) => listAllResultIds(database, searchedText), {
    enabled: settledText === searchedText,
  }).data;
}

export function useRecentQueries() {
  const [recentQueries, setRecentQueries] = useSetting('recentQueries', NO_QUERIES);
  return {
    recentQueries,
    setRecentQueries,
    addRecentQuery: (query) =>
      setRecentQueries((queries) =>
        [query, ...queries.filter((other) => other.toLowerCase() !== query.toLowerCase())].slice(
          0,
          MAX_RECENT_QUERY_COUNT,
        ),
      ),
  };
}
