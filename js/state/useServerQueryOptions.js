import {useIsFocused} from '@react-navigation/native';
import {useIsOnline} from './connectivityStore';
import {useIsForeground} from './useIsForeground';

/** The options of an infinite query over the API's {cursor, hasMore} pages. */
export const CURSOR_PAGING_OPTIONS = {
  initialPageParam: '',
  getNextPageParam: ({cursor, hasMore}) => (hasMore ? cursor : undefined),
};

/** Returns the options of a query that runs only online on a visible screen, and again when either state returns. */
export function useServerQueryOptions(isEnabled = true) {
  const isForeground = useIsForeground();
  // An unsubscribed query counts as unused, and collecting it would drop the pages of a covered screen.
  return {enabled: useIsOnline() && isEnabled, subscribed: useIsFocused() && isForeground, gcTime: Infinity};
}
