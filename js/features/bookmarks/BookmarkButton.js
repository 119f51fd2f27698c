import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {useBookmark} from './useBookmarks';

export function BookmarkButton({targetId}) {
  const {t} = useTranslation();
  const {isBookmarked, toggleBookmark} = useBookmark(targetId);
  return isBookmarked ? (
    <IconButton icon="bookmark" color="primary" label={t('bookmarks.remove')} onPress={toggleBookmark} />
  ) : (
    <IconButton icon="bookmark-outline" label={t('bookmarks.add')} onPress={toggleBookmark} />
  );
}
