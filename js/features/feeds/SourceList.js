import {useTranslation} from 'react-i18next';
import sortBy from 'lodash/sortBy';
import {EmptyState} from '../../components/EmptyState';
import {GroupedList} from '../../components/GroupedList';
import {SwitchRow} from '../../components/SwitchRow';
import {useRefreshControl} from '../../components/useRefreshControl';
import {createSections} from './createSections';
import {useSubscriptions} from './useFeeds';

export function SourceList({feeds, serverQuery}) {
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
