import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {CardList} from '../../components/Card';
import {EntryRow} from '../../components/EntryRow';
import {ListRow} from '../../components/ListRow';
import {Screen, ScrollContent} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {useOpenTab} from '../../components/useOpenTab';
import {useListEntries} from '../../state/useListEntries';
import {PlateOfTheDay} from '../atlas/PlateOfTheDay';
import {useBookmarkedEntries} from '../bookmarks/useBookmarks';
import {HeadlinesSection} from '../feeds/HeadlinesSection';
import {useRecentEntries} from '../recents/useRecents';
import {EntryCarousel} from './EntryCarousel';
import {HomeHeader} from './HomeHeader';
import {HomeShortcuts} from './HomeShortcuts';

const RECENT_COUNT = 8;
const BOOKMARK_COUNT = 3;
const CONTENT_STYLE = {paddingTop: 14};

// Shown until the user has opened something.
const SUGGESTED_TARGET_IDS = [
  'plate-crvo',
  'herpes-simplex-keratitis',
  'calculator:hydroxychloroquine',
  'anterior-uveitis',
  'diagram-eye-cross-section',
];

function RecentSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const recentEntries = useRecentEntries().data;
  const suggestedEntries = useListEntries(SUGGESTED_TARGET_IDS).data;
  if (!recentEntries || !suggestedEntries) {
    return null;
  }
  return recentEntries.length > 0 ? (
    <>
      <SectionTitle
        title={t('home.recent.title')}
        actionLabel={t('common.seeAll')}
        onAction={() => navigation.navigate('Recents')}
      />
      <EntryCarousel entries={recentEntries.slice(0, RECENT_COUNT)} />
    </>
  ) : (
    <>
      <SectionTitle title={t('home.suggested')} />
      <EntryCarousel entries={suggestedEntries} />
    </>
  );
}

function BookmarkSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const entries = useBookmarkedEntries().data;
  if (!entries) {
    return null;
  }
  const isEmpty = entries.length === 0;
  return (
    <>
      <SectionTitle
        title={t('bookmarks.title')}
        actionLabel={t('common.seeAll')}
        onAction={isEmpty ? undefined : () => navigation.navigate('Bookmarks')}
      />
      <CardList>
        {entries.slice(0, BOOKMARK_COUNT).map((entry) => (
          <EntryRow key={entry.targetId} entry={entry} subtitleLineCount={1} />
        ))}
        {isEmpty && (
          <ListRow
            icon="bookmark-outline"
            title={t('bookmarks.empty.title')}
            subtitle={t('home.bookmarkHint')}
            onPress={() => openTab('Reference')}
          />
        )}
      </CardList>
    </>
  );
}

export function HomeScreen() {
  return (
    <Screen hasDarkHeader>
      <HomeHeader />
      <ScrollContent contentStyle={CONTENT_STYLE}>
        <HomeShortcuts />
        <RecentSection />
        <BookmarkSection />
        <HeadlinesSection />
        <PlateOfTheDay />
      </ScrollContent>
    </Screen>
  );
}
