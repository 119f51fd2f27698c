import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {SectionTitle} from '../../components/SectionTitle';
import {useListEntries} from '../../state/useListEntries';
import {useRecentEntries, useRecentTargetIds} from '../recents/useRecents';
import {CarouselSkeleton, EntryCarousel} from './EntryCarousel';
import {SectionBody} from './SectionBody';

const RECENT_COUNT = 8;

const SUGGESTED_TARGET_IDS = [
  'plate-crvo',
  'herpes-simplex-keratitis',
  'diagram-eye-cross-section',
  'anterior-uveitis',
  'calculator:hydroxychloroquine',
];

/** The recent items, or suggestions until the user has opened something. */
export function RecentSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [recentTargetIds] = useRecentTargetIds();
  const recentQuery = useRecentEntries();
  const suggestedQuery = useListEntries(SUGGESTED_TARGET_IDS);
  const hasRecents = (recentQuery.data ?? recentTargetIds).length > 0;
  return (
    <>
      <SectionTitle
        title={t(hasRecents ? 'home.recent.title' : 'home.suggested')}
        actionLabel={t('common.seeAll')}
        onAction={hasRecents ? () => navigation.navigate('Recents') : undefined}
      />
      <SectionBody query={hasRecents ? recentQuery : suggestedQuery} skeleton={<CarouselSkeleton />}>
        {(entries) => <EntryCarousel entries={entries.slice(0, RECENT_COUNT)} />}
      </SectionBody>
    </>
  );
}
