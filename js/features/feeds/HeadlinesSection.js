import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {CardList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {SectionTitle} from '../../components/SectionTitle';
import {getHeadlineKey, HeadlineRow} from './HeadlineRow';
import {useCachedFeeds, useFeedFetch, useSubscriptions} from './useFeeds';

const HEADLINE_COUNT = 3;

/** The latest headlines, for Home. Without a subscription it makes no request. */
export function HeadlinesSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasSubscriptions = useSubscriptions().subscribedIds.length > 0;
  const headlines = useCachedFeeds(HEADLINE_COUNT)?.headlines;
  useFeedFetch({isEnabled: hasSubscriptions});
  if (!headlines) {
    return null;
  }
  const openFeeds = () => navigation.navigate('Feeds');
  return (
    <>
      <SectionTitle title={t('community.feeds.latest')} actionLabel={t('community.feeds.title')} onAction={openFeeds} />
      <CardList>
        {headlines.map((headline) => (
          <HeadlineRow key={getHeadlineKey(headline)} headline={headline} />
        ))}
        {headlines.length === 0 && (
          <ListRow
            icon="rss"
            tone="warning"
            title={t(hasSubscriptions ? 'community.feeds.emptyTitle' : 'community.feeds.subscribeTitle')}
            subtitle={t(hasSubscriptions ? 'community.feeds.emptyMessage' : 'community.feeds.subscribeMessage')}
            onPress={openFeeds}
          />
        )}
      </CardList>
    </>
  );
}
