import {useTranslation} from 'react-i18next';
import {keepPreviousData, useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useServices} from '../../services/ServicesContext';
import {refreshQueries} from '../../state/refreshQueries';
import {showSnackbar} from '../../state/snackbarStore';
import {useListEntries} from '../../state/useListEntries';
import {addBookmark, BOOKMARKS_QUERY_KEY, listBookmarks, removeBookmark} from './bookmarkRepository';

function useBookmarks() {
  const {database} = useServices();
  return useQuery({queryKey: BOOKMARKS_QUERY_KEY, queryFn: () => listBookmarks(database), staleTime: Infinity});
}

/** A query for the ListEntry of each bookmark, newest first. */
export function useBookmarkedEntries() {
  const bookmarksQuery = useBookmarks();
  const targetIds = bookmarksQuery.data?.map(({targetId}) => targetId);
  const entriesQuery = useListEntries(targetIds, {enabled: Boolean(targetIds), placeholderData: keepPreviousData});
  return targetIds ? entriesQuery : bookmarksQuery;
}

export function useBookmark(targetId) {
  const {t} = useTranslation();
  const {database} = useServices();
  const queryClient = useQueryClient();
  const bookmark = useBookmarks().data?.find((candidate) => candidate.targetId === targetId);
  const onSettled = () => refreshQueries(queryClient, BOOKMARKS_QUERY_KEY);
  const addition = useMutation({mutationFn: (added) => addBookmark(database, added), onSettled});
  const removal = useMutation({
    mutationFn: (removed) => removeBookmark(database, removed.targetId),
    onSuccess: (_, removed) =>
      showSnackbar(t('bookmarks.removed'), {label: t('common.undo'), onPress: () => addition.mutate(removed)}),
    onSettled,
  });

  function toggleBookmark() {
    if (bookmark) {
      removal.mutate(bookmark);
    } else {
      addition.mutate(
        {targetId, createdAt: new Date().toISOString()},
        {onSuccess: () => showSnackbar(t('bookmarks.added'))},
      );
    }
  }

  return {isBookmarked: Boolean(bookmark), toggleBookmark};
}
