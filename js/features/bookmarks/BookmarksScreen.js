import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {EntryRow, getEntryKey} from '../../components/EntryRow';
import {GroupedList} from '../../components/GroupedList';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useOpenTab} from '../../components/useOpenTab';
import {BookmarkButton} from './BookmarkButton';
import {useBookmarkedEntries} from './useBookmarks';

const renderEntry = (entry) => <EntryRow entry={entry} action={<BookmarkButton targetId={entry.targetId} />} />;

export function BookmarksScreen() {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  return (
    <Screen>
      <ScreenHeader title={t('bookmarks.title')} />
      <QueryView query={useBookmarkedEntries()}>
        {(entries) =>
          entries.length > 0 ? (
            <GroupedList sections={[{items: entries}]} getItemKey={getEntryKey} renderItem={renderEntry} />
          ) : (
            <EmptyState
              icon="bookmark-outline"
              title={t('bookmarks.empty.title')}
              message={t('bookmarks.empty.message')}
              actionLabel={t('reference.browse')}
              onAction={() => openTab('Reference')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
