import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ChipRow} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {GroupedList} from '../../components/GroupedList';
import {Notice} from '../../components/Notice';
import {ContentColumn} from '../../components/Screen';
import {ListSkeleton} from '../../components/Skeleton';
import {useRefreshControl} from '../../components/useRefreshControl';
import {formatDay} from '../../format/dates';
import {spacing} from '../../theme';
import {createSections} from './createSections';
import {getHeadlineKey, HeadlineRow} from './HeadlineRow';
import {useSubscriptions} from './useFeeds';

export function HeadlineList({feeds, headlines, serverQuery, onChooseSources}) {
  const {t} = useTranslation();
  const {subscribedIds} = useSubscriptions();
  const refreshControl = useRefreshControl(serverQuery.refetch);
  const [chosenFeedId, setChosenFeedId] = useState(null);
  const subscribedFeeds = feeds.filter(({id}) => subscribedIds.includes(id));
  // A refresh can remove the chosen feed.
  const selectedFeedId = subscribedFeeds.some(({id}) => id === chosenFeedId) ? chosenFeedId : null;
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
            onChange={setChosenFeedId}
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

const styles = StyleSheet.create({spaced: {marginTop: spacing.sm}});
