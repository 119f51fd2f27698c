import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ContentColumn, Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {ConnectionBanner, ServerDataView} from '../../components/ServerDataView';
import {HeadlineList} from './HeadlineList';
import {SourceList} from './SourceList';
import {useCachedFeeds, useFeedFetch, useSubscriptions} from './useFeeds';

const VIEWS = ['headlines', 'sources'];

export function FeedsScreen() {
  const {t} = useTranslation();
  const {subscribedIds} = useSubscriptions();
  const [view, setView] = useState(subscribedIds.length > 0 ? 'headlines' : 'sources');
  const serverQuery = useFeedFetch();
  const cachedData = useCachedFeeds();
  const data = cachedData?.feeds.length === 0 && !serverQuery.isSuccess ? null : cachedData;
  return (
    <Screen>
      <ScreenHeader title={t('community.feeds.title')} />
      <ContentColumn>
        <SegmentedControl
          label={t('community.feeds.title')}
          options={VIEWS.map((value) => ({value, label: t(`community.feeds.${value}`)}))}
          value={view}
          onChange={setView}
        />
        {data && <ConnectionBanner serverQuery={serverQuery} />}
      </ContentColumn>
      <ServerDataView data={data} serverQuery={serverQuery}>
        {() =>
          view === 'headlines' ? (
            <HeadlineList {...data} serverQuery={serverQuery} onChooseSources={() => setView('sources')} />
          ) : (
            <SourceList feeds={data.feeds} serverQuery={serverQuery} />
          )
        }
      </ServerDataView>
    </Screen>
  );
}
