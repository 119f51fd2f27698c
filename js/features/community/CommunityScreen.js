import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';
import {CardList} from '../../components/Card';
import {Grid} from '../../components/Grid';
import {IconButton} from '../../components/IconButton';
import {LINK_TILE_MIN_WIDTH, LinkTile} from '../../components/LinkTile';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Screen, ScrollContent} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {SectionTitle} from '../../components/SectionTitle';
import {ConnectionBanner, ServerDataView} from '../../components/ServerDataView';
import {ListSkeleton} from '../../components/Skeleton';
import {useRefreshControl} from '../../components/useRefreshControl';
import {spacing} from '../../theme';
import {useAccount} from '../account/accountStore';
import {useOutboxEntries} from '../outbox/useOutbox';
import {SERVER_QUERY_KEY} from './cache/queryKeys';
import {ForumRow} from './ForumRow';
import {POST_KINDS} from './outboxSenders';
import {RulesSheet} from './RulesSheet';
import {ThreadRow} from './ThreadRow';
import {useForums, useThreadList} from './useForumQueries';

const FOLLOWED_THREAD_COUNT = 3;

function FailedPostNotice() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const entries = useOutboxEntries(POST_KINDS).data?.filter(({state}) => state === 'failed') ?? [];
  return (
    entries.length > 0 && (
      <Notice
        tone="error"
        message={t('community.forums.failedCount', {count: entries.length})}
        actionLabel={t('community.forums.review')}
        onAction={() => navigation.navigate('EditUnsentPost', {entry: entries[0]})}
      />
    )
  );
}

function FollowingSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const threads = useThreadList(null).data;
  if (!threads) {
    return null;
  }
  const isEmpty = threads.length === 0;
  const shownThreads = sortBy(threads, ({unreadCount}) => unreadCount === 0).slice(0, FOLLOWED_THREAD_COUNT);
  return (
    <>
      <SectionTitle
        title={t('community.following.title')}
        actionLabel={t('common.seeAll')}
        onAction={isEmpty ? undefined : () => navigation.navigate('Following')}
      />
      <CardList>
        {shownThreads.map((thread) => (
          <ThreadRow key={thread.id} thread={thread} hasExcerpt={false} />
        ))}
        {isEmpty && (
          <ListRow
            icon="bell-outline"
            tone="neutral"
            title={t('community.following.emptyTitle')}
            subtitle={t('community.following.emptyMessage')}
          />
        )}
      </CardList>
    </>
  );
}

export function CommunityScreen({navigation}) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const {isSignedIn} = useAccount();
  const {data, serverQuery} = useForums();
  const [areRulesVisible, setAreRulesVisible] = useState(false);
  const refreshControl = useRefreshControl(() => queryClient.invalidateQueries({queryKey: SERVER_QUERY_KEY}));
  const skeleton = (
    <View style={styles.skeleton}>
      <ListSkeleton />
    </View>
  );
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Community')}>
        <IconButton
          icon="shield-check-outline"
          label={t('community.rules.title')}
          onPress={() => setAreRulesVisible(true)}
        />
      </TabHeader>
      <ScrollContent refreshControl={refreshControl}>
        {data && <ConnectionBanner serverQuery={serverQuery} />}
        <FailedPostNotice />
        <Grid minCellWidth={LINK_TILE_MIN_WIDTH} maxColumnCount={2}>
          <LinkTile
            icon="card-account-details-outline"
            tone="info"
            title={t('community.directory.title')}
            subtitle={t('community.directory.hint')}
            onPress={() => navigation.navigate('Directory')}
          />
          <LinkTile
            icon="rss"
            tone="warning"
            title={t('community.feeds.title')}
            subtitle={t('community.feeds.hint')}
            onPress={() => navigation.navigate('Feeds')}
          />
        </Grid>
        {isSignedIn && <FollowingSection />}
        <SectionTitle title={t('community.forums.title')} />
        <ServerDataView data={data} serverQuery={serverQuery} skeleton={skeleton}>
          {(forums) =>
            forums.length === 0 ? (
              <Notice message={t('community.forums.none')} />
            ) : (
              <CardList>
                {forums.map((forum) => (
                  <ForumRow key={forum.id} forum={forum} />
                ))}
              </CardList>
            )
          }
        </ServerDataView>
      </ScrollContent>
      <RulesSheet isVisible={areRulesVisible} onClose={() => setAreRulesVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({skeleton: {marginHorizontal: -spacing.lg, marginTop: -spacing.sm}});
