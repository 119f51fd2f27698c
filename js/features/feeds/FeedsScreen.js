import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import {ChipRow} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {GroupedList} from '../../components/GroupedList';
import {Notice} from '../../components/Notice';
import {ContentColumn, Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {ConnectionBanner, ServerDataView} from '../../components/ServerDataView';
import {ListSkeleton} from '../../components/Skeleton';
import {SwitchRow} from '../../components/SwitchRow';
import {useRefreshControl} from '../../components/useRefreshControl';
import {formatDay} from '../../format/dates';
import {spacing} from '../../theme';
import {getHeadlineKey, HeadlineRow} from './HeadlineRow';
import {useCachedFeeds, useFeedFetch, useSubscriptions} from './useFeeds';

const VIEWS = ['headlines', 'sources'];

function createSections(allItems, getTitle) {
  return Object.entries(groupBy(allItems, getTitle)).map(([title, items]) => ({title, items}));
}

function HeadlineList({feeds, headlines, serverQuery, onChooseSources}) {
  const {t} = useTranslation();
  const {subscribedIds} = useSubscriptions();
  const refreshControl = useRefreshControl(serverQuery.refetch);
  const [selectedFeedId, setSelectedFeedId] = useState(null);
  const subscribedFeeds = feeds.filter(({id}) => subscribedIds.includes(id));
  if (headlines.length === 0) {
    const state = subscribedFeeds.length > 0 ? 'empty' : 'subscribe';
    return serverQuery.isFetching ? (
      <ListSkeleton />
    ) : (
      <EmptyState
        icon="rss"
        title={t(`community.feeds.${state}Title`)}
        message={t(`community.feeds.${state}Message`)}
        actionLabel={t('community.feeds.choose')}
        onAction={onChooseSources}
      />
    );
  }
  const isShown = (feedId) => selectedFeedId === null || feedId === selectedFeedId;
  const shownHeadlines = headlines.filter(({feedId}) => isShown(feedId));
  const staleTitles = subscribedFeeds.filter(({id, isStale}) => isStale && isShown(id)).map(({title}) => title);
  const staleMessage = t('community.feeds.staleNotice', {titles: staleTitles.join(', ')});
  return (
    <>
      {subscribedFeeds.length > 1 && (
        <ContentColumn hasGutter={false} style={styles.spaced}>
          <ChipRow
            label={t('community.feeds.sources')}
            options={[
              {value: null, label: t('common.all')},
              ...subscribedFeeds.map(({id, title}) => ({value: id, label: title})),
            ]}
            value={selectedFeedId}
            onChange={setSelectedFeedId}
          />
        </ContentColumn>
      )}
      <GroupedList
        key={selectedFeedId}
        sections={createSections(shownHeadlines, ({publishedAt}) => formatDay(publishedAt))}
        getItemKey={getHeadlineKey}
        renderItem={(headline) => <HeadlineRow headline={headline} />}
        refreshControl={refreshControl}
        ListHeaderComponent={
          staleTitles.length > 0 ? <Notice tone="warning" message={staleMessage} style={styles.spaced} /> : null
        }
      />
    </>
  );
}

function SourceList({feeds, serverQuery}) {
  const {t} = useTranslation();
  const {subscribedIds, toggleSubscription} = useSubscriptions();
  const refreshControl = useRefreshControl(serverQuery.refetch);
  if (feeds.length === 0) {
    return (
      <EmptyState
        icon="rss"
        title={t('community.feeds.noSourcesTitle')}
        message={t('community.feeds.noSourcesMessage')}
        actionLabel={t('community.feeds.checkAgain')}
        onAction={serverQuery.refetch}
      />
    );
  }
  return (
    <GroupedList
      sections={createSections(sortBy(feeds, 'category'), ({category}) => t(`community.feeds.categories.${category}`))}
      getItemKey={({id}) => id}
      renderItem={({id, title, isStale}) => (
        <SwitchRow
          label={title}
          description={isStale && t('community.feeds.stale')}
          value={subscribedIds.includes(id)}
          onChange={() => toggleSubscription(id)}
        />
      )}
      refreshControl={refreshControl}
    />
  );
}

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

const styles = StyleSheet.create({spaced: {marginTop: spacing.sm}});
