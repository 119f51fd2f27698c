import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {CardList} from '../../components/Card';
import {EntryRow} from '../../components/EntryRow';
import {ListRow} from '../../components/ListRow';
import {SectionTitle} from '../../components/SectionTitle';
import {SkeletonBlock} from '../../components/Skeleton';
import {useOpenTab} from '../../components/useOpenTab';
import {useBookmarkedEntries} from '../bookmarks/useBookmarks';
import {SectionBody} from './SectionBody';

const BOOKMARK_COUNT = 3;

export function BookmarkSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const query = useBookmarkedEntries();
  return (
    <>
      <SectionTitle
        title={t('bookmarks.title')}
        actionLabel={t('common.seeAll')}
        onAction={query.data?.length > 0 ? () => navigation.navigate('Bookmarks') : undefined}
      />
      <SectionBody query={query} skeleton={<SkeletonBlock height={60} />}>
        {(entries) => (
          <CardList>
            {entries.slice(0, BOOKMARK_COUNT).map((entry) => (
              <EntryRow key={entry.targetId} entry={entry} subtitleLineCount={1} />
            ))}
            {entries.length === 0 && (
              <ListRow
                icon="bookmark-outline"
                title={t('bookmarks.empty.title')}
                subtitle={t('home.bookmarkHint')}
                onPress={() => openTab('Reference')}
              />
            )}
          </CardList>
        )}
      </SectionBody>
    </>
  );
}
